import axios from 'axios';
import {secondsInMonth} from 'date-fns/constants';
import {useStore} from 'zustand';
import {Action, Card, Switch} from './controls';
import type {DeskPhone} from './phones';

export function StoreControls({phone}: {phone: DeskPhone}) {
  const state = useStore(phone.store);
  const signedOut = !state.sessionToken;
  const setPro = (seconds: number) =>
    axios.post('/dev/pro', {expires_in_seconds: seconds}, phone.asItsUser());

  return (
    <Card title="App Store">
      <Switch
        label="Reachable"
        value={state.storeReachable}
        onChange={storeReachable => phone.store.setState({storeReachable})}
      />
      <div className="row actions">
        <Action
          label="Give Pro"
          disabled={signedOut}
          run={() => setPro(secondsInMonth)}
        />
        <Action label="End Pro" disabled={signedOut} run={() => setPro(0)} />
        <Action
          label="Approve Ask to Buy"
          disabled={signedOut}
          run={() => phone.running()?.services.billing.approvePending()}
        />
      </div>
    </Card>
  );
}
