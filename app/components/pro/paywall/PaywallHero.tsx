import {useWindowDimensions, View} from 'react-native';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../../styles';
import {Inline, Logo, Picture, Pin, StreetScene, Text} from '../../../ui';

const PINS = [
  {name: 'plant', share: 0.62},
  {name: 'chair', share: 1},
  {name: 'books', share: 0.62},
] as const;

/** A drawing of an alert arriving. It shrinks on a small phone, to keep the prices in view. */
export function PaywallHero() {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const roomy = height > 750;
  return (
    <View aria-hidden style={styles.hero}>
      <StreetScene />
      {roomy && (
        <Inline gap={36}>
          {PINS.map(({name, share}) => (
            <Pin
              key={name}
              size={72 * share}
              approximate={false}
              selected={share === 1}>
              <Picture name={name} size={72 * share} />
            </Pin>
          ))}
        </Inline>
      )}
      <Inline gap={SPACE.md} style={styles.alert}>
        <Logo width={26} />
        <View style={styles.words}>
          <Text variant="label" allowFontScaling={false}>
            Free nearby: Timber chair
          </Text>
          <Text variant="detail" color="muted" allowFontScaling={false}>
            On the kerb, two streets away
          </Text>
        </View>
        <Text variant="detail" color="muted" allowFontScaling={false}>
          now
        </Text>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingTop: 76,
    paddingBottom: SPACE.lg,
    overflow: 'hidden',
  },
  alert: {
    width: 310,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  words: {flex: 1},
}));
