import type {z} from 'zod';
import {newItemSchema, type Item} from '../../../../contract/items';
import {placeSchema} from '../../../../contract/places';
import {draftPhotosSchema, fromPosted} from '../../photos/draftPhoto';
import {chosen} from '../../posts/form/chosen';

const {category, condition, location_type} = newItemSchema.shape;

/** For a giver who has refused photo access. */
export const photosOptionalSchema = newItemSchema
  .pick({title: true, description: true, anonymous: true, allow_messages: true})
  .extend({
    photos: draftPhotosSchema,
    category: chosen(category),
    condition: chosen(condition),
    location_type: chosen(location_type),
    place: chosen(placeSchema),
  });

export const itemFormSchema = photosOptionalSchema.extend({
  photos: draftPhotosSchema.min(1, 'Add at least one photo.'),
});

export type ItemValues = z.input<typeof itemFormSchema>;

export const BLANK_ITEM: ItemValues = {
  photos: [],
  title: '',
  description: '',
  category: null,
  condition: null,
  // Never preselected: a wrong default would publish a home.
  location_type: null,
  place: null,
  anonymous: false,
  allow_messages: true,
};

/** For "Post another": a new thing from the same place, with the same toggles. */
export function valuesBeside(item: Item): ItemValues {
  return {
    ...BLANK_ITEM,
    location_type: item.location_type,
    place: {lat: item.lat, lng: item.lng, address: item.address ?? ''},
    anonymous: item.anonymous,
    allow_messages: item.allow_messages,
  };
}

export function valuesOf(item: Item): ItemValues {
  return {
    ...valuesBeside(item),
    photos: item.photos.map(fromPosted),
    title: item.title,
    description: item.description,
    category: item.category,
    condition: item.condition,
  };
}
