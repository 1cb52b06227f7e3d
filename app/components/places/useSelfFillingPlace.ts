import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {Place} from '../../../contract/places';
import {doubtAbout, useFixQuery} from './deviceLocation';
import {usePlaceNames} from './queries';

export interface PlaceInput {
  value: Place | null;
  addressRequired?: boolean;
  onChange(place: Place): void;
}

/**
 * Fills an empty place from a fresh fix that can be trusted. It doesn't wait for
 * the address, so that a weak signal holds nothing up.
 */
export function useSelfFillingPlace(input: PlaceInput) {
  const {value, addressRequired, onChange} = input;
  const query = useQuery({...useFixQuery(), staleTime: 0, enabled: !value});
  const located = query.isFetching ? undefined : query.data;
  const fix = located?.status === 'found' ? located.fix : null;
  const names = usePlaceNames(value);
  const found = names.data?.address;
  const fill = useEffectEvent(onChange);

  useEffect(() => {
    if (!value && fix && !doubtAbout(fix)) {
      fill({lat: fix.lat, lng: fix.lng, address: ''});
    } else if (addressRequired && value && !value.address && found) {
      fill({...value, address: found});
    }
  }, [value, fix, addressRequired, found]);

  return {located, fix, names};
}
