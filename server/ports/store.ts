import type {Plan} from '../../contract/products';

/** One paid period, as it stood when the store signed it. */
export interface StoreTransaction {
  id: string;
  /** Shared by all the periods of one subscription. */
  subscriptionId: string;
  plan: Plan;
  /** The account that was signed in for the purchase. It may since have been deleted. */
  buyerId: string | null;
  /** When the period starts. A renewal is charged and signed up to a day before. */
  purchasedAt: Date;
  expiresAt: Date;
  /** Refunded, or no longer shared by the family. */
  revoked: boolean;
  signedAt: Date;
}

export interface StoreRenewal {
  autoRenews: boolean;
  graceUntil: Date | null;
  signedAt: Date;
}

export interface StoreNews {
  transaction: StoreTransaction;
  renewal?: StoreRenewal;
}

/**
 * Each call refuses what the store didn't sign for this app, and resolves null
 * for what is genuine but says nothing of Pro.
 */
export interface Store {
  readTransaction(signed: string): Promise<StoreTransaction | null>;
  readNotification(signed: string): Promise<StoreNews | null>;
}
