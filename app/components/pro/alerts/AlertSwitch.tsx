import {LIMITS} from '../../../../contract/limits';
import {
  useAskForPush,
  usePushPermission,
} from '../../../notifications/registration';
import {useServices} from '../../../services/useServices';
import {Notice, ToggleRow} from '../../../ui';

interface Props {
  value: boolean;
  onChange(enabled: boolean): void;
}

/** Alerts reach this phone only with its permission, and this says so. */
export function AlertSwitch({value, onChange}: Props) {
  const {links} = useServices();
  const permission = usePushPermission();
  const askForPush = useAskForPush();
  const refused = permission === 'denied';
  return (
    <>
      {refused && (
        <Notice
          icon="notifications-off-outline"
          message="Alerts are off, because notifications are turned off for Kerbfind."
          action={{label: 'Settings', onPress: () => links.openSettings()}}
        />
      )}
      {value && permission === 'unasked' && (
        <Notice
          icon="notifications-outline"
          message="Allow notifications to get your alerts on this phone."
          action={{label: 'Allow', onPress: askForPush}}
        />
      )}
      <ToggleRow
        label="Alert me to new finds"
        hint={`As they’re posted, up to ${LIMITS.alertsPerHour} an hour`}
        icon="notifications-outline"
        value={value && !refused}
        disabled={refused}
        onChange={onChange}
      />
    </>
  );
}
