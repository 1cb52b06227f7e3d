import {
  MANAGE_SUBSCRIPTION_URL,
  PRO_PRODUCT_IDS,
} from '../../contract/products';
import {freshSpot, offset} from '../support/fixtures';
import {expect, test} from './support/fixtures';
import {openTab, pick, tap} from './support/screens';

async function openFromProfile(phone, row) {
  await openTab(phone, 'Profile');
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
  await pick(phone, '10 km');
  await phone.getByRole('checkbox', {name: 'Books'}).click();
  await pick(phone, '2 km');
  await expect.poll(rule).toEqual({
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
    await expect(phone.getByText('Kerbfind can’t be reached')).toBeVisible();
    await expect(
      phone.getByRole('checkbox', {name: 'Plants'}),
    ).not.toBeChecked();
  });

  await phone.setPermission('notifications', 'denied');
  await expect(
    phone.getByText('Alerts are off, because notifications are turned off'),
  ).toBeVisible();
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
  await expect(phone.getByText('The App Store can’t be reached')).toBeVisible();
  await expect(phone.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
  await phone.setStoreReachable(true);
  await tap(phone, 'Retry');

  await tap(phone, 'Restore purchases');
  await expect(phone.getByText('Nothing to restore')).toBeVisible();

  await pick(phone, 'Monthly');
  await tap(phone, 'Subscribe');
  await phone.choose('Cancel');
  await expect(phone.getByText('You haven’t been charged')).toBeVisible();

  await tap(phone, 'Subscribe');
  await phone.choose('Ask to Buy');
  await expect(phone.getByText('waiting for approval')).toBeVisible();
  await phone.approvePurchase();

  await tap(phone, /^Kerbfind Pro.*Active/);
  await expect(phone.getByText('Monthly plan')).toBeVisible();
  await expect(phone.getByText(/Renews on \d+ \w+ \d{4}/)).toBeVisible();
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
  await expect(phone.getByText('Your purchase is safe')).toBeVisible();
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
  await expect(phone.getByText('Save 37%')).toBeVisible();

  await maya.post('/dev/store/purchase', {product_id: PRO_PRODUCT_IDS.yearly});
  await tap(phone, 'Restore purchases');
  await expect(
    phone.getByRole('switch', {name: 'Alert me to new finds'}),
  ).toBeVisible();
});
