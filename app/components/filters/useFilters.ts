import {useMemo} from 'react';
import {itemFiltersSchema, type ItemFilters} from '../../../contract/nearby';
import {withinFreeLimits} from '../../../contract/tiers';
import {useIsPro} from '../../auth/me';
import {useAppDispatch, useAppSelector} from '../../store';
import {filtersChosen} from '../../store/filters';

/** The filters in force: what was chosen, less whatever needs a Pro that has lapsed. */
export function useFilters(): ItemFilters {
  const chosen = useAppSelector(state => state.filters);
  const isPro = useIsPro();
  return useMemo(
    () => (isPro ? chosen : withinFreeLimits(chosen)),
    [chosen, isPro],
  );
}

/** Takes a saved filter as it is: parsing drops its id and name. */
export function useSetFilters(): (changes: Partial<ItemFilters>) => void {
  const dispatch = useAppDispatch();
  const filters = useFilters();
  return changes =>
    dispatch(filtersChosen(itemFiltersSchema.parse({...filters, ...changes})));
}
