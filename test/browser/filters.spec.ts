import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';

const control = (scope, role, name) =>
  scope.getByRole(role, {name, exact: true});
const button = (scope, name) => control(scope, 'button', name);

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

  await button(phone, 'All categories').click();
  await expect(button(phone, 'Show 3 items')).toBeVisible();
  await control(phone, 'radio', 'Plants').click();
  await expect(phone.getByRole('dialog')).toHaveCount(0);

  await button(phone, 'Filters').click();
  await expect(control(phone, 'radio', 'Plants')).toBeChecked();
  await expect(button(phone, /needs Pro$/)).toHaveCount(9);
  await control(phone, 'radio', 'Books').click();
  await expect(button(phone, 'Show 1 item')).toBeVisible();
  await phone.expectAccessible();

  await button(phone, '1 km, needs Pro').click();
  await expect(control(phone, 'radio', /^Monthly.*\$3\.99/)).toBeVisible();
  await expect(
    control(phone, 'radio', /^Yearly.*\$29\.99.*Save 37%/),
  ).toBeChecked();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await phone.expectAccessible();

  await test.step('subscribing leads back to the sheet, unlocked', async () => {
    await button(phone, 'Subscribe').click();
    await phone.choose('Confirm purchase');
    await control(phone, 'radio', '1 km').click();
    await control(phone, 'checkbox', 'Plants').click();
    await expect(button(phone, 'Show 2 items')).toBeVisible();
    await control(phone, 'checkbox', 'Good').click();
    await control(phone, 'radio', 'Last hour').click();
    await button(phone, 'Show 1 item').click();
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
    await control(phone, 'tab', 'Profile').click();
    await button(phone, /^Saved filters/).click();
  }

  await button(phone, 'Filters').click();
  await control(phone, 'radio', '2 km').click();
  await button(phone, 'Save filter').click();
  await button(phone, 'Save').click();
  await expect(
    phone.getByText('Saved as “All categories within 2 km”'),
  ).toBeVisible();
  await button(phone, 'Reset').click();
  await button(phone, 'Show 3 items').click();

  await openSavedFilters();
  await button(phone, /^More for/).click();
  await button(phone, 'Rename').click();
  await control(phone, 'textbox', 'Name').fill(' ');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Add a name.')).toBeVisible();
  await control(phone, 'textbox', 'Name').fill('A short walk');
  await button(phone, 'Save').click();
  await button(phone, /^A short walk/).click();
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

  await control(phone, 'tab', 'Profile').click();
  await button(phone, /^Kerbfind Pro.*Ended/).click();
  await expect(phone.getByText(/^Pro ended on/)).toBeVisible();
  await expect(control(phone, 'link', /^Manage subscription/)).toBeVisible();
  await button(phone, /^Saved filters/).click();
  await expect(phone.getByText('Your filters are kept')).toBeVisible();
  await phone.expectAccessible();
  await button(phone, /^A short walk/).click();
  await expect(button(phone, 'Subscribe')).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, /^More for/).click();
  await button(phone, 'Delete').click();
  await button(phone, 'Delete filter').click();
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
  await button(phone, '5 km').click();
  await expect(control(phone, 'radio', '1 km')).toBeVisible();

  await phone.route('**/dev/clock', route => route.abort());
  await neighbourhood.passHours(1);
  await control(phone, 'radio', '1 km').click();

  await expect(button(phone, '1 km, needs Pro')).toBeVisible();
  await expect(button(phone, 'Show 3 items')).toBeVisible();
  await expect(phone.getByText(/part of Kerbfind Pro|Retry/)).toHaveCount(0);
});
