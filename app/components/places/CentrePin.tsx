import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';
import {useColors} from '../../styles';

export type PinTone = 'action' | 'blue';

/** Lies over a map, with its tip on the map's centre. */
export function CentrePin({tone, width}: {tone: PinTone; width: number}) {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={width * 2.5} viewBox="-16 -40 32 80">
        <Ellipse rx={5} ry={2} fill={colors.scrim} />
        <Path
          d="M0 0C-5-7-14-15-14-24.5a14 14 0 0 1 28 0C14-15 5-7 0 0Z"
          fill={colors[tone]}
          stroke={colors.knob}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle cy={-24.5} r={5} fill={colors.onSolid} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
