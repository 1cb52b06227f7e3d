import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {createServerClock} from '../../standIns/clock';
import {keepInSync} from '../../standIns/sync';
import {TOWN_TIME_ZONE} from '../../town/plan';
import {Desk} from './Desk';
import {frameOnlyInWideWindows} from './phones';

const clock = createServerClock({
  serverUrl: location.origin,
  timeZone: () => TOWN_TIME_ZONE,
});

frameOnlyInWideWindows();
await keepInSync(clock);

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <Desk clock={clock} />
  </QueryClientProvider>,
);
