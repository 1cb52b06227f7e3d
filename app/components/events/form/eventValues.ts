import {tz} from '@date-fns/tz';
import {nextSaturday} from 'date-fns/nextSaturday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {pick} from 'es-toolkit';
import type {z} from 'zod';
import {eventFaults} from '../../../../contract/eventRules';
import {
  eventTypeSchema,
  newEventSchema,
  type LocalEvent,
} from '../../../../contract/events';
import {placeSchema} from '../../../../contract/places';
import type {Clock} from '../../../services/ports/clock';
import {draftPhotosSchema, fromPosted} from '../../photos/draftPhoto';
import {chosen} from '../../posts/form/chosen';

const USUAL_HOURS = {start: 8, end: 13};

export function eventFormSchema(clock: Clock) {
  return newEventSchema
    .omit({lat: true, lng: true, address: true, photo_ids: true})
    .extend({
      type: chosen(eventTypeSchema),
      place: chosen(
        placeSchema.refine(place => place.address, 'Add an address.'),
      ),
      photos: draftPhotosSchema,
    })
    .superRefine(
      (event, context) => {
        const faults = Object.entries(eventFaults(event, clock.now()));
        for (const [field, message] of faults) {
          context.addIssue({code: 'custom', path: [field], message});
        }
      },
      // Even while other fields are wrong, so that every error shows at once.
      {when: () => true},
    );
}

export type EventFormValues = z.input<ReturnType<typeof eventFormSchema>>;

/** A zoned date would write its own offset, and an unchanged time would look edited. */
export const toTimestamp = (date: Date) => new Date(+date).toISOString();

/** Starts on the coming Saturday morning, as most sales do. */
export function blankEvent(clock: Clock): EventFormValues {
  const time_zone = clock.timeZone();
  const saturday = startOfDay(nextSaturday(clock.now(), {in: tz(time_zone)}));
  return {
    type: null,
    food_kind: null,
    food_confirmed: false,
    title: '',
    description: '',
    starts_at: toTimestamp(setHours(saturday, USUAL_HOURS.start)),
    ends_at: toTimestamp(setHours(saturday, USUAL_HOURS.end)),
    time_zone,
    place: null,
    photos: [],
    anonymous: false,
    allow_messages: true,
  };
}

export function valuesOf(event: LocalEvent): EventFormValues {
  return {
    ...pick(event, [
      'type',
      'food_kind',
      'title',
      'description',
      'starts_at',
      'ends_at',
      'time_zone',
      'anonymous',
      'allow_messages',
    ]),
    food_confirmed: event.type === 'free_food',
    place: pick(event, ['lat', 'lng', 'address']),
    photos: event.photos.map(fromPosted),
  };
}
