import apn from '@parse/node-apn';
import {addHours} from 'date-fns/addHours';
import {getUnixTime} from 'date-fns/getUnixTime';
import {hash, type KeyObject} from 'node:crypto';
import type {PushMessage} from '../../contract/push';
import type {Clock} from '../ports/clock';
import type {PushSender} from '../ports/pushSender';

/** How long APNs keeps a push for a phone that is off. */
const LIFETIME_HOURS = 24;
const TOKEN_GONE = 410;

interface ApnsOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Builds from Xcode use the sandbox; TestFlight and App Store builds, production. */
  environment: 'production' | 'sandbox';
  clock: Clock;
  /** Replaces Apple's server. */
  endpoint?: Pick<apn.ProviderOptions, 'address' | 'port' | 'ca'>;
}

export function createApnsSender(
  options: ApnsOptions,
): PushSender & {close(): Promise<void>} {
  const {bundleId, teamId, keyId, privateKey, clock} = options;
  const key = privateKey.export({type: 'pkcs8', format: 'pem'});
  const provider = new apn.Provider({
    token: {key, keyId, teamId},
    production: options.environment === 'production',
    // The job queue tries again after a pause. The library would do so with none.
    connectionRetryLimit: 0,
    ...options.endpoint,
  });

  function toNotification(message: PushMessage) {
    const {title, body, data, silent, collapseId} = message;
    return new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      expiry: getUnixTime(addHours(clock.now(), LIFETIME_HOURS)),
      // Whatever the id, its hash fits the header's 64 bytes.
      collapseId: collapseId && hash('sha256', collapseId),
      threadId: data.id,
      alert: {title, body},
      sound: silent ? undefined : 'default',
      payload: data,
    });
  }

  return {
    async send(token, message) {
      const {failed} = await provider.send(toNotification(message), token);
      const [failure] = failed;
      if (!failure) {
        return 'sent';
      }
      // Not BadDeviceToken: one wrong setting draws that for every token there is.
      if (failure.status === TOKEN_GONE) {
        return 'dead_token';
      }
      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`APNs did not take a push: ${reason}`);
    },
    close: () => provider.shutdown(),
  };
}
