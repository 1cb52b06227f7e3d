import {EventEmitter, once} from 'node:events';
import {freshSpot} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {addPhotos, describeItem, startPosting} from './support/itemForm';
import {answer, button, launchOn, pick, shown, tap} from './support/screens';

const itemsOf = async user => (await user.get('/me/items')).items;

test('Acceptance check 3: Anonymous posting', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const maya = await neighbourhood.signUp('Maya');
  const avatar = await maya.uploadPhoto();
  await maya.patch('/me', {avatar_photo_id: avatar.id});
  const phone = await openPhone({
    user: maya,
    at,
    permissions: {notifications: 'unasked'},
  });
  await startPosting(phone);

  await phone.getByLabel('Title').fill('   ');
  await tap(phone, 'Post it free');
  await expect(phone.getByRole('alert')).toContainText([
    'Add at least one photo.',
    'Add a title.',
    'Choose a category.',
    'Choose a condition.',
    'Say whether it’s on the kerb or at your home.',
  ]);

  await addPhotos(phone, 2);
  await describeItem(phone, 'Wicker picnic basket', 'From my home');
  await phone.getByRole('switch', {name: 'Post anonymously'}).click();
  await phone.getByRole('switch', {name: 'Allow messages'}).click();
  await expect(
    shown(phone, /no private way to arrange a pickup/),
  ).toBeVisible();
  await phone.expectAccessible();
  await button(phone, 'Post it free').dblclick();
  await phone.choose('Allow');
  await expect(
    phone.getByRole('heading', {name: 'Wicker picnic basket'}),
  ).toBeVisible();

  const items = await itemsOf(maya);
  expect(items).toMatchObject([{...at, photos: [{}, {}]}]);
  const finder = await openPhone({
    user: await neighbourhood.signUp('Tom'),
    at,
    launch: launchOn('item', items[0]),
  });
  await expect(shown(finder, 'Posted by Anonymous')).toBeVisible();
  await expect(shown(finder, 'Approximate area')).toBeVisible();
  await expect(shown(finder, /Maya|address in a message/)).toHaveCount(0);
  await expect(finder.locator(`img[src*="${avatar.id}"]`)).toHaveCount(0);
  await finder.expectAccessible();

  await tap(phone, 'Post another');
  await expect(phone.getByLabel('Title')).toHaveValue('');
  await expect(phone.getByRole('radio', {name: 'From my home'})).toBeChecked();
  await expect(
    phone.getByRole('switch', {name: 'Post anonymously'}),
  ).toBeChecked();

  await phone.getByLabel('Title').fill('Floor lamp');
  await phone.restart();
  await startPosting(phone);
  await tap(phone, 'Start over');
  await answer(phone, 'Discard draft');
  await expect(phone.getByLabel('Title')).toHaveValue('');
  await expect(phone.getByRole('radio', {checked: true})).toHaveCount(0);
  await expect(button(phone, /^Change location/)).toBeVisible();
  expect(Object.keys((await phone.stored()).storage).join()).not.toContain(
    'draft',
  );
});

test('Acceptance check 11: Offline', async ({neighbourhood, openPhone}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at: freshSpot()});
  await shown(phone, 'Nothing nearby yet').waitFor();
  await phone.setAirplaneMode(true);
  await startPosting(phone);
  await expect(
    shown(phone, /You’re offline. Your draft is kept/),
  ).toBeVisible();
  await expect(button(phone, 'Post it free')).toBeDisabled();

  await addPhotos(phone, 1);
  await describeItem(phone, 'Enamel teapot');
  await expect(button(phone, 'Photo 1, the cover, waiting')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(button(phone, 'Photo 1, the cover, uploaded')).toBeVisible();

  // By the next day the server has dropped the unused photo.
  await neighbourhood.passHours(25);
  await phone.restart();
  await startPosting(phone);
  await expect(phone.getByLabel('Title')).toHaveValue('Enamel teapot');
  await tap(phone, 'Post it free');
  await expect(shown(phone, 'It’s on the map.')).toBeVisible();

  expect(await itemsOf(maya)).toMatchObject([
    {title: 'Enamel teapot', photos: [{}]},
  ]);
  const {storage, photoCount} = await phone.stored();
  expect(Object.keys(storage).join()).not.toMatch(/draft|upload/);
  expect(photoCount).toBe(0);
});

test('an upload that fails twice, and an answer that is lost, post once though the form is closed meanwhile', async ({
  neighbourhood,
  openPhone,
}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at: freshSpot()});
  const tries = {uploads: 0, posts: 0};
  const signal = new EventEmitter();
  const signalBack = once(signal, 'back');
  await phone.route('**/photos', route =>
    ++tries.uploads <= 2
      ? route.abort()
      : signalBack.then(() => route.continue()),
  );
  await phone.route('**/items', async route => {
    const response = await route.fetch();
    await (++tries.posts === 1 ? route.abort() : route.fulfill({response}));
  });

  await startPosting(phone);
  await addPhotos(phone, 1);
  await describeItem(phone, 'Enamel teapot');
  await tap(phone, 'Post it free');
  await tap(phone, 'Close');
  await expect(phone.getByLabel('Title')).toBeHidden();
  await startPosting(phone);
  await expect(shown(phone, /It’s on its way/)).toBeVisible();
  signal.emit('back');
  await expect(shown(phone, 'It’s on the map.')).toBeVisible();

  expect(tries).toEqual({uploads: 3, posts: 2});
  expect(await itemsOf(maya)).toMatchObject([{photos: [{}]}]);
});

test('with photo access denied, the form links to Settings and posts without photos', async ({
  neighbourhood,
  openPhone,
}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({
    user: maya,
    at: freshSpot(),
    permissions: {photos: 'denied'},
  });
  await startPosting(phone);
  await tap(phone, 'Take a photo');
  await tap(phone, 'Open Settings');
  await expect.poll(phone.openedUrls).toEqual(['app-settings:']);

  await describeItem(phone, 'Enamel teapot');
  await tap(phone, 'Post it free');
  await expect(shown(phone, 'It’s on the map.')).toBeVisible();
  expect(await itemsOf(maya)).toMatchObject([{photos: []}]);
});

test('after three retries the draft is kept, and a later change becomes an edit of what got through', async ({
  neighbourhood,
  openPhone,
}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at: freshSpot()});
  let tries = 0;
  await phone.route('**/items', async route => {
    tries += 1;
    await route.fetch();
    await route.abort();
  });
  await startPosting(phone);
  await addPhotos(phone, 1);
  await describeItem(phone, 'Enamel teapot');
  await tap(phone, 'Post it free');
  await shown(phone, /can’t be reached.*Your draft is kept/).waitFor();
  expect(tries).toBe(4);
  const [unseen] = await itemsOf(maya);

  await phone.unroute('**/items');
  await phone.restart();
  await startPosting(phone);
  await pick(phone, 'From my home');
  await tap(phone, 'Post it free');
  await expect(shown(phone, 'Neighbours see only this area')).toBeVisible();
  expect(await itemsOf(maya)).toMatchObject([
    {id: unseen.id, location_type: 'home', photos: unseen.photos},
  ]);
});
