import {createPrivateKey, X509Certificate} from 'node:crypto';
import {accessSync, constants, mkdirSync, readFileSync} from 'node:fs';
import {z} from 'zod';
import {commaList, settingsSchema} from './settings';

/** A path that is tried at start-up, so that a wrong one isn't left for a user to find. */
function pathTo<Value>(what: string, open: (path: string) => Value) {
  return z.string().transform((path, context) => {
    try {
      return open(path);
    } catch (error) {
      context.addIssue(`${path} is not ${what} (${String(error)}).`);
      return z.NEVER;
    }
  });
}

const appleKeyFile = pathTo('a .p8 key', path =>
  createPrivateKey(readFileSync(path)),
).refine(
  key => key.asymmetricKeyDetails?.namedCurve === 'prime256v1',
  'Apple’s keys are on the P-256 curve, and this one isn’t.',
);

/** The server's settings, and those of the real adapters. */
export const productionSettingsSchema = settingsSchema.extend({
  PHOTO_DIR: pathTo('a writable folder', path => {
    mkdirSync(path, {recursive: true});
    accessSync(path, constants.W_OK);
    return path;
  }),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: appleKeyFile,
  GOOGLE_CLIENT_IDS: commaList(z.string().min(1, 'One of the ids is blank.')),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: appleKeyFile,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  APP_APPLE_ID: z.coerce
    .number('This is the app’s number in App Store Connect.')
    .int()
    .positive(),
  APPLE_ROOT_CERTIFICATE_FILE: pathTo(
    'a certificate',
    path => new X509Certificate(readFileSync(path)).raw,
  ),
});
