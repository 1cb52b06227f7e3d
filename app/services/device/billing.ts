import {PRO_PRODUCT_IDS} from '../../../contract/products';
import {storeKit} from '../../../modules/kerbfind-native';
import type {Billing} from '../ports/billing';

const PERIODS = ['monthly', 'yearly'] as const;

/** Both products are in one subscription group, so at most one is current. */
async function entitlement() {
  const [current] = await storeKit.entitlements();
  return current ?? null;
}

export const billing: Billing = {
  async getProducts() {
    const products = await storeKit.products(Object.values(PRO_PRODUCT_IDS));
    return PERIODS.map(period => {
      const product = products.find(({id}) => id === PRO_PRODUCT_IDS[period]);
      if (!product) {
        throw new Error(`The App Store did not offer the ${period} plan.`);
      }
      return {...product, period};
    });
  },
  purchase: (productId, userId) => storeKit.purchase(productId, userId),
  async restore() {
    await storeKit.sync();
    return entitlement();
  },
  entitlement,
  unfinished: () => storeKit.unfinished(),
  finish: transactionId => storeKit.finish(transactionId),
  onTransaction(listener) {
    const subscription = storeKit.addListener('onTransaction', listener);
    return () => subscription.remove();
  },
};
