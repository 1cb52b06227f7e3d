import {chunk} from 'es-toolkit';
import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {beginWork} from '../../../server/context';
import {deleteAccount} from '../../../server/features/account/deletion';
import {setScene} from '../../support/scene';
import {serverPerFile} from '../../support/serverPerFile';
import {callRoute, ROUTES} from './table';

const {server, db, signUp} = await serverPerFile();
const WRITES = Object.keys(ROUTES).filter(
  name => !/^GET|\/auth\/|^DELETE \/me$/.test(name),
);
/** Each waiting call holds one of the pool's ten connections. */
const AT_ONCE = 7;

const countWaiting = () =>
  db.run(sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);

/** Commits the user's deletion only once every call has ended or is waiting for it. */
async function duringDeletionOf({id}, startCalls) {
  let calls;
  await db.transaction(async tx => {
    const viewer = {
      id,
      sessionId: '',
      proExpiresAt: null,
      blockedPersonas: new Set<string>(),
    };
    await deleteAccount({...beginWork(server.context), db: tx, viewer});
    let ended = 0;
    calls = startCalls().map(call => call.finally(() => ended++));
    await expect
      .poll(async () => ended + (await countWaiting()), {timeout: 10_000})
      .toBeGreaterThanOrEqual(calls.length);
  });
  return Promise.all(calls);
}

it.each([
  ['owner', 'owner'],
  ['stranger', 'stranger'],
  ['other', 'owner'],
  ['owner', 'other'],
])(
  'no write by the %s fails because the %s is deleting their account',
  async (role, leaver) => {
    for (const names of chunk(WRITES, AT_ONCE)) {
      const scene = await setScene(signUp);
      const answers = await duringDeletionOf(scene[leaver], () =>
        names.map(name => callRoute(scene[role], name, scene)),
      );
      expect(names.filter((_, index) => answers[index].status >= 500)).toEqual(
        [],
      );
    }
  },
);

it('gives the refusals that would follow the deletion', async () => {
  const {owner, other, stranger, item, thread} = await setScene(signUp);
  const write = user =>
    user.send(
      'POST',
      `/threads/${thread.id}/messages`,
      {body: 'Hello'},
      {'Idempotency-Key': 'k'},
    );
  const answers = await duringDeletionOf(owner, () => [
    write(owner),
    write(other),
    stranger.send('POST', '/threads', {
      parent_type: 'item',
      parent_id: item.id,
    }),
  ]);
  expect(answers.map(({status}) => status)).toEqual([401, 409, 404]);
});
