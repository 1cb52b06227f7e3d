import {useEffect, useLayoutEffect} from 'react';
import {itemFiltersSchema} from '../../../contract/nearby';
import {useUserStore} from '../../services/storage/hooks';
import {useAppDispatch, useAppSelector} from '../../store';
import {DEFAULT_FILTERS, filtersChosen} from '../../store/filters';

const KEY = 'filters';

/** Starts the app with the filters last chosen, which are those of the pins that it kept. */
export function useRememberFilters(): void {
  const dispatch = useAppDispatch();
  const userStore = useUserStore();
  const filters = useAppSelector(state => state.filters);

  useLayoutEffect(() => {
    const remembered = userStore.read(KEY, itemFiltersSchema);
    if (remembered) {
      dispatch(filtersChosen(remembered));
    }
  }, [dispatch, userStore]);

  useEffect(() => {
    // The initial state is nobody's choice. Reset stores a copy of it, which is.
    if (filters !== DEFAULT_FILTERS) {
      userStore.write(KEY, filters);
    }
  }, [filters, userStore]);
}
