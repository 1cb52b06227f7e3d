import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {Page} from '../../../contract/fields';
import type {Point} from '../../../contract/geo';
import type {PlaceNames, Suggestion} from '../../../contract/places';
import {api} from '../../services/api/client';

const TYPING_PAUSE_MS = 150;

export function useSuggestions(text: string, near: Point | null) {
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const query = {q, lat: near?.lat, lng: near?.lng};
  return useQuery({
    queryKey: ['places', 'search', query],
    queryFn: ({signal}) =>
      api.get<Page<'places', Suggestion>>('/places', query, signal),
    placeholderData: keepPreviousData,
  });
}

export function usePlaceNames(point: Point | null) {
  const query = point && {lat: point.lat, lng: point.lng};
  return useQuery({
    queryKey: ['places', 'at', query],
    queryFn: query
      ? ({signal}) => api.get<PlaceNames>('/places/at', query, signal)
      : skipToken,
    staleTime: Infinity,
  });
}
