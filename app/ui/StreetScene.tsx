import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useAppearance, useColors} from '../styles';
import {STREET_COLORS} from '../styles/artwork';

export const SCENE = {width: 390, height: 440} as const;

const CORNERS = range(-130, 520, 130).flatMap(x =>
  range(-64, 520, 80).map(y => ({x, y})),
);
const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

const BLOCKS = CORNERS.map(({x, y}) => box(x + 5, y + 5, 120, 70)).join('');
const HOUSES = CORNERS.flatMap(({x, y}, block) =>
  range(10).map(lot =>
    box(
      x + 13 + (lot % 5) * 22,
      y + (lot < 5 ? 13 : 46),
      15,
      15 + ((block + lot * 5) % 8),
    ),
  ),
).join('');
const TREES = [
  [104, 116],
  [112, 168],
  [96, 226],
  [20, 112],
  [60, 236],
];

/** A drawn neighbourhood that fades into the screen beneath it. */
export function StreetScene() {
  const {surface, coral} = useColors();
  const {block, house, park, tree, road} = STREET_COLORS[useAppearance()];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="99%"
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <G transform="rotate(-11 195 220)">
          <Path d={BLOCKS} fill={block} />
          <Path d={HOUSES} fill={house} />
          <Path
            d={box(-125, 101, 250, 150) + box(265, 341, 250, 150)}
            fill={park}
          />
          <Ellipse
            cx={48}
            cy={168}
            rx={48}
            ry={36}
            stroke={surface}
            strokeWidth={2}
            fill="none"
          />
          {TREES.map(([cx, cy]) => (
            <Circle key={cx} cx={cx} cy={cy} r={6} fill={tree} />
          ))}
          <Path d="M260-80V520M-80 256H480" stroke={road} strokeWidth={16} />
        </G>
        {[92, 148].map(r => (
          <Circle
            key={r}
            cx={195}
            cy={224}
            r={r}
            fill={coral}
            fillOpacity={0.09}
            stroke={coral}
            strokeOpacity={0.35}
          />
        ))}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={surface} stopOpacity={0.6} />
            <Stop offset="0.2" stopColor={surface} stopOpacity={0} />
            <Stop offset="0.7" stopColor={surface} stopOpacity={0} />
            <Stop offset="0.98" stopColor={surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}
