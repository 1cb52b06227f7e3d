import {StartupError} from '../../../settings';
import type {Outcome} from './entries';
import {findGeoNamesLayout, readGeoNames} from './geoNames';
import {findCsvHeader, readOpenAddressesCsv} from './openAddressesCsv';
import {readOpenAddressesGeoJson} from './openAddressesGeoJson';
import {readText} from './textFile';

async function openingLines(file: string) {
  for await (const chunk of readText(file)) {
    return chunk.split(/\r\n|\n|\r/);
  }
  return [];
}

/** Tells a file's format by what it holds, whatever it is called. */
export async function openPlacesFile(
  file: string,
): Promise<AsyncIterable<Outcome>> {
  const lines = await openingLines(file);
  const first = lines.find(line => line.trim());
  if (!first) {
    throw new StartupError('It is empty.');
  }
  if (lines.some(line => line.includes('"FeatureCollection"'))) {
    throw new StartupError(
      "It is one FeatureCollection. Put each Feature on its own line, as `jq -c '.features[]'` does.",
    );
  }
  if (first.trimStart().startsWith('{')) {
    return readOpenAddressesGeoJson(file);
  }
  const header = findCsvHeader(lines);
  if (header) {
    return readOpenAddressesCsv(file, header);
  }
  const layout = findGeoNamesLayout(lines);
  if (layout) {
    return readGeoNames(file, layout);
  }
  throw new StartupError(
    'It isn’t OpenAddresses CSV (with a header of LON, LAT, NUMBER and STREET), OpenAddresses GeoJSON (one Feature a line) or a GeoNames postal file (12 columns between tabs).',
  );
}
