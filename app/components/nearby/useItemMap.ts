import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {Bounds} from '../../../contract/bounds';
import {MapGrid} from '../../../contract/mapGrid';
import {countItems, type Cluster, type Pin} from '../../../contract/markers';
import type {ItemMap, ItemSearch} from '../../../contract/nearby';
import {CATEGORIES} from '../../ui';
import type {Crowd, MapPin} from '../map/spots';
import {narrow, type Narrowing} from './narrowing';
import {patchMap} from './patchMap';
import {itemMapQuery} from './queries';
import {useLastAnswer} from './useLastAnswer';
import {useLiveAnswer} from './useLiveAnswer';
import {useUnexpired} from './useUnexpired';

const NO_PINS: Pin[] = [];

type KeptMap = ItemMap & {bounds?: Bounds};

/** Nothing is known of what a cluster holds. */
function narrowMap(map: KeptMap, narrowing: Narrowing): KeptMap {
  return {...map, pins: narrow(map.pins, narrowing), clusters: []};
}

function toMapPin(pin: Pin): MapPin {
  const {id, lat, lng, title, thumb_url} = pin;
  const {icon} = CATEGORIES[pin.category];
  const approximate = pin.location_type === 'home';
  return {id, lat, lng, title, thumb_url, icon, approximate};
}

function toCrowd({cell, ...cluster}: Cluster, level: number): Crowd {
  const bounds = new MapGrid(level).boundsOf(cell);
  return {...cluster, id: `${level}/${cell}`, bounds};
}

/** The live markers of a search, or the last ones shown under `name` until those have loaded. */
export function useItemMap(name: string, search: ItemSearch, enabled = true) {
  const {bounds} = search;
  const options = itemMapQuery(search);
  const query = useQuery({...options, enabled});
  const {data} = query;
  useLiveAnswer(options.queryKey, {
    revisionOf: map => map.revision,
    patch: (map, frames) => patchMap(map, frames, bounds),
  });

  const [last, keep] = useLastAnswer(name, search, narrowMap);
  const answer = useMemo(() => data && {...data, bounds}, [data, bounds]);
  useEffect(() => keep(answer), [keep, answer]);

  const shown = answer ?? last;
  const pins = useUnexpired(shown?.pins ?? NO_PINS);
  const markers = useMemo(
    () =>
      shown && {
        bounds: shown.bounds,
        total: countItems({pins, clusters: shown.clusters}),
        isClustered: shown.clusters.length > 0,
        points: [
          ...shown.clusters.map(cluster => toCrowd(cluster, shown.level)),
          ...pins.map(toMapPin),
        ],
      },
    [shown, pins],
  );
  return {query, markers};
}

export type LiveItemMap = ReturnType<typeof useItemMap>;
