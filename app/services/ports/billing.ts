import type {Plan} from '../../../contract/products';
import type {Subscribe} from './subscription';

export interface StoreProduct {
  id: string;
  period: Plan;
  /** The price as the store writes it, in the buyer's currency. */
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  id: string;
  /** The store's JWS, which only the server verifies. */
  signed: string;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'cancelled' | 'pending'};

/** Each call rejects when the store can't be reached. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Syncs with the store, which may ask for a password, then reads the entitlement. */
  restore(): Promise<StoreTransaction | null>;
  entitlement(): Promise<StoreTransaction | null>;
  /** Transactions that the server has yet to record. */
  unfinished(): Promise<StoreTransaction[]>;
  finish(transactionId: string): Promise<void>;
  /** Renewals, and purchases that were approved later. */
  onTransaction: Subscribe<StoreTransaction>;
}
