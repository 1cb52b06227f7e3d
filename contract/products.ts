/** The App Store's product ids for Pro, in one subscription group. */
export const PRO_PRODUCT_IDS = {
  monthly: 'app.kerbfind.pro.monthly',
  yearly: 'app.kerbfind.pro.yearly',
} as const;

export type Plan = keyof typeof PRO_PRODUCT_IDS;

export const MANAGE_SUBSCRIPTION_URL =
  'https://apps.apple.com/account/subscriptions/';
