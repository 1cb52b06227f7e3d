import {useServices} from '../../services/useServices';
import {useOrigin} from './useOrigin';

/** The button that may get the phone's location back. */
export function useLocationRemedy() {
  const {links} = useServices();
  const {status, refresh} = useOrigin();
  return status === 'denied'
    ? {label: 'Open Settings', onPress: () => links.openSettings()}
    : {label: 'Try again', onPress: () => refresh()};
}
