// First, because it must run before react-native-web does.
import {followAppearance} from './appearance';

import {createPortal} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {createApp} from '../../../app/createApp';
import {keepInSync} from '../../standIns/sync';
import {Banner} from './Banner';
import {createPhone} from './createPhone';
import {returnFromSettingsOnChange} from './foreground';
import {cutRequestsInAirplaneMode} from './network';
import {SystemBars} from './SystemBars';

const phone = await createPhone(
  new URLSearchParams(location.search).get('id') ?? 'first',
);
const {services, sheets, store} = phone;

followAppearance(store);
cutRequestsInAirplaneMode(store);
returnFromSettingsOnChange(store);
await keepInSync(services.clock, services.push);

const {launch} = store.getState();
store.setState({launch: null});
if (launch && 'url' in launch) {
  services.links.receive(launch.url);
} else if (launch) {
  services.push.open(launch.target);
}

const App = createApp(services);
createRoot(document.getElementById('root')!).render(
  <>
    <App />
    {createPortal(
      <div className="system">
        <sheets.Host />
        <SystemBars phone={phone} />
        <Banner phone={phone} />
      </div>,
      document.body,
    )}
  </>,
);
window.phone = phone;
