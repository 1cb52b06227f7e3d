import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Point} from '../../../contract/geo';
import {APPROXIMATE_RADIUS_M} from '../../../contract/privacyGrid';
import {useServices} from '../../services/useServices';
import {useAppearance} from '../../styles';
import {Icon} from '../../ui';
import {CentrePin, type PinTone} from './CentrePin';
import {HomeArea} from './MapDisc';
import {regionAround} from './regions';

const REACH_M = {exact: 70, approximate: APPROXIMATE_RADIUS_M * 1.25};

interface Props {
  point: Point;
  /** Draws the disc around a public point, in place of a pin. */
  approximate?: boolean;
  tone?: PinTone;
  style: StyleProp<ViewStyle>;
}

export function MiniMap({point, approximate, tone = 'action', style}: Props) {
  const {maps} = useServices();
  const {lat, lng} = point;
  const reachM = approximate ? REACH_M.approximate : REACH_M.exact;

  return (
    <View style={[styles.frame, style]}>
      <maps.View
        key={[lat, lng, reachM].join()}
        initialRegion={regionAround(point, reachM)}
        interactive={false}
        appearance={useAppearance()}
        accessibilityLabel={approximate ? 'Map of the area' : 'Map of the spot'}
        style={StyleSheet.absoluteFill}>
        {approximate && <HomeArea lat={lat} lng={lng} />}
      </maps.View>
      {approximate ? (
        <Icon name="home" size={18} color="blue" />
      ) : (
        <CentrePin tone={tone} width={26} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
