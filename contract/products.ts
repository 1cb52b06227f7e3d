/** The App Store's product ids for Pro, in one subscription group. */
export const PRO_PRODUCT_IDS = {
  monthly: 'app.kerbfind.pro.monthly',
  yearly: 'app.kerbfind.pro.yearly',
} as const;
