import {capitalize} from 'es-toolkit';
import {useStore} from 'zustand';
import type {Fix} from '../../../app/services/ports/locator';
import {LOCATIONS} from '../../town/plan';
import {setPermission} from '../phone/permissions';
import {GOOD_FIX, PERMISSION_NAMES} from '../phone/state';
import {Action, Card, Segments, Select, Switch} from './controls';
import type {DeskPhone} from './phones';

const FIXES: [string, Fix | null][] = [
  ['Ashvane St', {...LOCATIONS.ashvaneStreet, ...GOOD_FIX}],
  ['Fernlock Ave', {...LOCATIONS.fernlockAvenue, ...GOOD_FIX}],
  ['Across town', {...LOCATIONS.acrossTown, ...GOOD_FIX}],
  ['Out of town', {...LOCATIONS.outOfTown, ...GOOD_FIX}],
  ['Weak signal', {...LOCATIONS.ashvaneStreet, ...GOOD_FIX, accuracyM: 900}],
  ['No signal', null],
];

export function PhoneControls({phone}: {phone: DeskPhone}) {
  const {store, restart} = phone;
  const state = useStore(store);

  function carryTo(fix: Fix | null) {
    // Set inside the frame, so that it is there before the app looks.
    const running = phone.running();
    running?.store.setState({fix});
    running?.leaveAndReturn();
  }

  return (
    <>
      <Card title="This phone">
        <Select
          label="Where it is"
          options={FIXES}
          value={state.fix}
          onChange={carryTo}
        />
        <Switch
          label="Airplane mode"
          value={state.airplaneMode}
          onChange={airplaneMode => store.setState({airplaneMode})}
        />
        <div className="row">
          Look
          <Segments
            label="Look"
            options={[
              ['Auto', 'auto'],
              ['Light', 'light'],
              ['Dark', 'dark'],
            ]}
            value={state.appearance}
            onChange={appearance => store.setState({appearance})}
          />
        </div>
        <div className="row actions">
          <Action label="Restart the app" run={restart} />
        </div>
      </Card>

      <Card title="Permissions">
        {PERMISSION_NAMES.map(name => (
          <Select
            key={name}
            label={capitalize(name)}
            options={[
              ['Allowed', 'granted'],
              ['Ask', 'unasked'],
              ['Denied', 'denied'],
            ]}
            value={state.permissions[name]}
            onChange={value => setPermission(store, name, value)}
          />
        ))}
      </Card>
    </>
  );
}
