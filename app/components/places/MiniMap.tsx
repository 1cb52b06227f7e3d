import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Point} from '../../../contract/geo';
import {APPROXIMATE_RADIUS_M} from '../../../contract/privacyGrid';
import {useServices} from '../../services/useServices';
import {useAppearance, useColors} from '../../styles';
import {Icon} from '../../ui';
import {regionAround} from '../map/regions';
import {CentrePin, type PinTone} from './CentrePin';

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
  const colors = useColors();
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
        {approximate && (
          <maps.Circle
            lat={lat}
            lng={lng}
            radiusM={APPROXIMATE_RADIUS_M}
            fillColor={colors.areaFill}
            strokeColor={colors.areaStroke}
          />
        )}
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
