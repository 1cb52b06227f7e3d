import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {SPACE, useColors} from '../styles';

/** Keeps the time and battery readable over any photo. */
export function StatusBarHaze() {
  const gradient = useId();
  const {surface} = useColors();
  const height = useSafeAreaInsets().top + SPACE.xl;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.haze]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={surface} stopOpacity={0.8} />
            <Stop offset="0.5" stopColor={surface} stopOpacity={0.45} />
            <Stop offset="1" stopColor={surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  haze: {pointerEvents: 'none'},
});
