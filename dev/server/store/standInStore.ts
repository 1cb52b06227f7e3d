import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload as Renewal,
  type JWSTransactionDecodedPayload as Transaction,
  type NotificationTypeV2,
} from '@apple/app-store-server-library';
import {randomUUID} from 'node:crypto';
import {createAppStore} from '../../../server/adapters/appStore';
import type {Clock} from '../../../server/ports/clock';
import {createSigningChain} from './certificates';

const APP_APPLE_ID = 1234567890;

export type StandInStore = Awaited<ReturnType<typeof createStandInStore>>;

/** Plays the App Store's sandbox, for the real verifier to check. */
export async function createStandInStore(bundleId: string, clock: Clock) {
  const {rootCertificate, sign} = await createSigningChain();
  const environment = Environment.SANDBOX;
  const signNow = (payload: object) =>
    sign({signedDate: clock.now().getTime(), ...payload});
  const signTransaction = (transaction: Transaction) =>
    signNow({bundleId, environment, ...transaction});

  return {
    verifier: createAppStore({
      rootCertificate,
      bundleId,
      appAppleId: APP_APPLE_ID,
      onlineChecks: false,
    }),
    signTransaction,

    signNotification: async (
      notificationType: `${NotificationTypeV2}`,
      transaction: Transaction,
      renewal?: Renewal,
    ) =>
      signNow({
        notificationType,
        notificationUUID: randomUUID(),
        data: {
          bundleId,
          environment,
          signedTransactionInfo: await signTransaction(transaction),
          signedRenewalInfo: await signNow({
            environment,
            autoRenewStatus: AutoRenewStatus.ON,
            ...renewal,
          }),
        },
      }),
  };
}
