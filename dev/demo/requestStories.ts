import {z} from 'zod';
import {newRequestSchema} from '../../contract/requests';
import {
  createRequest,
  endRequest,
} from '../../server/features/requests/posting';
import {placeNear} from '../town/placeNear';
import {neighbourNamed} from './neighbours';
import type {Story} from './story';
import {readTable, storyRowSchema} from './table';

const rowSchema = storyRowSchema
  .loose()
  .extend({outcome: z.enum(['', 'fulfilled', 'closed'])});

function storyOf(row: z.output<typeof rowSchema>): Story {
  return {
    type: 'request',
    who: row.owner,
    minutesAgo: row.hours_ago * 60,
    title: row.title,
    pictures: [],
    async post(call) {
      const home = placeNear(neighbourNamed(row.owner).home);
      const fields = newRequestSchema.parse({...row, ...home});
      const request = await createRequest(call, fields);
      return row.outcome ? endRequest(call, request.id, row.outcome) : request;
    },
  };
}

export const REQUEST_STORIES = readTable('requests.csv', rowSchema).map(
  storyOf,
);
