import type {StoreProduct} from '../../../services/ports/billing';

export const PERIOD_NOUNS = {monthly: 'month', yearly: 'year'};

/** The whole per cent that a year saves on twelve months. It never rounds up. */
export function yearlySaving(products: StoreProduct[]): number {
  const [monthly, yearly] = ['monthly', 'yearly'].map(
    period => products.find(product => product.period === period)?.price,
  );
  if (!monthly || !yearly) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly)));
}

export function renewalTerms({displayPrice, period}: StoreProduct): string {
  return `Renews automatically at ${displayPrice} a ${PERIOD_NOUNS[period]} unless you cancel in the App Store at least 24 hours before.`;
}
