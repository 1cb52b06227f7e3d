import {z} from 'zod';
import {latSchema, lngSchema, type Point} from './geo';
import {TEXT_LIMITS} from './limits';
import {typedText} from './text';

/** A pin and its address, which is empty where nobody knows it. */
export const placeSchema = z.object(
  {
    lat: latSchema,
    lng: lngSchema,
    address: typedText('address', {...TEXT_LIMITS.address, min: 0}),
  },
  'Choose a location.',
);
export type Place = z.output<typeof placeSchema>;

export const addressSchema = typedText('address', TEXT_LIMITS.address);

export const addressedPlaceSchema = placeSchema.extend({
  address: addressSchema,
});

export const placeSearchSchema = z.object({q: addressSchema});

export interface Suggestion extends Point {
  kind: 'address' | 'street' | 'suburb';
  /** "27 Ashvane St" */
  name: string;
  /** "Wrenmoor VIC 3999" */
  area: string;
  /** "27 Ashvane St, Wrenmoor" */
  address: string;
  distance_m: number | null;
}

/** The answer of `GET /places/at`. Each is empty where there is no address data. */
export interface PlaceNames {
  address: string;
  /** The suburb that neighbours see if this is a private place. */
  public_suburb: string;
}
