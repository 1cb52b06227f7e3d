import {View} from 'react-native';
import type {Impact} from '../../../contract/account';
import {countOf} from '../../format/words';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {
  CATEGORIES,
  Icon,
  Inline,
  Picture,
  RingedThumbnail,
  Text,
  useLargeText,
} from '../../ui';

function Rehomed({impact}: {impact: Impact}) {
  const styles = useStyles();
  return (
    <>
      <Text variant="title" color="green">
        {`${countOf(impact.rehomed_count, 'thing')} rehomed`}
      </Text>
      <Text color="green">
        About <Text color="green" strong>{`${impact.estimated_kg} kg`}</Text>{' '}
        kept out of landfill (estimate)
      </Text>
      <Inline gap={0} style={styles.things}>
        {impact.latest_rehomed.map(({id, category, thumb_url}) => (
          <RingedThumbnail
            key={id}
            url={thumb_url}
            icon={CATEGORIES[category].icon}
            size={28}

            style={styles.thing}
          />
        ))}
      </Inline>
    </>
  );
}

export function ImpactCard({impact}: {impact: Impact}) {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <Inline style={styles.card}>
      <View style={styles.words}>
        <Inline gap={6}>
          <Icon name="leaf" size={14} color="green" />
          <Text variant="detail" color="green" strong>
            Your impact
          </Text>
        </Inline>
        {impact.rehomed_count > 0 ? (
          <Rehomed impact={impact} />
        ) : (
          <>
            <Text variant="title" color="green">
              Start with one thing
            </Text>
            <Text color="green">
              Whatever you give away stays out of landfill, and is counted here.
            </Text>
          </>
        )}
      </View>
      {!large && <Picture name="globe" size={96} />}
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.greenTint,
  },
  words: {flex: 1, gap: 3},
  things: {marginTop: SPACE.xs},
  thing: {marginRight: -5},
}));
