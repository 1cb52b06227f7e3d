import axios from 'axios';
import {z} from 'zod';
import type {
  Billing,
  StoreProduct,
  StoreTransaction,
} from '../../app/services/ports/billing';
import type {KeyValueStore, TokenStore} from '../../app/services/ports/storage';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import {createChannel} from './channel';
import type {Sheets} from './sheets';

const {monthly, yearly} = PRO_PRODUCT_IDS;
const PRODUCTS: StoreProduct[] = [
  {id: monthly, period: 'monthly', displayPrice: '$3.99', price: 3.99},
  {id: yearly, period: 'yearly', displayPrice: '$29.99', price: 29.99},
];
const UNFINISHED_KEY = 'standInStore.unfinished';
const unfinishedSchema = z.object({id: z.string(), signed: z.string()}).array();

interface BillingOptions {
  serverUrl: string;
  sheets: Sheets;
  /** Whoever is signed in plays the Apple Account. */
  tokenStore: TokenStore;
  /** Keeps the unfinished transactions. */
  storage: KeyValueStore;
  isReachable?(): boolean;
}

interface StandInBilling extends Billing {
  /** Completes the purchases that wait on Ask to Buy. */
  approvePending(): Promise<void>;
}

/** The phone's side of the development server's store. */
export function createStandInBilling(options: BillingOptions): StandInBilling {
  const {
    serverUrl,
    sheets,
    storage,
    tokenStore,
    isReachable = () => true,
  } = options;
  const transactions = createChannel<StoreTransaction>();
  const pending: string[] = [];

  async function connect() {
    if (!isReachable()) {
      throw new Error('The store can’t be reached.');
    }
    return {
      baseURL: `${serverUrl}/dev/store`,
      headers: {Authorization: `Bearer ${await tokenStore.read()}`},
    };
  }

  async function unfinished(): Promise<StoreTransaction[]> {
    const stored = await storage.getItem(UNFINISHED_KEY);
    return unfinishedSchema.parse(JSON.parse(stored ?? '[]'));
  }

  const setUnfinished = (list: StoreTransaction[]) =>
    storage.setItem(UNFINISHED_KEY, JSON.stringify(list));

  async function buy(productId: string) {
    const {data} = await axios.post<StoreTransaction>(
      '/purchase',
      {product_id: productId},
      await connect(),
    );
    await setUnfinished([...(await unfinished()), data]);
    return data;
  }

  async function entitlement() {
    const {data} = await axios.get<{transaction: StoreTransaction | null}>(
      '/entitlement',
      await connect(),
    );
    return data.transaction;
  }

  return {
    getProducts: () => connect().then(() => PRODUCTS),
    async purchase(productId) {
      await connect();
      const product = PRODUCTS.find(({id}) => id === productId);
      const answer = await sheets.choose(
        {
          title: 'App Store',
          message: `Kerbfind Pro, ${product?.displayPrice} ${product?.period}. This is a test store, so nothing is charged.`,
        },
        [
          {value: 'buy', label: 'Confirm purchase'},
          {value: 'ask', label: 'Ask to Buy', detail: 'Waits for approval'},
        ],
      );
      if (answer === 'ask') {
        pending.push(productId);
        return {status: 'pending'};
      }
      return answer
        ? {status: 'purchased', transaction: await buy(productId)}
        : {status: 'cancelled'};
    },
    restore: entitlement,
    entitlement,
    unfinished,
    finish: async transactionId =>
      setUnfinished(
        (await unfinished()).filter(({id}) => id !== transactionId),
      ),
    onTransaction: transactions.subscribe,
    async approvePending() {
      for (const productId of pending.splice(0)) {
        transactions.emit(await buy(productId));
      }
    },
  };
}
