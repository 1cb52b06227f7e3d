import {createApnsSender} from './adapters/apnsSender';
import {createAppleIdentity} from './adapters/appleIdentity';
import {createAppStore} from './adapters/appStore';
import {createDiskPhotoStore} from './adapters/diskPhotoStore';
import {createGoogleIdentity} from './adapters/googleIdentity';
import {closeOnSignal, runCommand} from './command';
import {createServer} from './createServer';
import {createLog} from './log';
import {productionSettingsSchema} from './productionSettings';
import {readSettings} from './settings';

await runCommand(async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const {APP_BUNDLE_ID: bundleId, APPLE_TEAM_ID: teamId} = settings;
  const log = createLog(settings.LOG_LEVEL);
  const clock = {now: () => new Date()};

  const adapters = {
    clock,
    identity: {
      apple: createAppleIdentity({
        bundleId,
        teamId,
        keyId: settings.APPLE_SIGN_IN_KEY_ID,
        privateKey: settings.APPLE_SIGN_IN_KEY_FILE,
      }),
      google: createGoogleIdentity(settings.GOOGLE_CLIENT_IDS),
    },
    photoStore: createDiskPhotoStore(settings.PHOTO_DIR),
    pushSender: createApnsSender({
      bundleId,
      teamId,
      keyId: settings.APNS_KEY_ID,
      privateKey: settings.APNS_KEY_FILE,
      environment: settings.APNS_ENVIRONMENT,
      clock,
    }),
    store: createAppStore({
      bundleId,
      appAppleId: settings.APP_APPLE_ID,
      rootCertificate: settings.APPLE_ROOT_CERTIFICATE_FILE,
      onlineChecks: true,
    }),
  };

  const server = await createServer({settings, adapters, log});
  closeOnSignal(async () => {
    log.info('Finishing the work under way');
    await server.close();
    await adapters.pushSender.close();
  });
  log.info(`Listening at ${server.url}`);
});
