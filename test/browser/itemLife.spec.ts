import {snapToGrid} from '../../contract/privacyGrid';
import {ask} from '../support/conversations';
import {freshSpot} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {
  answer,
  button,
  launchOn,
  openTab,
  pick,
  shown,
  tap,
} from './support/screens';

async function posted({signUp}, fields?) {
  const at = freshSpot();
  const [maya, tom] = await Promise.all([signUp('Maya'), signUp('Tom')]);
  const photos = [await maya.uploadPhoto(), await maya.uploadPhoto()];
  const item = await maya.postItem({
    ...at,
    photo_ids: photos.map(photo => photo.id),
    ...fields,
  });
  return {at, maya, tom, item, path: `/items/${item.id}`};
}

const pinOf = (phone, item) => phone.getByRole('button', {name: item.title});

/** With timestamps of its own, so that it has speed on a busy machine too. */
async function swipeLeft(phone) {
  const devTools = await phone.context().newCDPSession(phone);
  const start = Date.now() / 1000;
  const steps = [
    'mousePressed',
    ...Array(11).fill('mouseMoved'),
    'mouseReleased',
  ];
  for (const [step, type] of steps.entries()) {
    await devTools.send('Input.dispatchMouseEvent', {
      type,
      x: 330 - step * 20,
      y: 180,
      button: 'left',
      clickCount: 1,
      timestamp: start + step / 100,
    });
  }
}

test('Acceptance check 5: Gone reports', async ({neighbourhood, openPhone}) => {
  const {at, maya, tom, item, path} = await posted(neighbourhood);
  const [giver, finder] = await Promise.all([
    openPhone({user: maya, at}),
    openPhone({user: tom, at, launch: launchOn('item', item)}),
  ]);
  await expect(pinOf(giver, item)).toBeVisible();
  await tap(finder, 'Still there');
  await expect(shown(finder, 'Still there just now')).toBeVisible();

  for (const name of ['Leo', 'Isla']) {
    await (await neighbourhood.signUp(name)).post(`${path}/gone`);
  }
  await expect(shown(finder, '2 people say it’s gone')).toBeVisible();
  await tap(finder, 'Gone');
  await expect(button(finder, 'See what else is nearby')).toBeVisible();

  await expect(pinOf(giver, item)).toBeHidden();
  await giver.tapNotification('Neighbours say it’s gone');
  await expect(shown(giver, /It left the map just now/)).toBeVisible();
});

test('Acceptance check 6: Expiry', async ({neighbourhood, openPhone}) => {
  const {at, maya, item} = await posted(neighbourhood);
  const phone = await openPhone({user: maya, at});
  await expect(pinOf(phone, item)).toBeVisible();
  await neighbourhood.passHours(73);
  await phone.syncClock();
  await expect(pinOf(phone, item)).toBeHidden();

  await openTab(phone, 'Profile');
  await phone.getByRole('button', {name: 'My posts'}).click();
  await expect(phone.getByRole('group', {name: item.title})).toContainText(
    'Expired',
  );
  await phone.expectAccessible();

  await tap(phone, 'Post again');
  await tap(phone, 'Post it free');
  await expect(shown(phone, 'Ends in 3 days')).toBeVisible();
  expect((await maya.get('/me/items')).items).toMatchObject([
    {status: 'active', title: item.title, photos: [{}, {}]},
    {status: 'expired', photos: item.photos},
  ]);
});

test('a giver edits, extends and rehomes an item, and is asked before anything is revealed', async ({
  neighbourhood,
  openPhone,
}) => {
  const {at, maya, tom, item, path} = await posted(neighbourhood, {
    location_type: 'home',
    anonymous: true,
  });
  const phone = await openPhone({
    user: maya,
    at,
    launch: launchOn('item', item),
  });

  await tap(phone, 'Edit');
  await tap(phone, 'Photo 2, uploaded');
  await answer(phone, 'Make it the cover');
  await pick(phone, 'On the kerb');
  await expect(shown(phone, /Everyone will see the exact spot/)).toBeVisible();
  await answer(phone, 'Show the exact spot');
  await phone.getByRole('switch', {name: 'Post anonymously'}).click();
  await answer(phone, 'Stay anonymous');
  await tap(phone, 'Save changes');
  await expect(shown(phone, 'Ends in 3 days')).toBeVisible();
  expect(await tom.get(path)).toMatchObject({
    ...at,
    poster: null,
    photos: item.photos.toReversed(),
  });

  await tom.post(`${path}/comments`, {body: 'Does it fold?'});
  await phone.tapNotification('Does it fold?');
  await expect(
    phone.getByRole('textbox', {name: 'Add a comment'}),
  ).toBeVisible();
  await tap(phone, 'Back');

  await neighbourhood.passHours(67);
  const extend = phone.getByRole('button', {name: /^Extend/});
  await expect(extend).toHaveText([/Extend by 3 days/, 'Extend']);
  await extend.last().click();
  await expect(shown(phone, 'Ends in 3 days')).toBeVisible();
  await expect(extend).toHaveCount(0);

  await tap(phone, 'Mark taken');
  await answer(phone, 'Yes, it’s taken');
  await expect(shown(phone, 'One less thing in landfill')).toBeVisible();
  await answer(phone, 'Done');
  expect((await tom.get(path)).status).toBe('taken');

  await tap(phone, 'Delete');
  await answer(phone, 'Delete item');
  await expect(shown(phone, 'Item deleted')).toBeVisible();
  expect((await tom.send('GET', path)).status).toBe(404);
});

test('a finder opens a link, and has the home’s address only once it is shared', async ({
  neighbourhood,
  openPhone,
}) => {
  const {at, maya, tom, item, path} = await posted(neighbourhood, {
    location_type: 'home',
  });
  const phone = await openPhone({
    user: tom,
    at,
    launch: {url: `kerbfind://item/${item.id}`},
  });
  async function expectDirectionsTo({lat, lng}) {
    await tap(phone, 'Directions');
    await expect
      .poll(async () => decodeURIComponent((await phone.openedUrls()).at(-1)))
      .toContain(`${lat},${lng}`);
  }
  await expectDirectionsTo(snapToGrid(at));

  await swipeLeft(phone);
  await expect(
    phone.getByRole('button', {name: 'Showing 2 of 2'}),
  ).toBeVisible();
  await tap(phone, 'Enlarge photo 2');
  await expect(
    phone.getByRole('dialog').getByRole('button', {name: 'Showing 2 of 2'}),
  ).toBeVisible();
  await answer(phone, 'Close');

  await tap(phone, 'Share');
  await expect.poll(phone.shares).toEqual([
    {
      title: item.title,
      url: `${neighbourhood.server.url}/share/item/${item.id}`,
    },
  ]);
  await phone.choose('Cancel');

  const thread = await ask(tom, item, 'May I have it?');
  await maya.post(`/threads/${thread.id}/share-address`, {
    address: '18 Quillet St',
  });
  await expect(shown(phone, '18 Quillet St')).toBeVisible();
  await maya.patch(path, {title: 'Oak dining chair'});
  await expect(
    phone.getByRole('heading', {name: 'Oak dining chair'}),
  ).toBeVisible();
  await expectDirectionsTo(at);

  await maya.delete(path);
  await expect(shown(phone, 'No longer available')).toBeVisible();
});
