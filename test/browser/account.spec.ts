import {freshSpot} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {answer, launchOn, openTab, tap} from './support/screens';

const titleBox = phone => phone.getByRole('textbox', {name: 'Title'});

test('a 401 returns to Sign in and keeps the draft, and Sign out leaves nothing', async ({
  neighbourhood,
  openPhone,
}) => {
  const user = await neighbourhood.signUp('Maya', {subject: 'maya'});
  const phone = await openPhone({user, at: freshSpot()});
  await tap(phone, 'Post an item');
  await titleBox(phone).fill('Half-written lamp');
  await tap(phone, 'Choose from library');
  await phone.pickPhotos(1);
  await expect.poll(async () => (await phone.stored()).photoCount).toBe(1);

  await user.post('/auth/sign-out');
  await expect(phone.getByText('Keep them out of landfill.')).toBeVisible();
  await phone.expectAccessible();
  await tap(phone, 'Continue with Apple');
  await phone.choose('Maya');
  await tap(phone, 'Post an item');
  await expect(titleBox(phone)).toHaveValue('Half-written lamp');

  await tap(phone, 'Close');
  await openTab(phone, 'Profile');
  await tap(phone, 'Sign out');
  await answer(phone, 'Sign out');
  await expect.poll(phone.stored).toMatchObject({token: null, photoCount: 0});
  await phone.restart();
  await expect(phone.getByText('Continue with Google')).toBeVisible();
  expect(JSON.stringify(await phone.stored())).not.toMatch(
    new RegExp(`Maya|lamp|${user.id}`),
  );
});

test('Profile counts what was rehomed, changes the name and photo, and deletes the account', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const user = await neighbourhood.signUp('Maya');
  for (const category of ['furniture', 'books']) {
    const {id} = await user.postItem({...at, category});
    await user.post(`/items/${id}/taken`);
  }
  const phone = await openPhone({user, at});
  await openTab(phone, 'Profile');
  await expect(phone.getByText('2 things rehomed')).toBeVisible();
  await expect(
    phone.getByText('About 10.5 kg kept out of landfill (estimate)'),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.getByRole('link', {name: 'Privacy Policy'}).click();
  await expect
    .poll(phone.openedUrls)
    .toEqual([`${neighbourhood.server.url}/privacy`]);

  await tap(phone, 'Edit profile');
  await phone.getByLabel('Display name').fill('  ');
  await tap(phone, 'Save');
  await expect(phone.getByText('Add a name.')).toBeVisible();
  await phone.getByLabel('Display name').fill('Maya Rose');
  await tap(phone, 'Back');
  await answer(phone, 'Keep editing');
  await tap(phone, 'Add a photo (optional)');
  await answer(phone, 'Take a photo');
  await phone.pickPhotos(1);
  await expect(phone.getByText('Change photo')).toBeVisible();
  await tap(phone, 'Save');
  await expect(phone.getByRole('heading', {name: 'Maya Rose'})).toBeVisible();
  expect((await user.get('/me')).avatar_url).toMatch(/thumb\.jpg$/);

  await tap(phone, 'Delete account');
  await tap(phone, 'Delete my account');
  await expect(phone.getByRole('dialog')).toContainText(
    'cancel it in the App Store',
  );
  // The answer is held back, so that the socket is first to say that the session has ended.
  let release;
  const released = new Promise(resolve => (release = resolve));
  await phone.route('**/me', async route => {
    const response = await route.fetch();
    await released;
    await route.fulfill({response});
  });
  await answer(phone, 'Delete for good');
  await expect(phone.getByText('Continue with Apple')).toBeVisible();
  expect(await phone.getByText('You’ve been signed out').count()).toBe(0);
  release();
  await expect(phone.getByText('Continue with Apple')).toBeVisible();
  expect((await user.send('GET', '/me')).status).toBe(401);
});

test('a finder reports an item, blocks its giver and undoes the block', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const [user, giver] = [
    await neighbourhood.signUp('Fay'),
    await neighbourhood.signUp('Gus'),
  ];
  const {id} = await giver.postItem({...at, title: 'Cheap watches'});
  const phone = await openPhone({
    user,
    at,
    launch: launchOn('item', {id}),
  });

  await tap(phone, 'More');
  await answer(phone, 'Report item');
  await phone.getByRole('button', {name: /^Spam/}).click();
  await expect(phone.getByText('A moderator will take a look')).toBeVisible();

  await tap(phone, 'More');
  await answer(phone, 'Block Gus');
  await answer(phone, 'Block');
  await expect(phone.getByText('Nothing nearby yet')).toBeVisible();

  await openTab(phone, 'Profile');
  await tap(phone, 'Blocked people');
  await tap(phone, 'Unblock Gus');
  await expect(phone.getByText('Nobody is blocked')).toBeVisible();
  await tap(phone, 'Back');
  await openTab(phone, 'Map');
  await expect(
    phone.getByRole('button', {name: /Cheap watches/}),
  ).toBeVisible();
});

test('a screen that crashes shows a way back', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const user = await neighbourhood.signUp('Maya');
  const {id} = await user.postItem(at);
  const phone = await openPhone({user, at});
  phone.complaints.allow(/TypeError/);
  await phone.route(`**/items/${id}*`, route =>
    route.fulfill({json: {id, status: 'active'}}),
  );
  await phone.openLink(`kerbfind://item/${id}`);

  await expect(phone.getByText('Something broke')).toBeVisible();
  await tap(phone, 'Go back');
  await expect(phone.getByRole('tab', {name: 'Map'})).toBeVisible();
});
