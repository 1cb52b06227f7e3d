import {useNavigation} from '@react-navigation/native';

export function useOpenPaywall(): () => void {
  const {navigate} = useNavigation();
  return () => navigate('Paywall');
}
