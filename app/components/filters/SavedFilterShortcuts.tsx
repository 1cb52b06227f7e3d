import {useQuery} from '@tanstack/react-query';
import {ScrollView} from 'react-native';
import {useIsPro} from '../../auth/me';
import {useOpenPaywall} from '../../navigation/shortcuts';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {ListRow, Notice, ProBadge} from '../../ui';
import {Choice} from './ChoiceGroup';
import {sameFilters, savedFiltersQuery} from './savedFilters';
import {useFilters, useSetFilters} from './useFilters';

export function SavedFilterChips() {
  const styles = useStyles();
  const locked = !useIsPro();
  const filters = useFilters();
  const setFilters = useSetFilters();
  const {data: saved} = useQuery(savedFiltersQuery);
  if (!saved?.length) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Saved filters"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {saved.map(filter => (
        <Choice
          key={filter.id}
          label={filter.name}
          icon="heart"
          snug={false}
          selected={sameFilters(filter, filters)}
          locked={locked}
          style={styles.chip}
          onPress={() => setFilters(filter)}
        />
      ))}
    </ScrollView>
  );
}

export function SaveFilterRow({onPress}: {onPress(): void}) {
  const styles = useStyles();
  const isPro = useIsPro();
  const filters = useFilters();
  const openPaywall = useOpenPaywall();
  const twin = useQuery(savedFiltersQuery).data?.find(saved =>
    sameFilters(saved, filters),
  );
  return isPro && twin ? (
    <Notice
      icon="heart"
      tone="action"
      message={`Saved as “${twin.name}”`}
      style={styles.saved}
    />
  ) : (
    <ListRow
      label="Save filter"
      icon="heart-outline"
      trailing={!isPro && <ProBadge />}
      style={styles.row}
      onPress={isPro ? onPress : openPaywall}
    />
  );
}

const useStyles = makeStyles(colors => ({
  strip: {marginHorizontal: -SPACE.lg},
  chips: {gap: 6, paddingHorizontal: SPACE.lg},
  chip: {maxWidth: 240},
  row: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralTint,
  },
  saved: {minHeight: 48},
}));
