import {
  MANAGE_SUBSCRIPTION_URL,
  PRO_PRODUCT_IDS,
} from '../../contract/products';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';

const tap = (phone, name) =>
  phone.getByRole('button', {name, exact: true}).click();
const sees = (phone, text) => expect(phone.getByText(text)).toBeVisible();

async function openFromProfile(phone, row) {
  await phone.getByRole('tab', {name: 'Profile'}).click();
  await phone.getByRole('button', {name: row}).click();
}

test('Acceptance check 10: Pro alerts', async ({neighbourhood, openPhone}) => {
  const at = freshSpot();
  const [maya, tom] = await Promise.all(
    ['Maya', 'Tom'].map(name => neighbourhood.signUp(name)),
  );
  await maya.post('/dev/pro', {expires_in_seconds: 3600});
  const phone = await openPhone({
    user: maya,
    at,
    permissions: {notifications: 'unasked'},
  });
  const rule = () => maya.get('/me/alert-rule');

  await openFromProfile(phone, 'Alert settings');
  await phone.getByRole('switch', {checked: false}).click();
  await phone.choose('Allow');
  await phone.getByRole('radio', {name: '10 km'}).click();
  await phone.getByRole('checkbox', {name: 'Books'}).click();
  await phone.getByRole('radio', {name: '2 km'}).click();
  await expect
    .poll(rule)
    .toEqual({
      ...at,
      centre: 'current',
      radius_km: 2,
      categories: ['books'],
      enabled: true,
    });
  await phone.expectAccessible();

  await tom.postItem({
    ...offset(at, 1000),
    title: 'Box of paperbacks',
    category: 'books',
  });
  await phone.tapNotification('Free nearby: Box of paperbacks');
  await expect(
    phone.getByRole('heading', {name: 'Box of paperbacks'}),
  ).toBeVisible();
  await tap(phone, 'Back');

  await test.step('the circle follows the phone when the app is next open', async () => {
    const work = offset(at, 9000);
    await phone.setInFront(false);
    await phone.moveTo(work);
    await phone.setInFront(true);
    await expect.poll(rule).toMatchObject(work);
  });

  await test.step('a change that isn’t saved is undone, and says so', async () => {
    await phone.route('**/me/alert-rule', route => route.abort());
    await phone.getByRole('checkbox', {name: 'Plants'}).click();
    await sees(phone, 'Kerbfind can’t be reached');
    await expect(
      phone.getByRole('checkbox', {name: 'Plants'}),
    ).not.toBeChecked();
  });

  await phone.setPermission('notifications', 'denied');
  await sees(phone, 'Alerts are off, because notifications are turned off');
  await expect(phone.getByRole('switch')).not.toBeChecked();
  await tap(phone, 'Settings');
  await expect.poll(phone.openedUrls).toEqual(['app-settings:']);
});

test('the paywall explains each way that a purchase can stall', async ({
  neighbourhood,
  openPhone,
}) => {
  const user = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user, at: freshSpot(), storeReachable: false});

  await openFromProfile(phone, 'Kerbfind Pro');
  await sees(phone, 'The App Store can’t be reached');
  await expect(phone.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
  await phone.setStoreReachable(true);
  await tap(phone, 'Retry');

  await tap(phone, 'Restore purchases');
  await sees(phone, 'Nothing to restore');

  await phone.getByRole('radio', {name: 'Monthly'}).click();
  await tap(phone, 'Subscribe');
  await phone.choose('Cancel');
  await sees(phone, 'You haven’t been charged');

  await tap(phone, 'Subscribe');
  await phone.choose('Ask to Buy');
  await sees(phone, 'waiting for approval');
  await phone.approvePurchase();

  await tap(phone, /^Kerbfind Pro.*Active/);
  await sees(phone, 'Monthly plan');
  await sees(phone, /Renews on \d+ \w+ \d{4}/);
  await phone.expectAccessible();
  await phone.getByRole('link', {name: 'Manage subscription'}).click();
  await expect.poll(phone.openedUrls).toEqual([MANAGE_SUBSCRIPTION_URL]);
});

test('a purchase made while the server is unreachable survives a restart', async ({
  neighbourhood,
  openPhone,
}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at: freshSpot()});
  const hasPro = async () => (await maya.get('/me')).is_pro;
  const unfinished = () =>
    phone.evaluate(() => window.phone.services.billing.unfinished());

  await openFromProfile(phone, 'Kerbfind Pro');
  await phone.route('**/me/subscription', route => route.abort());
  await tap(phone, 'Subscribe');
  await phone.choose('Confirm purchase');
  await sees(phone, 'Your purchase is safe');
  await phone.setAirplaneMode(true);
  await phone.restart();
  expect(await hasPro()).toBe(false);
  expect(await unfinished()).toHaveLength(1);

  await phone.unroute('**/me/subscription');
  await phone.setAirplaneMode(false);
  await expect.poll(hasPro).toBe(true);
  await expect.poll(unfinished).toEqual([]);
});

test('Restore purchases finds a subscription bought on another phone', async ({
  neighbourhood,
  openPhone,
}) => {
  const maya = await neighbourhood.signUp('Maya');
  const phone = await openPhone({user: maya, at: freshSpot()});
  await openFromProfile(phone, 'Alert settings');
  await tap(phone, 'See plans');
  await sees(phone, 'Save 37%');

  await maya.post('/dev/store/purchase', {product_id: PRO_PRODUCT_IDS.yearly});
  await tap(phone, 'Restore purchases');
  await expect(
    phone.getByRole('switch', {name: 'Alert me to new finds'}),
  ).toBeVisible();
});
