import {registerRootComponent} from 'expo';
import {nanoid} from 'nanoid/non-secure';
import {createApp} from '../../app/createApp';
import {createDeviceServices} from '../../app/services/device';
import {clock as deviceClock} from '../../app/services/device/clock';
import {notifications} from '../../app/services/device/notifications';
import {buildSettings} from '../../modules/kerbfind-native';
import {createStandInBilling} from '../standIns/billing';
import {createServerClock} from '../standIns/clock';
import {createStandInIdentity} from '../standIns/identity';
import {createStandInPush} from '../standIns/push';
import {createSheets} from '../standIns/sheets';
import {keepInSync} from '../standIns/sync';

// The simulator shares the Mac's loopback, on which `npm run dev` listens.
const serverUrl = 'http://localhost:3000';

const device = createDeviceServices({
  serverUrl,
  yandexKey: buildSettings.read().KERBFIND_YANDEX_KEY,
});
const sheets = createSheets();
const clock = createServerClock({serverUrl, timeZone: deviceClock.timeZone});
const push = createStandInPush({
  ...notifications,
  serverUrl,
  token: `simulator-${nanoid()}`,
});
notifications.handleTaps(push.open);
void keepInSync(clock, push);

const App = createApp({
  ...device,
  billing: createStandInBilling({...device, sheets}),
  clock,
  identity: createStandInIdentity({serverUrl, sheets}),
  push,
});

registerRootComponent(() => (
  <>
    <App />
    <sheets.Host />
  </>
));
