import {xor} from 'es-toolkit';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {categorySchema, type Category} from '../../../contract/posts';
import {proChoiceIn} from '../../../contract/tiers';
import {useIsPro} from '../../auth/me';
import {CATEGORIES} from '../../ui';
import {Choice} from './ChoiceGroup';
import {radiusLabel} from './labels';

export const RADII_KM = [1, 2, 5, 10, 25];

interface Props<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function RadiusChoices({value, onChange}: Props<number>) {
  const isPro = useIsPro();
  return RADII_KM.map(km => (
    <Choice
      key={km}
      label={radiusLabel(km)}
      selected={km === value}
      locked={!isPro && proChoiceIn({radius_km: km}) !== null}
      onPress={() => onChange(km)}
    />
  ));
}

/** None chosen means all. Without Pro, a choice replaces the last. */
export function CategoryChoices({value, onChange}: Props<Category[]>) {
  const isPro = useIsPro();
  const role = isPro ? 'checkbox' : 'radio';
  // At larger type, each chip takes the width that its name needs.
  const width = useWindowDimensions().fontScale <= 1 && styles.third;
  return (
    <>
      <Choice
        label="All"
        icon={value.length ? 'grid-outline' : 'grid'}
        role={role}
        selected={value.length === 0}
        style={width}
        onPress={() => onChange([])}
      />
      {categorySchema.options.map(category => (
        <Choice
          key={category}
          {...CATEGORIES[category]}
          role={role}
          selected={value.includes(category)}
          style={width}
          onPress={() => onChange(isPro ? xor(value, [category]) : [category])}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({third: {flexBasis: '30%'}});
