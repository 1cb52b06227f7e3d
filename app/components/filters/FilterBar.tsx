import {useIsFocused} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../../styles';
import {CATEGORIES, Chip} from '../../ui';
import {FiltersSheet, type SheetTopic} from './FiltersSheet';
import {categoriesLabel, radiusLabel} from './labels';
import {useFilters} from './useFilters';

interface Props {
  floating: boolean;
  resultCount?: number;
}

/** The chips above the map or the list, and the sheet that they open. */
export function FilterBar({floating, resultCount}: Props) {
  const {categories, radius_km, conditions, recency_hours} = useFilters();
  const [topic, setTopic] = useState<SheetTopic>('Filters');
  const [open, setOpen] = useState(false);
  // The sheet steps aside for the paywall, and is back when the user is.
  const inFront = useIsFocused();

  const only = categories.length === 1 && categories[0];
  const finer = compact([conditions.length, recency_hours]).length;
  const resting = floating ? 'floating' : 'outline';
  const opens = (chosen: SheetTopic) => () => {
    setTopic(chosen);
    setOpen(true);
  };

  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}>
        <Chip
          label={categoriesLabel(categories)}
          icon={only ? CATEGORIES[only].icon : 'grid-outline'}
          trailingIcon="chevron-down"
          kind={categories.length ? 'solid' : resting}
          onPress={opens('Category')}
        />
        <Chip
          label={radiusLabel(radius_km)}
          trailingIcon="chevron-down"
          kind={resting}
          onPress={opens('Distance')}
        />
        <Chip
          label={finer ? `Filters · ${finer}` : 'Filters'}
          icon="options-outline"
          kind={finer ? 'solid' : resting}
          onPress={opens('Filters')}
        />
      </ScrollView>
      <FiltersSheet
        topic={topic}
        resultCount={resultCount}
        visible={open && inFront}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The padding gives the chips' shadows room, and the margin takes it back.
  bar: {flexGrow: 0, marginVertical: -SPACE.xs},
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
});
