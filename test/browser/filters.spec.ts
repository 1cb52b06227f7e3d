import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {button, control, openTab, pick, tap} from './support/screens';

/** Books 600 m away, a worn fern 800 m away, and a chair 3 km away. */
async function stockStreets(neighbourhood, at) {
  const tom = await neighbourhood.signUp('Tom');
  await tom.postItem({
    ...offset(at, 600),
    title: 'Paperbacks',
    category: 'books',
  });
  await tom.postItem({
    ...offset(at, -800),
    title: 'Tired fern',
    category: 'plants',
    condition: 'worn',
  });
  await tom.postItem({...offset(at, 0, 3000), title: 'Far chair'});
  return tom;
}

test('Acceptance check 9: Pro lock', async ({neighbourhood, openPhone}) => {
  const at = freshSpot();
  const tom = await stockStreets(neighbourhood, at);
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at});

  await tap(phone, 'All categories');
  await expect(button(phone, 'Show 3 items')).toBeVisible();
  await pick(phone, 'Plants');
  await expect(phone.getByRole('dialog')).toHaveCount(0);

  await tap(phone, 'Filters');
  await expect(control(phone, 'radio', 'Plants')).toBeChecked();
  await expect(button(phone, /needs Pro$/)).toHaveCount(9);
  await pick(phone, 'Books');
  await expect(button(phone, 'Show 1 item')).toBeVisible();
  await phone.expectAccessible();

  await tap(phone, '1 km, needs Pro');
  await expect(control(phone, 'radio', /^Monthly.*\$3\.99/)).toBeVisible();
  await expect(
    control(phone, 'radio', /^Yearly.*\$29\.99.*Save 37%/),
  ).toBeChecked();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await phone.expectAccessible();

  await test.step('subscribing leads back to the sheet, unlocked', async () => {
    await tap(phone, 'Subscribe');
    await phone.choose('Confirm purchase');
    await pick(phone, '1 km');
    await control(phone, 'checkbox', 'Plants').click();
    await expect(button(phone, 'Show 2 items')).toBeVisible();
    await control(phone, 'checkbox', 'Good').click();
    await pick(phone, 'Last hour');
    await tap(phone, 'Show 1 item');
    expect(await maya.get('/me/subscription')).toMatchObject({plan: 'yearly'});
  });

  await test.step('live posts obey the filters', async () => {
    await tom.postItem({
      ...offset(at, 0, 500),
      title: 'Torn atlas',
      category: 'books',
      condition: 'worn',
    });
    await tom.postItem({
      ...offset(at, 0, -500),
      title: 'Cactus',
      category: 'plants',
    });
    await expect(button(phone, 'Cactus')).toBeVisible();
    await expect(button(phone, 'Torn atlas')).toHaveCount(0);
  });
});

test('filters are saved, renamed, applied, remembered, locked by a lapse, and deleted', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  const tom = await stockStreets(neighbourhood, at);
  const maya = await neighbourhood.signUp('Maya');
  await maya.post('/dev/pro', {expires_in_seconds: 3600});
  const phone = await openPhone({user: maya, at});
  async function openSavedFilters() {
    await openTab(phone, 'Profile');
    await tap(phone, /^Saved filters/);
  }

  await tap(phone, 'Filters');
  await pick(phone, '2 km');
  await tap(phone, 'Save filter');
  await tap(phone, 'Save');
  await expect(
    phone.getByText('Saved as “All categories within 2 km”'),
  ).toBeVisible();
  await tap(phone, 'Reset');
  await tap(phone, 'Show 3 items');

  await openSavedFilters();
  await tap(phone, /^More for/);
  await tap(phone, 'Rename');
  await control(phone, 'textbox', 'Name').fill(' ');
  await tap(phone, 'Save');
  await expect(phone.getByText('Add a name.')).toBeVisible();
  await control(phone, 'textbox', 'Name').fill('A short walk');
  await tap(phone, 'Save');
  await tap(phone, /^A short walk/);
  await expect(button(phone, '2 km')).toBeVisible();
  await phone.restart();
  await expect(button(phone, '2 km')).toBeVisible();
  await expect(button(phone, 'Paperbacks')).toBeVisible();
  await expect(button(phone, 'Far chair')).toHaveCount(0);

  await test.step('Pro lapses while the map is open', async () => {
    await neighbourhood.passHours(1);
    await expect(button(phone, '5 km')).toBeVisible();
    await expect(button(phone, 'Far chair')).toBeVisible();
    await tom.postItem({...offset(at, 0, -3000), title: 'Far lamp'});
    await expect(button(phone, 'Far lamp')).toBeVisible();
    await expect(phone.getByText(/part of Kerbfind Pro|Retry/)).toHaveCount(0);
  });

  await openTab(phone, 'Profile');
  await tap(phone, /^Kerbfind Pro.*Ended/);
  await expect(phone.getByText(/^Pro ended on/)).toBeVisible();
  await expect(control(phone, 'link', /^Manage subscription/)).toBeVisible();
  await tap(phone, /^Saved filters/);
  await expect(phone.getByText('Your filters are kept')).toBeVisible();
  await phone.expectAccessible();
  await tap(phone, /^A short walk/);
  await expect(button(phone, 'Subscribe')).toBeVisible();
  await tap(phone, 'Close');
  await tap(phone, /^More for/);
  await tap(phone, 'Delete');
  await tap(phone, 'Delete filter');
  await expect(phone.getByText('No saved filters yet')).toBeVisible();
});

test('a lapse that the phone’s clock hasn’t reached shows no error', async ({
  neighbourhood,
  openPhone,
}) => {
  const at = freshSpot();
  await stockStreets(neighbourhood, at);
  const maya = await neighbourhood.signUp('Maya');
  await maya.post('/dev/pro', {expires_in_seconds: 3600});
  const phone = await openPhone({user: maya, at});
  await tap(phone, '5 km');
  await expect(control(phone, 'radio', '1 km')).toBeVisible();

  await phone.route('**/dev/clock', route => route.abort());
  await neighbourhood.passHours(1);
  await pick(phone, '1 km');

  await expect(button(phone, '1 km, needs Pro')).toBeVisible();
  await expect(button(phone, 'Show 3 items')).toBeVisible();
  await expect(phone.getByText(/part of Kerbfind Pro|Retry/)).toHaveCount(0);
});
