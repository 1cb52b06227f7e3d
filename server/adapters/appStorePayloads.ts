import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {findKey} from 'es-toolkit';
import {z} from 'zod';
import {idSchema} from '../../contract/fields';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import type {StoreRenewal, StoreTransaction} from '../ports/store';

const instant = z.number().transform(milliseconds => new Date(milliseconds));

// Apple's types leave every field optional.
const transactionSchema = z.object({
  environment: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: idSchema.nullable().catch(null),
  purchaseDate: instant,
  expiresDate: instant,
  signedDate: instant,
});

const renewalSchema = z.object({
  gracePeriodExpiresDate: instant.nullable().default(null),
  signedDate: instant,
});

/** Null for a product that isn't Pro. */
export function toTransaction(
  payload: JWSTransactionDecodedPayload,
): StoreTransaction | null {
  const plan = findKey(PRO_PRODUCT_IDS, id => id === payload.productId);
  if (!plan) {
    return null;
  }
  const fields = transactionSchema.parse(payload);
  return {
    // The sandbox numbers its transactions separately.
    id: `${fields.environment}:${fields.transactionId}`,
    subscriptionId: `${fields.environment}:${fields.originalTransactionId}`,
    plan,
    buyerId: fields.appAccountToken,
    purchasedAt: fields.purchaseDate,
    expiresAt: fields.expiresDate,
    revoked: Boolean(payload.revocationDate),
    signedAt: fields.signedDate,
  };
}

export function toRenewal(payload: JWSRenewalInfoDecodedPayload): StoreRenewal {
  const fields = renewalSchema.parse(payload);
  return {
    autoRenews: payload.autoRenewStatus === AutoRenewStatus.ON,
    graceUntil: fields.gracePeriodExpiresDate,
    signedAt: fields.signedDate,
  };
}
