import {addMonths} from 'date-fns/addMonths';
import {addSeconds} from 'date-fns/addSeconds';
import {z} from 'zod';
import {PRO_PRODUCT_IDS} from '../../../contract/products';
import {recordNotification} from '../../../server/features/billing/service';
import {getMe} from '../../../server/features/users/service';
import {route, type Route} from '../../../server/http/route';
import {parse} from '../../../server/parse';
import {findSale, sell, type Sale} from './ledger';
import type {StandInStore} from './standInStore';

const orderSchema = z.object({product_id: z.enum(PRO_PRODUCT_IDS)});
const proSchema = z.object({expires_in_seconds: z.number().min(-1e9).max(1e9)});

export function storeRoutes(store: StandInStore): Route[] {
  const asStoreKitGives = async (sale: Sale) => ({
    id: `${sale.transactionId}.${sale.purchaseDate}`,
    signed: await store.signTransaction(sale),
  });

  return [
    // Kerbfind's server hears nothing of this until the app hands it over.
    route('post', '/dev/store/purchase', async (call, {body}) => {
      const {product_id} = parse(orderSchema, body);
      const months = product_id === PRO_PRODUCT_IDS.yearly ? 12 : 1;
      return asStoreKitGives(
        await sell(call, product_id, addMonths(call.now, months)),
      );
    }),

    route('get', '/dev/store/entitlement', async call => {
      const sale = await findSale(call);
      const current = sale && sale.expiresDate > call.now.getTime();
      return {transaction: current ? await asStoreKitGives(sale) : null};
    }),

    route('post', '/dev/pro', async (call, {body}) => {
      const seconds = parse(proSchema, body).expires_in_seconds;
      const sale = await sell(
        call,
        (await findSale(call))?.productId ?? PRO_PRODUCT_IDS.monthly,
        addSeconds(call.now, seconds),
      );
      const type = seconds > 0 ? 'SUBSCRIBED' : 'EXPIRED';
      await recordNotification(call, await store.signNotification(type, sale));
      return getMe(call);
    }),
  ];
}
