import {round, sumBy} from 'es-toolkit';
import type {Timestamp} from './fields';
import type {Point} from './geo';
import type {Item} from './items';
import {MapGrid} from './mapGrid';

/** The most pins and clusters, together, in a map's answer and on the screen. */
export const MOST_MARKERS = 150;

/** Where an item is on the map, and until when. */
export interface Placement extends Point {
  expires_at: Timestamp;
}

export interface Pin
  extends Placement, Pick<Item, 'id' | 'title' | 'category' | 'location_type'> {
  thumb_url: string | null;
}

/** The items in one cell of a `MapGrid`, at their mean point. */
export interface Cluster extends Point {
  cell: number;
  count: number;
}

export interface Markers<Single = Pin> {
  pins: Single[];
  clusters: Cluster[];
}

export function toPin(item: Item, {lat, lng, expires_at}: Placement): Pin {
  const {id, title, category, location_type, photos} = item;
  const thumb_url = photos[0]?.thumb_url ?? null;
  return {id, lat, lng, title, category, location_type, thumb_url, expires_at};
}

export function countItems({pins, clusters}: Markers<unknown>): number {
  return pins.length + sumBy(clusters, cluster => cluster.count);
}

interface Tally<Single> {
  count: number;
  latSum: number;
  lngSum: number;
  single?: Single;
}

/** Gathers points into one marker for each cell of a grid. */
export class Clusterer<Single extends Point> {
  private readonly grid: MapGrid;
  private readonly tallies = new Map<number, Tally<Single>>();

  constructor(level: number) {
    this.grid = new MapGrid(level);
  }

  addOne(single: Single): void {
    this.tally(this.grid.cellAt(single), single, 1).single = single;
  }

  /** For several points in one cell, given as their mean. */
  addMany(mean: Point, count: number, cell = this.grid.cellAt(mean)): void {
    this.tally(cell, mean, count);
  }

  /** A point that is alone in its cell stays a pin. */
  markers(): Markers<Single> {
    const markers: Markers<Single> = {pins: [], clusters: []};
    for (const [cell, {count, latSum, lngSum, single}] of this.tallies) {
      if (single && count === 1) {
        markers.pins.push(single);
      } else {
        const [lat, lng] = [round(latSum / count, 6), round(lngSum / count, 6)];
        markers.clusters.push({cell, lat, lng, count});
      }
    }
    return markers;
  }

  private tally(cell: number, {lat, lng}: Point, count: number) {
    let tally = this.tallies.get(cell);
    if (!tally) {
      tally = {count: 0, latSum: 0, lngSum: 0, single: undefined};
      this.tallies.set(cell, tally);
    }
    tally.count += count;
    tally.latSum += lat * count;
    tally.lngSum += lng * count;
    return tally;
  }
}
