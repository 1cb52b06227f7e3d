import type {NewItem} from '../../../contract/items';
import type {Database} from '../../db/database';
import {addressAt} from '../places/lookup';
import {areaOf, type PublicPlace} from '../posts/place';

type GivenPlace = Pick<NewItem, 'location_type' | 'lat' | 'lng' | 'address'>;

export async function publicPlaceOf(
  db: Database,
  place: GivenPlace,
): Promise<PublicPlace> {
  if (place.location_type === 'home') {
    return areaOf(db, place);
  }
  return {
    public_lat: place.lat,
    public_lng: place.lng,
    approx_address: place.address || (await addressAt(db, place)),
  };
}
