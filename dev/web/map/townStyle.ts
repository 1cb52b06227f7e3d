import {once} from 'es-toolkit';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {townFeatures} from '../../town/features';
import {MAP_PALETTES, type Appearance} from './palette';

export const MAP_FONT = 'Inter Medium';
export const BUILDINGS = 'buildings';
export const BUILDINGS_FROM_ZOOM = 14;

/** A line's width in points across the town, in a suburb and in a street. */
type Widths = [town: number, suburb: number, street: number];

/** As a URL, so that MapLibre reads it in its worker and never copies it. */
const townData = once(() =>
  URL.createObjectURL(new Blob([JSON.stringify(townFeatures())])),
);

function ofKinds(id: string, kinds: string[], minzoom: number) {
  const filter: ExpressionSpecification = [
    'in',
    ['get', 'kind'],
    ['literal', kinds],
  ];
  return {id: `${id} ${kinds}`, source: 'town', filter, minzoom};
}

function fill(kind: string, color: string, minzoom = 0): LayerSpecification {
  const paint = {'fill-color': color};
  return {...ofKinds('fill', [kind], minzoom), type: 'fill', paint};
}

function stroke(
  kinds: string[],
  color: string,
  [town, suburb, street]: Widths,
  minzoom = 0,
): LayerSpecification {
  const stops = [10, town, 14, suburb, 18, street];
  return {
    ...ofKinds(`line ${suburb}`, kinds, minzoom),
    type: 'line',
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], ...stops],
    },
  };
}

export function townStyle(appearance: Appearance): StyleSpecification {
  const colors = MAP_PALETTES[appearance];
  const names = (
    kinds: string[],
    color: string,
    minzoom: number,
    layout?: SymbolLayerSpecification['layout'],
  ): LayerSpecification => ({
    ...ofKinds('name', kinds, minzoom),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': `${colors.land}B0`,
      'text-halo-width': 1,
    },
  });
  const alongTheLine = {'symbol-placement': 'line', 'text-size': 10.5} as const;

  return {
    version: 8,
    transition: {duration: 0},
    sources: {
      town: {type: 'geojson', data: townData(), maxzoom: 15},
      [BUILDINGS]: {
        type: 'geojson',
        data: {type: 'FeatureCollection', features: []},
        maxzoom: 15,
      },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: {'background-color': colors.land},
      },
      {
        id: BUILDINGS,
        type: 'fill',
        source: BUILDINGS,
        minzoom: BUILDINGS_FROM_ZOOM,
        paint: {'fill-color': colors.building},
      },
      stroke(['street', 'avenue'], colors.streetEdge, [0, 5, 46], 13.5),
      stroke(['street'], colors.street, [0.5, 3.6, 43], 9.5),
      fill('paddock', colors.paddock),
      stroke(['lane'], colors.street, [1, 4, 43]),
      fill('park', colors.park),
      stroke(['parkside'], colors.street, [0.5, 3.6, 43], 12),
      fill('bush', colors.bush),
      fill('oval', colors.oval, 12.5),
      stroke(['path', 'oval'], colors.land, [0, 1, 5], 13.5),
      fill('river', colors.water),
      stroke(['avenue'], colors.street, [1.4, 6, 56]),
      stroke(['highway'], colors.highwayEdge, [2.8, 9, 72]),
      stroke(['highway'], colors.highway, [1.6, 7.2, 68]),
      fill('water', colors.water),
      names(['streetName'], colors.streetName, 14.2, {
        ...alongTheLine,
        'symbol-spacing': 320,
        'text-padding': 14,
      }),
      names(['highway', 'avenue'], colors.streetName, 12.8, alongTheLine),
      names(['riverName'], colors.waterName, 13, {
        ...alongTheLine,
        'text-letter-spacing': 0.06,
      }),
      names(['parkName'], colors.parkName, 13.2),
      names(['bushName'], colors.parkName, 11),
      names(['waterName'], colors.waterName, 11),
      {
        ...names(['suburbName'], colors.suburbName, 8, {
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.1,
          'text-size': 10.5,
        }),
        maxzoom: 14.2,
      },
    ],
  };
}
