import {memo} from 'react';
import {View} from 'react-native';
import type {Point} from '../../../contract/geo';
import {useServices} from '../../services/useServices';
import {makeStyles, RADIUS} from '../../styles';
import {useWalkingPoint} from './useWalkingPoint';

const HALO = 36;

export const HereMarker = memo((origin: Point) => {
  const {lat, lng} = useWalkingPoint(origin);
  const {maps} = useServices();
  const styles = useStyles();
  return (
    <maps.Marker
      lat={lat}
      lng={lng}
      width={HALO}
      height={HALO}
      anchor="centre"
      accessibilityLabel="You are here">
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </maps.Marker>
  );
});

const useStyles = makeStyles(colors => ({
  halo: {
    width: HALO,
    height: HALO,
    padding: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.areaFill,
  },
  dot: {
    flex: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.knob,
    backgroundColor: colors.blue,
  },
}));
