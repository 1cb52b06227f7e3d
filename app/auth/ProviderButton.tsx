import {ActivityIndicator, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {AuthProvider} from '../../contract/account';
import {RADIUS, SPACE, useAppearance, useColors} from '../styles';
import {APPLE_BUTTON_COLORS, GOOGLE_COLORS} from '../styles/artwork';
import {Icon, PINNED_GROWTH, Text, Touchable} from '../ui';

const GOOGLE_STROKES = [
  [GOOGLE_COLORS.red, 'M15.4 4.1A8 8 0 0 0 2.9 6.4'],
  [GOOGLE_COLORS.yellow, 'M2.9 6.4a8 8 0 0 0 0 7.2'],
  [GOOGLE_COLORS.green, 'M2.9 13.6A8 8 0 0 0 15.2 16.1'],
  [GOOGLE_COLORS.blue, 'M15.2 16.1A8 8 0 0 0 18 10.1H10'],
] as const;

function GoogleMark() {
  return (
    <Svg aria-hidden width={20} height={20}>
      {GOOGLE_STROKES.map(([stroke, d]) => (
        <Path
          key={stroke}
          d={d}
          stroke={stroke}
          strokeWidth={3.7}
          fill="none"
        />
      ))}
    </Svg>
  );
}

interface Props {
  provider: AuthProvider;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

export function ProviderButton({provider, busy, ...touch}: Props) {
  const colors = useColors();
  const appleColor = APPLE_BUTTON_COLORS[useAppearance()];
  const isApple = provider === 'apple';
  const ink = isApple ? 'onSolid' : 'text';
  const mark = isApple ? (
    <Icon name="logo-apple" color={ink} />
  ) : (
    <GoogleMark />
  );
  const surface = isApple
    ? {backgroundColor: appleColor, borderColor: appleColor}
    : {borderColor: colors.border};
  return (
    <Touchable {...touch} aria-busy={busy} style={[styles.button, surface]}>
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : mark}
      <Text variant="heading" color={ink} maxFontSizeMultiplier={PINNED_GROWTH}>
        {`Continue with ${isApple ? 'Apple' : 'Google'}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
