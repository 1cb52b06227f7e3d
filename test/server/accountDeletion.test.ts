import {readdir} from 'node:fs/promises';
import sql, {raw} from 'sql-template-tag';
import {expect, it} from 'vitest';
import {SESSION_ENDED} from '../../contract/live';
import {settleJobs} from '../../dev/server/settle';
import {ask} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {setScene} from '../support/scene';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, signUp} = await serverPerFile();
const HOME = {lat: -33.8745713, lng: 151.2046829};
const {owner, other, item, event, request, photo, thread} = await setScene(
  signUp,
  {spot: HOME, post: {title: 'Heirloom dresser'}},
);

const avatar = await owner.uploadPhoto();
await owner.uploadPhoto();
await owner.patch('/me', {
  avatar_photo_id: avatar.id,
  home_lat: HOME.lat,
  home_lng: HOME.lng,
});
await owner.post(
  `/threads/${thread.id}/messages`,
  {body: 'Come at ten'},
  {'Idempotency-Key': 'k'},
);
await owner.post(`/threads/${thread.id}/share-address`, {
  address: '18 Quillet St',
});
await owner.put(`/threads/${thread.id}/reservation`, {});
await other.post('/reports', {
  target_type: 'event',
  target_id: event.id,
  reason: 'spam',
});

const lamp = await other.postItem({
  ...freshSpot(),
  title: 'Lamp',
  location_type: 'home',
});
const asked = await ask(owner, lamp, 'For me?');
await other.put(`/threads/${asked.id}/reservation`, {});
await other.post(`/threads/${asked.id}/share-address`, {
  address: '4 Pemble St',
});
await owner.post(`/items/${lamp.id}/comments`, {body: 'Lovely lamp'});
await owner.post(`/items/${lamp.id}/gone`);
await owner.post('/reports', {
  target_type: 'item',
  target_id: lamp.id,
  reason: 'unsafe',
});

const [ownSocket, openMap] = [await owner.listen(), await other.listen(HOME)];
const {revocation_token} = await db.one(
  sql`select revocation_token from users where id = ${owner.id}`,
);
await owner.delete('/me');
await settleJobs(db);

async function tablesHolding(text) {
  const tables = await db.rows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const holding = [];
  for (const {name} of tables) {
    if (
      await db.run(
        sql`select from ${raw(name)} line where strpos(line::text, ${text}) > 0`,
      )
    ) {
      holding.push(name);
    }
  }
  return holding;
}

it.each([
  ['id', owner.id],
  ['name', owner.name],
  ['Apple subject', owner.subject],
  ['Apple token', revocation_token],
  ['push token', owner.pushToken],
  ['home', '33.87457'],
  ['shared address', 'Quillet'],
  ['copy of a giver’s address', '4 Pemble St'],
  ['item', item.title],
  ['event', event.id],
  ['request', request.id],
  ['photo', photo.id],
])('leaves the user’s %s in no table', async (_what, text) => {
  expect(await tablesHolding(text)).toEqual([]);
});

it('removes their photo files and revokes their Apple token', async () => {
  const files = await readdir(server.context.settings.PHOTO_DIR, {
    recursive: true,
  });
  expect(files.filter(file => file.endsWith('.jpg'))).toEqual([]);
  expect(server.identityProvider.revokedTokens).toEqual([revocation_token]);
});

it('keeps their messages and comments as Deleted user', async () => {
  const deleted = {display_name: 'Deleted user', avatar_url: null};
  expect(await tablesHolding('Come at ten')).toEqual(['public.messages']);
  expect(await other.get(`/threads/${thread.id}`)).toMatchObject({
    person: deleted,
    post: null,
  });
  const {messages} = await other.get(`/threads/${thread.id}/messages`);
  expect(messages.map(message => message.body)).toContain('Come at ten');
  expect(
    (await other.get(`/items/${lamp.id}/comments`)).comments,
  ).toMatchObject([{body: 'Lovely lamp', author: deleted}]);
});

it('clears their pin from open maps, and frees what was held for them', async () => {
  const frame = await openMap.next(
    'item.updated',
    update => update.item.status === 'removed',
  );
  expect(frame.item.id).toBe(item.id);
  expect(await other.get(`/items/${lamp.id}`)).toMatchObject({
    reserved: false,
    gone_reports: 0,
  });
});

it('ends their token and socket, and starts afresh at the next sign-in', async () => {
  expect(await ownSocket.closed).toBe(SESSION_ENDED);
  expect((await owner.send('GET', '/me')).status).toBe(401);
  const again = await signUp('Again', {subject: owner.subject});
  expect(again.id).not.toBe(owner.id);
  expect(await again.get('/me')).toMatchObject({
    is_pro: false,
    home_lat: null,
    avatar_url: null,
  });
  expect((await again.get('/threads')).threads).toEqual([]);
  expect((await again.get('/me/items')).items).toEqual([]);
});
