import {millisecondsInDay} from 'date-fns/constants';
import {randomUUID} from 'node:crypto';
import {PRO_PRODUCT_IDS} from '../../contract/products';

const thirtyDaysFrom = start => ({
  transactionId: randomUUID(),
  purchaseDate: start,
  signedDate: start,
  expiresDate: start + 30 * millisecondsInDay,
});

/** The App Store's transaction for a new monthly subscription. */
export function firstPeriod(buyer, start, changes?) {
  return {
    ...thirtyDaysFrom(start),
    originalTransactionId: randomUUID(),
    productId: PRO_PRODUCT_IDS.monthly,
    appAccountToken: buyer.id,
    ...changes,
  };
}

export function nextPeriod(period, changes?) {
  return {...period, ...thirtyDaysFrom(period.expiresDate), ...changes};
}
