import {orderBy} from 'es-toolkit';
import sql, {raw} from 'sql-template-tag';
import {beginWork, type Work} from '../../server/context';
import {openThread} from '../../server/features/threads/service';
import {Problem} from '../../server/problem';
import type {DevServer} from '../server/startDevServer';
import {importTownAddresses} from '../town/importAddresses';
import {SUBURBS} from '../town/names';
import {gatherCast, type Cast} from './cast';
import {EVENT_STORIES} from './eventStories';
import {ITEM_STORIES} from './itemStories';
import {REQUEST_STORIES} from './requestStories';
import {SEQUELS} from './sequels';
import type {Moment, Story} from './story';
import {upload} from './upload';

const STORIES = orderBy(
  [...ITEM_STORIES, ...EVENT_STORIES, ...REQUEST_STORIES],
  ['minutesAgo'],
  ['desc'],
);

/** Resolves a story with its photos uploaded, or nothing if it needn't be told. */
async function prepare(cast: Cast, story: Story) {
  const call = cast({who: story.who, minutesAgo: 0});
  const told = await call.db.first(sql`
    select id from ${raw(`${story.type}s`)}
    where owner_id = ${call.viewer.id} and title = ${story.title}
      and ${story.stillShowing?.(call.now) ?? true}
    limit 1`);
  if (told) {
    return [];
  }
  const uploads = story.pictures.map(picture => upload(call, picture));
  return [{story, photoIds: await Promise.all(uploads)}];
}

function tell(work: Work, cast: Cast, story: Story, photoIds: string[]) {
  // In one transaction, so that no sweep meets a story that is half told.
  return work.db.transaction(async db => {
    const at = (moment: Moment) => ({...cast(moment), db});
    const {id} = await story.post(at(story), photoIds, work.now);
    const {beats = [], threads = []} = SEQUELS[story.title] ?? {};
    for (const beat of beats) {
      await beat.act(at(beat), id);
    }
    for (const talk of threads) {
      const parent = {parent_type: story.type, parent_id: id};
      const thread = await openThread(at(talk[0]), parent);
      for (const beat of talk) {
        await beat.act(at(beat), thread.id);
      }
    }
  });
}

/** Someone playing a test neighbour may have used up that neighbour's posts for the day. */
function skipIfOverLimit(error: unknown) {
  if (!(error instanceof Problem && error.code === 'too_many')) {
    throw error;
  }
}

/**
 * Fills Wrenmoor through the real services. It only ever adds: run again, it
 * posts afresh whatever has since run its course.
 */
export async function seedDemo(server: DevServer): Promise<void> {
  const work = beginWork(server.context);
  const town = sql`select key from suburbs where name = ${SUBURBS[0].name}`;
  if (!(await work.db.first(town))) {
    await importTownAddresses(work.settings.DATABASE_URL);
  }
  const cast = await gatherCast(server, work);
  const due = await Promise.all(STORIES.map(story => prepare(cast, story)));
  for (const {story, photoIds} of due.flat()) {
    await tell(work, cast, story, photoIds).catch(skipIfOverLimit);
  }
}
