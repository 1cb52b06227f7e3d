import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {SESSION_ENDED} from '../../contract/live';
import {openLiveSocket} from '../support/liveSocket';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, visitor, signUp, passHours} = await serverPerFile();
const {credentialsFor} = server.identityProvider;

describe.each(['apple', 'google'] as const)('signing in with %s', provider => {
  const signIn = body => visitor.send('POST', `/auth/${provider}`, body);

  it('makes an account once, and finds it again', async () => {
    const first = await signIn(await credentialsFor(provider, 'one'));
    const second = await signIn(await credentialsFor(provider, 'one'));
    expect(first.body.user).toMatchObject({
      display_name: '',
      auth_provider: provider,
      is_pro: false,
    });
    expect(second.body.user.id).toBe(first.body.user.id);
    expect(second.body.token).not.toBe(first.body.token);
  });

  it.each([
    ['another issuer', {iss: 'https://example.com'}],
    ['another audience', {aud: 'com.example.other'}],
    ['a past expiry', {exp: 1}],
    ['no subject', {sub: undefined}],
  ])('refuses a token with %s', async (_fault, claims) => {
    const answer = await signIn(await credentialsFor(provider, 'two', claims));
    expect(answer.status).toBe(401);
  });

  it('refuses a token with another token’s signature', async () => {
    const mine = await credentialsFor(provider, 'mine');
    const theirs = await credentialsFor(provider, 'theirs');
    const [header, claims] = theirs.identity_token.split('.');
    const signature = mine.identity_token.split('.')[2];
    const identity_token = [header, claims, signature].join('.');
    expect((await signIn({...theirs, identity_token})).status).toBe(401);
  });
});

it.each(['another', undefined])(
  'refuses Apple’s token with nonce %s',
  async nonce => {
    const credentials = {...(await credentialsFor('apple', 'three')), nonce};
    const answer = await visitor.send('POST', '/auth/apple', credentials);
    expect(answer.status).toBe(401);
  },
);

describe('a session', () => {
  it('is stored hashed', async () => {
    const maya = await signUp('Maya');
    const stored = await db.rows(sql`
      select token_hash = sha256(${Buffer.from(maya.token)}) as hashed
      from sessions where user_id = ${maya.id}`);
    expect(stored).toEqual([{hashed: true}]);
  });

  it('lasts 90 days from its last use', async () => {
    const maya = await signUp('Maya');
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      await passHours(days * 24);
      expect((await maya.send('GET', '/me')).status).toBe(status);
    }
  });

  it('ends at sign-out with its socket, and leaves the other phone alone', async () => {
    const phone = await signUp('Maya');
    const other = await signUp('Maya', {subject: phone.subject});
    const [ending, lasting] = [await phone.listen(), await other.listen()];
    await phone.post('/auth/sign-out');

    expect(await ending.closed).toBe(SESSION_ENDED);
    expect((await phone.send('GET', '/me')).status).toBe(401);
    lasting.send({type: 'ping'});
    expect(await lasting.next('pong')).toEqual({type: 'pong'});
  });
});

it.each([
  {type: 'auth', token: 'unknown'},
  {type: 'subscribe', lat: 0, lng: 0, radius: 5},
  null,
])('closes a socket whose first frame is %j', async frame => {
  const live = await openLiveSocket(server.url);
  live.send(frame);
  expect(await live.closed).toBe(SESSION_ENDED);
  expect(live.frames).toEqual([]);
});
