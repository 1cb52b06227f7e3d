import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import type {Point} from '../../../contract/geo';
import type {ItemSort} from '../../../contract/nearby';
import {useLiveSubscription} from '../../services/live/hooks';
import {Screen, type MapOrList} from '../../ui';
import {useFilters} from '../filters/useFilters';
import {useSearchArea, type SearchArea} from '../map/useSearchArea';
import {NoOrigin} from '../places/NoOrigin';
import {NearbyHeader} from './NearbyHeader';
import {NearbyList} from './NearbyList';
import {NearbyMap} from './NearbyMap';
import {PostButton} from './PostButton';
import {useKeptItemList} from './useItemList';
import {useItemMap} from './useItemMap';
import {useResultCount} from './useResultCount';

const TYPING_PAUSE_MS = 250;

function Results({area, centre}: {area: SearchArea; centre: Point}) {
  const [view, setView] = useState<MapOrList>('map');
  const [sort, setSort] = useState<ItemSort>('nearest');
  const [keywords, setKeywords] = useState('');
  const [q] = useDebounce(keywords.trim(), TYPING_PAUSE_MS);
  const search = {lat: centre.lat, lng: centre.lng, ...useFilters(), q};
  const from = area.measureFrom ?? centre;

  const {radius_km: radius, ...terms} = search;
  useLiveSubscription({type: 'subscribe', radius, ...terms});
  // Both views stay loaded: the list takes its count from the map, and a pin its card from the list.
  const whole = useItemMap('whole circle', search);
  const list = useKeptItemList(search, {sort, from});
  const resultCount = useResultCount(search);

  return (
    <>
      <NearbyHeader
        view={view}
        floating={view === 'map' && area.canLocate}
        keywords={keywords}
        resultCount={resultCount}
        onViewChange={setView}
        onKeywordsChange={setKeywords}
      />
      {view === 'map' ? (
        <NearbyMap
          area={area}
          search={search}
          from={from}
          whole={whole}
          listed={list.items}
        />
      ) : (
        <NearbyList
          list={list}
          search={search}
          from={from}
          total={whole.markers?.total}
          sort={sort}
          onSortChange={setSort}
        />
      )}
    </>
  );
}

export function NearbyScreen() {
  const area = useSearchArea();
  return (
    <Screen>
      {area.centre ? (
        <Results area={area} centre={area.centre} />
      ) : (
        <>
          <NoOrigin />
          <PostButton inCorner />
        </>
      )}
    </Screen>
  );
}
