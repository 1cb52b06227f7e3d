import {hashKey} from '@tanstack/react-query';
import {omit} from 'es-toolkit';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../../contract/geo';
import type {Item} from '../../../contract/items';
import type {ItemSearch} from '../../../contract/nearby';
import {MapNote} from '../map/MapNote';
import {MapStatus} from '../map/MapStatus';
import {PinMap, type PinMapHandle} from '../map/PinMap';
import type {Spot} from '../map/spots';
import type {SearchArea} from '../map/useSearchArea';
import {NewNearbyPill, type NewNearbyHandle} from './NewNearbyPill';
import {PostButton} from './PostButton';
import {SpotItems} from './SpotItems';
import type {LiveItemMap} from './useItemMap';
import {useMapPoints} from './useMapPoints';
import {useNothingFound} from './useNothingFound';

interface Props {
  area: SearchArea;
  search: ItemSearch;
  from: Point;
  whole: LiveItemMap;
  listed: readonly Item[];
}

export function NearbyMap({area, search, from, whole, listed}: Props) {
  const map = useRef<PinMapHandle>(null);
  const pill = useRef<NewNearbyHandle>(null);
  const markSeen = useCallback(
    (spot: Spot) => pill.current?.markSeen(spot.bounds),
    [],
  );
  const points = useMapPoints(search, whole, area.region);
  const nothingFound = useNothingFound(search.q);
  const isAnswered = Boolean(whole.query.data);

  const pinMap = (
    <PinMap
      ref={map}
      area={area}
      circle={search}
      points={points}
      subject={isAnswered ? hashKey([omit(search, ['lat', 'lng'])]) : null}
      noun="free thing"
      notices={
        <>
          <MapStatus query={whole.query} />
          <NewNearbyPill
            key={hashKey([search])}
            ref={pill}
            onShow={point => map.current?.show(point)}
          />
        </>
      }
      action={<PostButton />}
      note={isAnswered && points.length === 0 && <MapNote {...nothingFound} />}
      onSpotPress={markSeen}
      renderSpot={spot => (
        <SpotItems spot={spot} search={search} from={from} known={listed} />
      )}
    />
  );
  // With the location banner the header is too tall to float, so the map keeps below it.
  return area.canLocate ? pinMap : <View style={styles.fill}>{pinMap}</View>;
}

const styles = StyleSheet.create({fill: {flex: 1}});
