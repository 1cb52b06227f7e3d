import {expect, it, vi} from 'vitest';
import {billing} from '../../app/services/device/billing';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import {storeKit} from '../../modules/kerbfind-native';

vi.mock('../../modules/kerbfind-native', async () => ({
  storeKit: {
    ...(await import('./nativeEvents')).nativeEvents(),
    products: vi.fn(),
    purchase: vi.fn(),
    sync: vi.fn(),
    entitlements: vi.fn(async () => []),
    finish: vi.fn(),
  },
}));

const monthly = {
  id: PRO_PRODUCT_IDS.monthly,
  displayPrice: '3,99 €',
  price: 3.99,
};
const yearly = {
  id: PRO_PRODUCT_IDS.yearly,
  displayPrice: '29,99 €',
  price: 29.99,
};
const transaction = {id: '18446744073709551615', signed: 'jws'};

it('gives each product its period, in whatever order the store lists them', async () => {
  storeKit.products.mockResolvedValue([yearly, monthly]);
  expect(await billing.getProducts()).toEqual([
    {...monthly, period: 'monthly'},
    {...yearly, period: 'yearly'},
  ]);
});

it('rejects when the store quietly leaves the products out', async () => {
  storeKit.products.mockResolvedValue([]);
  await expect(billing.getProducts()).rejects.toThrow('did not offer');
});

it('leaves a purchase unfinished, for the server to record first', async () => {
  const result = {status: 'purchased', transaction};
  storeKit.purchase.mockResolvedValue(result);
  expect(await billing.purchase(yearly.id, 'user-id')).toEqual(result);
  expect(storeKit.purchase).toHaveBeenCalledWith(yearly.id, 'user-id');
  expect(storeKit.finish).not.toHaveBeenCalled();
});

it('syncs, which asks for a password, only to restore', async () => {
  storeKit.sync.mockImplementation(async () => {
    storeKit.entitlements.mockResolvedValue([transaction]);
  });
  expect(await billing.entitlement()).toBeNull();
  expect(await billing.restore()).toEqual(transaction);
});

it('tells of renewals until the listener leaves', () => {
  const listener = vi.fn();
  const leave = billing.onTransaction(listener);
  storeKit.emit('onTransaction', transaction);
  leave();
  storeKit.emit('onTransaction', transaction);
  expect(listener).toHaveBeenCalledExactlyOnceWith(transaction);
});
