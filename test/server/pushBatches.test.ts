import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {expect, it, vi} from 'vitest';
import {settleJobs} from '../../dev/server/settle';
import {notify} from '../../server/features/push/service';
import {serverPerFile} from '../support/serverPerFile';

const send = vi.fn();
const {db, signUp} = await serverPerFile({adapters: {pushSender: {send}}});
const people = await Promise.all(range(12).map(() => signUp('Maya')));

async function notifyEveryone() {
  send.mockClear();
  const message = {
    title: 'Hello',
    body: '',
    data: {type: 'item', id: crypto.randomUUID()},
  };
  await notify(
    db,
    people.map(person => person.id),
    message,
  );
  await settleJobs(db);
}

const triesOf = ({pushToken}) =>
  send.mock.calls.filter(([token]) => token === pushToken).length;

it('hands the sender every push of a crowd without waiting for an answer', async () => {
  const answers = [];
  send.mockImplementation(() => new Promise(answer => answers.push(answer)));
  const sent = notifyEveryone();
  await expect.poll(() => answers.length).toBe(people.length);
  answers.forEach(answer => answer('sent'));
  await sent;
});

it('tries again for the phone that failed, and for no other', async () => {
  const [unlucky, ...others] = people;
  send.mockImplementation(async token => {
    if (token === unlucky.pushToken && triesOf(unlucky) === 1) {
      throw new Error('APNs is busy');
    }
    return 'sent';
  });
  await notifyEveryone();
  expect(triesOf(unlucky)).toBe(2);
  expect(others.map(triesOf)).toEqual(others.map(() => 1));
  expect(await db.rows(sql`select id from graphile_worker.jobs`)).toEqual([]);
});
