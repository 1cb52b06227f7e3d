import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import type {ComponentProps} from 'react';
import {RADIUS_KM} from '../../../contract/limits';
import {DEFAULT_FILTERS} from '../../store/filters';
import type {EmptyState} from '../../ui';
import {useFilters, useSetFilters} from '../filters/useFilters';

/** What to say when a search finds nothing, and the next step to offer. */
export function useNothingFound(q: string): ComponentProps<typeof EmptyState> {
  const navigation = useNavigation();
  const filters = useFilters();
  const setFilters = useSetFilters();
  const {radius_km} = filters;
  const unfiltered = {...DEFAULT_FILTERS, radius_km};

  if (!isEqual(filters, unfiltered)) {
    return {
      icon: 'options-outline',
      title: 'Nothing matches yet',
      message: `No free things within ${radius_km} km fit your filters just now.`,
      action: {label: 'Clear filters', onPress: () => setFilters(unfiltered)},
    };
  }
  if (q) {
    return {
      icon: 'search-outline',
      title: 'Nothing matches yet',
      message: `Nobody within ${radius_km} km is offering that, but a neighbour may have one to spare.`,
      action: {
        label: 'Ask your neighbours',
        onPress: () => navigation.navigate('PostRequest'),
      },
    };
  }
  return {
    icon: 'leaf-outline',
    title: 'Nothing nearby yet',
    message:
      'New things show here the moment they’re posted. Tap + to keep something of yours out of landfill.',
    action:
      radius_km < RADIUS_KM.max
        ? {
            label: `Look within ${RADIUS_KM.max} km`,
            onPress: () => setFilters({radius_km: RADIUS_KM.max}),
          }
        : undefined,
  };
}
