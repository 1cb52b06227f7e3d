import sql from 'sql-template-tag';
import {z} from 'zod';
import {newItemSchema} from '../../contract/items';
import {markTaken} from '../../server/features/items/life';
import {createItem} from '../../server/features/items/posting';
import {placeNear} from '../town/placeNear';
import {photosOf} from './pictures/compositions';
import {GROUND_NAMES} from './pictures/paint';
import type {Story} from './story';
import {readTable, storyRowSchema} from './table';

const words = z.string().transform(text => text.split(' '));

const rowSchema = storyRowSchema.loose().extend({
  east: z.coerce.number(),
  north: z.coerce.number(),
  flags: words,
  emoji: z.string(),
  ground: z.enum(GROUND_NAMES),
});

function storyOf(row: z.output<typeof rowSchema>): Story {
  const is = (flag: string) => row.flags.includes(flag);
  const hasEnded = is('taken') || is('expired');
  return {
    type: 'item',
    who: row.owner,
    minutesAgo: row.hours_ago * 60,
    title: row.title,
    pictures: photosOf(row.emoji, row.ground, row.category === 'furniture'),
    stillShowing: hasEnded ? undefined : now => sql`expires_at > ${now}`,
    async post(call, photoIds) {
      const fields = newItemSchema.parse({
        ...row,
        ...placeNear([row.east, row.north]),
        anonymous: is('anonymous'),
        allow_messages: !is('no_messages'),
        photo_ids: photoIds,
      });
      const item = await createItem(call, fields);
      return is('taken') ? markTaken(call, item.id) : item;
    },
  };
}

export const ITEM_STORIES = readTable('items.csv', rowSchema).map(storyOf);
