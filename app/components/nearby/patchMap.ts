import {contains, type Bounds} from '../../../contract/bounds';
import {MapGrid} from '../../../contract/mapGrid';
import {
  Clusterer,
  countItems,
  MOST_MARKERS,
  toPin,
  type Markers,
  type Pin,
  type Placement,
} from '../../../contract/markers';
import type {ItemFrame, ItemMap} from '../../../contract/nearby';

function remove({pins, clusters}: Markers, id: string, cell: number): Markers {
  if (pins.some(pin => pin.id === id)) {
    return {pins: pins.filter(pin => pin.id !== id), clusters};
  }
  const holder = clusters.find(cluster => cluster.cell === cell);
  return {
    pins,
    clusters: clusters
      .map(each => (each === holder ? {...each, count: each.count - 1} : each))
      .filter(each => each.count > 0),
  };
}

function regroup({pins, clusters}: Markers, level: number): Markers {
  const clusterer = new Clusterer<Pin>(level);
  clusters.forEach(each => clusterer.addMany(each, each.count, each.cell));
  pins.forEach(pin => clusterer.addOne(pin));
  return clusterer.markers();
}

function applyMove(markers: Markers, grid: MapGrid, frame: ItemFrame): Markers {
  const {item, from, to} = frame;
  const {pins, clusters} = from
    ? remove(markers, item.id, grid.cellAt(from))
    : markers;
  if (!to) {
    return {pins, clusters};
  }
  const cell = grid.cellAt(to);
  const wasAt = markers.pins.findIndex(pin => pin.id === item.id);
  const holder = clusters.find(cluster => cluster.cell === cell);
  // An item that was removed before this frame left has no face, but its next frame takes it away.
  if ('title' in item && (wasAt >= 0 || !holder)) {
    const withPin = [...pins];
    // Pins come newest first, and a changed one keeps its turn.
    withPin.splice(Math.max(0, wasAt), 0, toPin(item, to));
    return {pins: withPin, clusters};
  }
  return {
    pins,
    clusters: holder
      ? clusters.map(each =>
          each === holder ? {...each, count: each.count + 1} : each,
        )
      : [...clusters, {cell, lat: to.lat, lng: to.lng, count: 1}],
  };
}

/** The answer for `bounds`, brought up to date with the frames that came after it. */
export function patchMap(
  map: ItemMap,
  frames: readonly ItemFrame[],
  bounds?: Bounds,
): ItemMap {
  const grid = new MapGrid(map.level);
  const ifCounted = (place: Placement | null) =>
    place &&
    place.expires_at > map.as_of &&
    (!bounds || contains(bounds, place))
      ? place
      : null;

  let markers: Markers = map;
  for (const frame of frames.filter(each => each.revision > map.revision)) {
    const [from, to] = [ifCounted(frame.from), ifCounted(frame.to)];
    markers = applyMove(markers, grid, {...frame, from, to});
  }
  if (markers.pins.length + markers.clusters.length > MOST_MARKERS) {
    markers = regroup(markers, map.level);
  }
  return {...map, ...markers, total: countItems(markers)};
}
