import {range, sumBy} from 'es-toolkit';
import type {Bounds} from './bounds';
import {toRadians, type Point} from './geo';

/** Takes in a point that rounding put just across a cell's edge. */
const EDGE_DEGREES = 1e-9;

/**
 * The world in roughly square cells, poles included: 2^level rows, each cut into a
 * power of two of columns. So a cell lies wholly in one cell of any lower level.
 */
export class MapGrid {
  private readonly rows: number;
  private readonly columnsByRow = new Map<number, number>();

  constructor(readonly level: number) {
    this.rows = 2 ** level;
  }

  cellAt({lat, lng}: Point): number {
    return this.cellIn(this.rowAt(lat), lng);
  }

  cellsIn(boxes: Bounds[]): number[] {
    const cells = new Set<number>();
    for (const {first, last} of this.runsIn(boxes)) {
      for (let cell = first; cell <= last; cell += 1) {
        cells.add(cell);
      }
    }
    return [...cells];
  }

  countCellsIn(boxes: Bounds[]): number {
    return sumBy(this.runsIn(boxes), ({first, last}) => last - first + 1);
  }

  boundsOf(cell: number): Bounds {
    const row = Math.floor(cell / (2 * this.rows));
    const column = cell % (2 * this.rows);
    const [height, width] = [180 / this.rows, 360 / this.columnsIn(row)];
    return {
      south: Math.max(-90, row * height - 90 - EDGE_DEGREES),
      west: Math.max(-180, column * width - 180 - EDGE_DEGREES),
      north: (row + 1) * height - 90,
      east: (column + 1) * width - 180,
    };
  }

  /** The cells that each box covers, row by row. */
  private runsIn(boxes: Bounds[]) {
    return boxes.flatMap(({south, west, north, east}) =>
      range(this.rowAt(south), this.rowAt(north) + 1).map(row => ({
        first: this.cellIn(row, west),
        last: this.cellIn(row, east),
      })),
    );
  }

  private rowAt(lat: number) {
    return Math.min(this.rows - 1, Math.floor(((lat + 90) / 180) * this.rows));
  }

  private cellIn(row: number, lng: number) {
    const columns = this.columnsIn(row);
    const column = Math.floor(((lng + 180) / 360) * columns);
    return row * 2 * this.rows + Math.min(columns - 1, column);
  }

  private columnsIn(row: number) {
    let columns = this.columnsByRow.get(row);
    if (!columns) {
      const lat = ((row + 0.5) / this.rows) * 180 - 90;
      const squares = 2 * this.rows * Math.cos(toRadians(lat));
      columns = 2 ** Math.round(Math.log2(squares));
      this.columnsByRow.set(row, columns);
    }
    return columns;
  }
}
