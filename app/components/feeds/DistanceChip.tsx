import {StyleSheet} from 'react-native';
import {proChoiceIn} from '../../../contract/tiers';
import {useIsPro} from '../../auth/me';
import {SPACE} from '../../styles';
import {Chip, showMenu} from '../../ui';
import {RADII_KM} from '../filters/choices';
import {radiusLabel} from '../filters/labels';
import {useFilters, useSetFilters} from '../filters/useFilters';

/** Ends a list: says how far it reaches, and offers to change that. */
export function DistanceChip() {
  const {radius_km: chosen} = useFilters();
  const setFilters = useSetFilters();
  const isPro = useIsPro();
  const offered = RADII_KM.filter(km => isPro || !proChoiceIn({radius_km: km}));

  function offerDistances() {
    showMenu({
      title: 'How far to look',
      message: 'The map, Events and Looking For share this distance.',
      actions: offered.map(km => ({
        label: radiusLabel(km),
        icon: km === chosen ? 'radio-button-on' : 'radio-button-off',
        onPress: () => setFilters({radius_km: km}),
      })),
    });
  }

  return (
    <Chip
      label={`Within ${radiusLabel(chosen)}`}
      trailingIcon="chevron-down"
      style={styles.chip}
      onPress={offerDistances}
    />
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'center', marginVertical: SPACE.md},
});
