import axios from 'axios';
import type {Clock} from '../../../app/services/ports/clock';
import {useClockTime} from '../useClockTime';
import {Action, Card, Segments, Switch} from './controls';
import {useLayout} from './layout';
import {signInSecondPhone} from './phones';

const JUMPS_IN_HOURS = {'+1 hour': 1, '+1 day': 24, '+3 days': 72};

function showTwoPhones(twoPhones: boolean) {
  const ready = twoPhones ? signInSecondPhone() : Promise.resolve();
  return ready.finally(() => useLayout.setState({twoPhones}));
}

export function TownControls({clock}: {clock: Clock}) {
  const layout = useLayout();
  const time = useClockTime(clock, 'h:mm aaa');
  const day = useClockTime(clock, 'EEEE d MMMM');

  return (
    <>
      <Card title="Phones">
        <Switch
          label="Second phone"
          value={layout.twoPhones}
          onChange={showTwoPhones}
        />
        <div className="row">
          Size
          <Segments
            label="Size"
            options={[
              ['Regular', 'regular'],
              ['Small', 'small'],
            ]}
            value={layout.size}
            onChange={size => useLayout.setState({size})}
          />
        </div>
      </Card>

      <Card title="Time in Wrenmoor">
        <div className="row actions">
          <p className="clock">
            <strong>{time}</strong> {day}
          </p>
          {Object.entries(JUMPS_IN_HOURS).map(([label, hours]) => (
            <Action
              key={label}
              label={label}
              run={() =>
                axios.post('/dev/clock', {advance_seconds: hours * 3600})
              }
            />
          ))}
        </div>
        <div className="row actions">
          <p>Time only goes forward, and kerb items end after three days.</p>
          <Action
            label="Restock the town"
            run={() => axios.post('/dev/demo')}
          />
        </div>
      </Card>
    </>
  );
}
