import {capitalize} from 'es-toolkit';
import type {ItemFilters} from '../../../contract/nearby';
import type {Category} from '../../../contract/posts';
import {countOf, dotted} from '../../format/words';
import {CATEGORIES} from '../../ui';
import {CONDITION_LABELS} from '../items/labels';

export const RECENCY_LABELS = {
  1: 'Last hour',
  24: 'Last 24 h',
  168: 'Last 7 days',
};

export const radiusLabel = (km: number) => `${km} km`;

const labelOf = (category: Category) => CATEGORIES[category].label;

/** "All categories", "Books" or "3 categories". */
export function categoriesLabel([first, ...others]: Category[]): string {
  if (!first) {
    return 'All categories';
  }
  return others.length
    ? countOf(others.length + 1, 'category')
    : labelOf(first);
}

/** "Books and plants within 2 km". */
export function suggestName({categories, radius_km}: ItemFilters): string {
  const what =
    categories.length === 2
      ? capitalize(categories.map(labelOf).join(' and '))
      : categoriesLabel(categories);
  return `${what} within ${radiusLabel(radius_km)}`;
}

/** "Books, Plants · Within 2 km · As new · Last hour". */
export function describeFilters(filters: ItemFilters): string {
  const {categories, radius_km, conditions, recency_hours} = filters;
  return dotted(
    categories.map(labelOf).join(', ') || categoriesLabel([]),
    `Within ${radiusLabel(radius_km)}`,
    conditions.map(condition => CONDITION_LABELS[condition]).join(', '),
    recency_hours && RECENCY_LABELS[recency_hours],
  );
}
