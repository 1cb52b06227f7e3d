import {StyleSheet} from 'react-native';
import {SPACE} from '../../styles';
import {Chip, showMenu} from '../../ui';
import {useFilters, useSetFilters} from '../filters/useFilters';

const DISTANCES_KM = [5, 10, 25];

/** Ends a list: says how far it reaches, and offers to change that. */
export function DistanceChip() {
  const {radius_km: chosen} = useFilters();
  const setFilters = useSetFilters();

  function offerDistances() {
    showMenu({
      title: 'How far to look',
      message: 'The map, Events and Looking For share this distance.',
      actions: DISTANCES_KM.map(km => ({
        label: `${km} km`,
        icon: km === chosen ? 'radio-button-on' : 'radio-button-off',
        onPress: () => setFilters({radius_km: km}),
      })),
    });
  }

  return (
    <Chip
      label={`Within ${chosen} km`}
      trailingIcon="chevron-down"
      style={styles.chip}
      onPress={offerDistances}
    />
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'center', marginVertical: SPACE.md},
});
