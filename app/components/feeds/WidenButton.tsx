import {StyleSheet} from 'react-native';
import {RADIUS_KM} from '../../../contract/limits';
import {SPACE} from '../../styles';
import {Button} from '../../ui';
import {useFilters, useSetFilters} from '../filters/useFilters';

/** The other way out of an empty list. */
export function WidenButton() {
  const setFilters = useSetFilters();
  return useFilters().radius_km < RADIUS_KM.max ? (
    <Button
      label={`Look within ${RADIUS_KM.max} km`}
      icon="expand-outline"
      kind="plain"
      small
      style={styles.button}
      onPress={() => setFilters({radius_km: RADIUS_KM.max})}
    />
  ) : null;
}

const styles = StyleSheet.create({button: {marginBottom: SPACE.lg}});
