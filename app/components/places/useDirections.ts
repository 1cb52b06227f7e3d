import type {Point} from '../../../contract/geo';
import {useServices} from '../../services/useServices';
import {showToast} from '../../ui';

/** Opens the system's maps app with the way to a point. */
export function useDirections() {
  const {links} = useServices();
  return ({lat, lng}: Point) => {
    links
      .open(`https://maps.apple.com/?daddr=${lat},${lng}`)
      .catch(() => showToast('Maps couldn’t be opened.', 'error'));
  };
}
