import {z} from 'zod';
import {purchaseSchema} from '../../../contract/pro';
import {publicRoute, route} from '../../http/route';
import {parse} from '../../parse';
import {getSubscription, recordNotification, recordPurchase} from './service';

const notificationSchema = z.object({signedPayload: z.string()});

export const routes = [
  route('get', '/me/subscription', getSubscription),
  route('post', '/me/subscription', (call, {body}) =>
    recordPurchase(call, parse(purchaseSchema, body).signed_transaction),
  ),
  publicRoute('post', '/app-store/notifications', (work, {body}) =>
    recordNotification(work, parse(notificationSchema, body).signedPayload),
  ),
];
