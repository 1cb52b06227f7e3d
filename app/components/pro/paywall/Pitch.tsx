import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../../../styles';
import {Icon, Inline, Text} from '../../../ui';
import {BENEFITS} from '../benefits';

export function Pitch() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.promise}>
        <Text
          role="heading"
          variant="display"

          centred>
          Kerbfind{' '}
          <Text variant="display" color="action">
            Pro
          </Text>
        </Text>
        <Text variant="row" color="muted" centred>
          Good finds go in minutes. Get there first.
        </Text>
      </View>
      {Object.values(BENEFITS).map(({icon, label, hint}) => (
        <Inline key={label} accessible gap={SPACE.md}>
          <View style={styles.tile}>
            <Icon name={icon} size={22} color="action" />
          </View>
          <View style={styles.words}>
            <Text variant="heading">{label}</Text>
            <Text variant="detail" color="muted">
              {hint}
            </Text>
          </View>
        </Inline>
      ))}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  promise: {gap: 2, marginBottom: SPACE.xs},
  tile: {
    padding: 9,
    borderRadius: RADIUS.field,
    backgroundColor: colors.actionTint,
  },
  words: {flex: 1},
}));
