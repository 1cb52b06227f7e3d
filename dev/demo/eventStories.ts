import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {setHours} from 'date-fns/setHours';
import {startOfHour} from 'date-fns/startOfHour';
import sql from 'sql-template-tag';
import {z} from 'zod';
import {newEventSchema} from '../../contract/events';
import {createEvent} from '../../server/features/events/posting';
import {placeNear} from '../town/placeNear';
import {TOWN_TIME_ZONE} from '../town/plan';
import {neighbourNamed} from './neighbours';
import {photosOf} from './pictures/compositions';
import {GROUND_NAMES} from './pictures/paint';
import type {Story} from './story';
import {readTable, storyRowSchema} from './table';

const rowSchema = storyRowSchema.loose().extend({
  /** Days ahead, with `from` and `to` as times of day. With `now` they are hours from now. */
  day: z.literal('now').or(z.coerce.number()),
  from: z.coerce.number(),
  to: z.coerce.number(),
  emoji: z.string(),
  ground: z.enum(GROUND_NAMES),
});
type Row = z.output<typeof rowSchema>;

function timeOf({day, to}: Row, hour: number, now: Date) {
  const thisHour = startOfHour(new TZDate(now, TOWN_TIME_ZONE));
  const soonestDay = thisHour.getHours() < to ? 0 : 1;
  const time =
    day === 'now'
      ? addHours(thisHour, hour)
      : setHours(addDays(thisHour, Math.max(day, soonestDay)), hour);
  return new Date(time).toISOString();
}

function storyOf(row: Row): Story {
  return {
    type: 'event',
    who: row.owner,
    minutesAgo: row.hours_ago * 60,
    title: row.title,
    pictures: photosOf(row.emoji, row.ground).slice(0, 1),
    stillShowing: now => sql`ends_at > ${addDays(now, -1)}`,
    post: (call, photoIds, now) =>
      createEvent(
        call,
        newEventSchema.parse({
          ...row,
          ...placeNear(neighbourNamed(row.owner).home),
          food_kind: row.food_kind || null,
          food_confirmed: Boolean(row.food_kind),
          starts_at: timeOf(row, row.from, now),
          ends_at: timeOf(row, row.to, now),
          time_zone: TOWN_TIME_ZONE,
          photo_ids: photoIds,
        }),
      ),
  };
}

export const EVENT_STORIES = readTable('events.csv', rowSchema).map(storyOf);
