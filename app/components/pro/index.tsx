import type {AppFeature} from '../../navigation/feature';
import {RISES, Stack} from '../../navigation/stack';
import {useAlertsFollowPhone} from './alerts/alertRule';
import {AlertSettingsScreen} from './alerts/AlertSettingsScreen';
import {PaywallScreen} from './paywall/PaywallScreen';
import {ProStatusScreen} from './ProStatusScreen';
import {useLapseWatch} from './useLapseWatch';
import {usePurchaseSync} from './usePurchaseSync';

function Effects() {
  usePurchaseSync();
  useLapseWatch();
  useAlertsFollowPhone();
  return null;
}

export const pro: AppFeature = {
  Effects,
  screens: (
    <Stack.Group>
      <Stack.Screen name="Paywall" component={PaywallScreen} options={RISES} />
      <Stack.Screen name="ProStatus" component={ProStatusScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
    </Stack.Group>
  ),
};
