import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {notify} from '../../server/features/push/service';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, signUpAll} = await serverPerFile();
const data = {
  type: 'item',
  id: '00000000-0000-0000-0000-000000000000',
} as const;
const greet = (user, on = db, text = `Hello ${user.name}`) =>
  notify(on, [user.id], {title: text, body: text, data});

it('sends nothing to a phone after sign-out', async () => {
  const maya = await signUp('Maya');
  await maya.post('/auth/sign-out');
  await greet(maya);
  expect(await maya.pushes()).toEqual([]);
});

it('drops a push that was still queued at sign-out', async () => {
  const maya = await signUp('Maya');
  await db.transaction(async tx => {
    await greet(maya, tx);
    await tx.run(sql`delete from sessions where user_id = ${maya.id}`);
  });
  expect(await maya.pushes()).toEqual([]);
});

it('sends nothing for the last user once another has that phone', async () => {
  const [maya, tom] = await signUpAll('Maya', 'Tom');
  await tom.put('/me/push-token', {token: maya.pushToken});
  await Promise.all([greet(maya), greet(tom)]);
  expect(await maya.pushes()).toMatchObject([{title: 'Hello Tom'}]);
});

it.each(['👨‍👩‍👧‍👦', '"', '\u0001'])(
  'cuts a push of 1,000 × %j to fit, between characters',
  async character => {
    const maya = await signUp('Maya');
    await greet(maya, db, character.repeat(1000));
    const [push] = await maya.pushes();
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
    expect(push.body.replaceAll(character, '')).toBe('…');
  },
);
