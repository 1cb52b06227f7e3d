import {useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {LOGO_COLORS} from '../styles/artwork';

export function Logo({width}: {width: number}) {
  const {top, bottom, flaps, inside, box, handle} = LOGO_COLORS;
  const gradient = useId();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 78) / 64}
      viewBox="0 0 64 78">
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="0.6" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Path
        d="M32 0C14.3 0 0 14 0 31.5 0 50 18 66 29 76.5a4.4 4.4 0 0 0 6 0C46 66 64 50 64 31.5 64 14 49.7 0 32 0Z"
        fill={`url(#${gradient})`}
      />
      <Path
        d="M19 30 10.5 23.5 15 19.5 24 27ZM45 30 53.5 23.5 49 19.5 40 27Z"
        fill={flaps}
        stroke={flaps}
        strokeLinejoin="round"
        strokeWidth={1.6}
      />
      <Path d="M19 30 24 27H40L45 30Z" fill={inside} />
      <Path
        d="M18 30.5H46V46a3.5 3.5 0 0 1-3.5 3.5h-21A3.5 3.5 0 0 1 18 46Z"
        fill={box}
      />
      <Rect x={27} y={35} width={10} height={3.4} rx={1.7} fill={handle} />
      <Path
        d="M32 9.5Q33 15.5 38.5 16.5 33 17.5 32 23.5 31 17.5 25.5 16.5 31 15.5 32 9.5Z"
        fill={box}
      />
    </Svg>
  );
}
