import {readConfig} from './app/config';
import {createApp} from './app/createApp';
import {createDeviceServices} from './app/services/device';
import {billing} from './app/services/device/billing';
import {clock} from './app/services/device/clock';
import {createIdentity} from './app/services/device/identity';
import {createPush} from './app/services/device/push';
import {buildSettings} from './modules/kerbfind-native';

const config = readConfig(buildSettings.read());

export const App = createApp({
  ...createDeviceServices(config),
  billing,
  clock,
  identity: createIdentity(config.googleClientId),
  push: createPush(),
});
