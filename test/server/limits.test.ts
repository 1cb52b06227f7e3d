import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {LIMITS} from '../../contract/limits';
import {photoForm, plainImage} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const MESSAGE_TOO_BIG = 1009;
const {db, visitor, signUp, signUpAll} = await serverPerFile({
  environment: {REQUESTS_PER_MINUTE: '20', SIGN_INS_PER_MINUTE: '10'},
});

async function statusesOf(times, call) {
  const answers = await Promise.all(Array.from({length: times}, call));
  return answers.map(answer => answer.status);
}

it('refuses a body over 64 KB, and names the limit', async () => {
  const maya = await signUp('Maya');
  const answer = await maya.send('PATCH', '/me', {
    display_name: 'a'.repeat(LIMITS.jsonBodyBytes),
  });
  expect(answer.status).toBe(413);
  expect(answer.body.error.message).toContain('64 KB');
});

it('closes a socket that sends a frame over 4 KB', async () => {
  const live = await (await signUp('Maya')).listen();
  live.send({type: 'ping', padding: 'a'.repeat(LIMITS.socketFrameBytes)});
  expect(await live.closed).toBe(MESSAGE_TOO_BIG);
});

it('takes 200 photos a day from a user, deleted or not, however they race', async () => {
  const maya = await signUp('Maya');
  await db.run(sql`
    insert into uploads select ${maya.id}, now() from generate_series(1, 197)`);
  await maya.patch('/me', {avatar_photo_id: (await maya.uploadPhoto()).id});
  await maya.patch('/me', {avatar_photo_id: null});
  const jpeg = await plainImage().jpeg().toBuffer();
  const statuses = await statusesOf(4, () =>
    maya.send('POST', '/photos', photoForm(jpeg)),
  );
  expect(statuses.sort()).toEqual([200, 200, 429, 429]);
});

it('limits each user’s requests apart from another’s', async () => {
  const [busy, calm] = await signUpAll('Busy', 'Calm');
  const statuses = await statusesOf(20, () => busy.send('GET', '/me'));
  // Signing up took two.
  expect(statuses.filter(status => status === 429)).toHaveLength(2);
  expect((await calm.send('GET', '/me')).status).toBe(200);
});

it('limits sign-ins by address', async () => {
  await statusesOf(10, () => visitor.send('POST', '/auth/apple', {}));
  const answer = await visitor.send('POST', '/auth/google', {});
  expect(answer.status).toBe(429);
  expect(answer.body.error.message).toContain('10 sign-ins in a minute');
});
