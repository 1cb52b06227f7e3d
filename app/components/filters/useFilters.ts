import {useLayoutEffect, useMemo} from 'react';
import {itemFiltersSchema, type ItemFilters} from '../../../contract/nearby';
import {withinFreeLimits} from '../../../contract/tiers';
import {useIsPro} from '../../auth/me';
import {useUserStore} from '../../services/storage/hooks';
import {useAppDispatch, useAppSelector} from '../../store';
import {filtersChosen} from '../../store/filters';

const LAST_CHOSEN_KEY = 'filters';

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
  const userStore = useUserStore();
  return changes => {
    const chosen = itemFiltersSchema.parse({...filters, ...changes});
    dispatch(filtersChosen(chosen));
    userStore.write(LAST_CHOSEN_KEY, chosen);
  };
}

/** Starts the app with the filters last chosen, which are those of the pins that it kept. */
export function useRestoreFilters(): void {
  const dispatch = useAppDispatch();
  const userStore = useUserStore();
  useLayoutEffect(() => {
    const chosen = userStore.read(LAST_CHOSEN_KEY, itemFiltersSchema);
    if (chosen) {
      dispatch(filtersChosen(chosen));
    }
  }, [dispatch, userStore]);
}
