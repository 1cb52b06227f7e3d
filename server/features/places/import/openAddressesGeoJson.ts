import {attempt} from 'es-toolkit';
import {z} from 'zod';
import {StartupError} from '../../../settings';
import {toEntry, type Outcome} from './entries';
import {readRows} from './textFile';

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? ''));

const featureSchema = z.object({
  properties: z.object({
    number: text,
    unit: text,
    street: text,
    city: text,
    region: text,
    postcode: text,
  }),
  geometry: z.object({coordinates: z.array(text)}).catch({coordinates: []}),
});

export async function* readOpenAddressesGeoJson(
  file: string,
): AsyncIterable<Outcome> {
  // JSON never holds a bare NUL, so each line comes as one cell.
  const lines = readRows(file, {delimiter: '\0', quote: false});
  for await (const {cells, line} of lines) {
    const [, feature] = attempt(() =>
      featureSchema.parse(JSON.parse(cells.join())),
    );
    if (!feature) {
      throw new StartupError(
        `Line ${line} isn’t a whole GeoJSON Feature. The file must have one Feature on each line.`,
      );
    }
    const {city, ...texts} = feature.properties;
    const [lng, lat] = feature.geometry.coordinates;
    yield {
      line,
      entry: toEntry({kind: 'address', ...texts, suburb: city, lat, lng}),
    };
  }
}
