import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {Button, Icon, Text} from '../../ui';
import {WHY_NO_FIX} from './deviceLocation';
import {SuburbSheet} from './SuburbSheet';
import {useLocationRemedy} from './useLocationRemedy';
import {useOrigin, useSearchedPlace} from './useOrigin';

/** Says why the phone's location isn't in use, and what stands in for it. */
export function LocationBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const {source, status} = useOrigin();
  const [searched] = useSearchedPlace();
  const remedy = useLocationRemedy();
  const [searching, setSearching] = useState(false);
  if (!source || status === 'found' || status === 'locating') {
    return null;
  }
  const around = {
    search: searched?.address,
    device: 'where you last were',
    home: 'your home',
  }[source];

  return (
    <View style={[styles.banner, style]}>
      <Icon name="navigate-circle-outline" size={18} color="blue" />
      <View style={styles.words}>
        <Text role="status" variant="detail" color="blue" numberOfLines={3}>
          {`${WHY_NO_FIX[status]} Showing what’s near ${around}.`}
        </Text>
        <View style={styles.actions}>
          <Button {...remedy} kind="plain" tone="blue" small />
          <Button
            label="Search for a suburb"
            kind="plain"
            tone="blue"
            small
            onPress={() => setSearching(true)}
          />
        </View>
      </View>
      <SuburbSheet visible={searching} onClose={() => setSearching(false)} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.blueTint,
    boxShadow: SHADOW.card,
  },
  words: {flex: 1, marginLeft: SPACE.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    marginTop: -SPACE.xs,
  },
}));
