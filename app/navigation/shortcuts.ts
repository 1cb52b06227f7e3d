import {useNavigation} from '@react-navigation/native';

export function useOpenPaywall(): () => void {
  const {navigate} = useNavigation();
  return () => navigate('Paywall');
}

/** Closes whatever is above the tabs, and shows the Map tab. */
export function useGoToMap(): () => void {
  const {navigate} = useNavigation();
  return () => navigate('Tabs', {screen: 'Map'}, {pop: true});
}
