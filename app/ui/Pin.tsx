import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {makeStyles, RADIUS, SHADOW, useColors} from '../styles';

const RING = 3;
const TAIL = {width: 22, height: 16, overlap: 4};
const HALO = 12;

interface PinShape {
  /** The width of the round picture inside. */
  size: number;
  /** A soft disc with no tail, for a place that is shown only roughly. */
  approximate: boolean;
}

/** The box and anchor that a map's marker needs for this pin. */
export function pinFrame({size, approximate}: PinShape) {
  const head = size + 2 * RING;
  return approximate
    ? ({
        width: head + 2 * HALO,
        height: head + 2 * HALO,
        anchor: 'centre',
      } as const)
    : ({
        width: head,
        height: head + TAIL.height - TAIL.overlap,
        anchor: 'bottom',
      } as const);
}

interface Props extends PinShape {
  selected?: boolean;
  /** A round `Thumbnail` or `Picture` of `size`. */
  children: ReactNode;
}

export function Pin({selected, children, ...shape}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const {width, height} = pinFrame(shape);
  return (
    <View
      style={[styles.frame, shape.approximate && styles.halo, {width, height}]}>
      {!shape.approximate && (
        <Svg width={TAIL.width} height={TAIL.height} style={styles.tail}>
          <Path
            d="M0 0H22L12.3 15.2a1.5 1.5 0 0 1-2.6 0Z"
            fill={colors.action}
          />
        </Svg>
      )}
      <View style={[styles.head, selected && styles.selected]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {alignItems: 'center'},
  halo: {
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.areaStroke,
    backgroundColor: colors.areaFill,
  },
  tail: {position: 'absolute', bottom: 0},
  head: {
    padding: RING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.knob,
    boxShadow: SHADOW.floating,
  },
  selected: {backgroundColor: colors.action},
}));
