import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {snapToGrid} from '../../contract/privacyGrid';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, visitor, signUp} = await serverPerFile();
const maya = await signUp('Maya');
const spot = freshSpot();

async function visit(path) {
  const {status, bytes} = await visitor.send('GET', path);
  return {status, html: bytes.toString()};
}

it.each(['kerb', 'home'])(
  'shows a %s item’s photo and title, but no poster or place',
  async location_type => {
    const photo = await maya.uploadPhoto();
    const {id} = await maya.postItem({
      ...spot,
      location_type,
      address: '18 Quillet St',
      photo_ids: [photo.id],
    });
    const {html} = await visit(`/share/item/${id}`);

    expect(html).toContain('Timber dining chair</h1>');
    expect(html).toContain(`"og:image" content="${server.url}${photo.url}"`);
    expect(html).toContain(`href="kerbfind://item/${id}"`);
    expect(html).toContain('<meta name="robots" content="noindex">');
    for (const secret of [
      'Maya',
      maya.id,
      'Quillet',
      spot.lat,
      snapToGrid(spot).lat,
    ]) {
      expect(html).not.toContain(String(secret));
    }
  },
);

it('keeps a title as text', async () => {
  const {id} = await maya.postItem({
    ...spot,
    title: '"><script>alert(1)</script> 100% <%= 7*7 %>',
  });
  const {html} = await visit(`/share/item/${id}`);
  expect(html).not.toContain('<script>');
  expect(html).toContain(
    '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; 100% &lt;%= 7*7 %&gt;</h1>',
  );
});

it('says what became of an item, and answers 404 once it is deleted', async () => {
  const {id} = await maya.postItem(spot);
  await maya.post(`/items/${id}/taken`);
  expect((await visit(`/share/item/${id}`)).html).toContain('Already taken');

  await maya.delete(`/items/${id}`);
  const page = await visit(`/share/item/${id}`);
  expect(page.status).toBe(404);
  expect(page).toEqual(await visit('/share/item/nonsense'));
});

it('shows an event’s start in its own zone, until a moderator hides it', async () => {
  const event = await maya.postEvent({...spot, time_zone: 'Australia/Perth'});
  const localTime = new Date(event.starts_at)
    .toLocaleTimeString('en-AU', {
      timeZone: 'Australia/Perth',
      timeStyle: 'short',
    })
    .replace(/\s/, ' ');
  const {html} = await visit(`/share/event/${event.id}`);
  expect(html).toContain(`, ${localTime}</p>`);
  expect(html).toContain(`kerbfind://event/${event.id}`);

  await db.run(sql`update events set hidden = true where id = ${event.id}`);
  expect((await visit(`/share/event/${event.id}`)).status).toBe(404);
});

it('tells iOS that the app opens the share pages', async () => {
  const {applinks} = await visitor.get(
    '/.well-known/apple-app-site-association',
  );
  expect(applinks.details).toEqual([
    {appIDs: ['DEVTEAM123.app.kerbfind'], components: [{'/': '/share/*'}]},
  ]);
});

it.each(['/terms', '/privacy', '/contact'])(
  'names the operator on %s',
  async path => {
    expect((await visit(path)).html).toContain(
      'Kerbfind is run by Kerbfind (development).',
    );
  },
);
