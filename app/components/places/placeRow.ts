import {distanceMetres, type Point} from '../../../contract/geo';
import {formatDistance} from '../../format/distance';
import type {LocateResult} from '../../services/ports/locator';
import type {IconName} from '../../ui';
import {doubtAbout, JITTER_M, WHY_NO_FIX} from './deviceLocation';

/** What the place row of a form says. */
interface PlaceRow {
  icon: IconName;
  tone: 'blue' | 'amber';
  label: string;
  hint: string;
  action: string;
}

export function emptyRow(located: LocateResult | undefined): PlaceRow {
  if (located && located.status !== 'found') {
    return {
      icon: 'location-outline',
      tone: 'blue',
      label: 'Choose a location',
      hint: WHY_NO_FIX[located.status],
      action: 'Choose',
    };
  }
  const doubt = located && doubtAbout(located.fix);
  return doubt
    ? {
        icon: 'warning',
        tone: 'amber',
        label: 'Check the pin',
        hint: doubt,
        action: 'Check',
      }
    : {
        icon: 'locate',
        tone: 'blue',
        label: 'Finding you…',
        hint: 'Or choose the spot yourself',
        action: 'Choose',
      };
}

/** The distance shows up a place that a draft or an old post carried over. */
export function filledRow(
  place: Point,
  address: string,
  here: Point | null,
): PlaceRow {
  const metres = here && distanceMetres(here, place);
  const isHere = metres !== null && metres <= JITTER_M;
  const away = metres
    ? `${formatDistance(metres)} from you`
    : 'Pinned on the map';
  const where = isHere ? 'Current location' : away;
  return {
    icon: isHere ? 'locate' : 'location',
    tone: 'blue',
    label: address || where,
    hint: address ? where : 'No street address yet',
    action: 'Change',
  };
}
