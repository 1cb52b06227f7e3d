import type {NewItem} from '../../../contract/items';
import {snapToGrid} from '../../../contract/privacyGrid';
import type {Database} from '../../db/database';
import {addressAt, suburbAt} from '../places/lookup';

type GivenPlace = Pick<NewItem, 'location_type' | 'lat' | 'lng' | 'address'>;

/** What neighbours learn of a place. For a home, it all comes from its grid cell. */
export async function publicPlaceOf(db: Database, place: GivenPlace) {
  const atHome = place.location_type === 'home';
  const point = atHome ? snapToGrid(place) : place;
  return {
    public_lat: point.lat,
    public_lng: point.lng,
    approx_address: atHome
      ? await suburbAt(db, point)
      : place.address || (await addressAt(db, point)),
  };
}
