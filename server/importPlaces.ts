import path from 'node:path';
import {runCommand} from './command';
import {importPlaces} from './features/places/import/importPlaces';
import {describeImport} from './features/places/import/report';
import {databaseSettingsSchema, readSettings, StartupError} from './settings';

function causeOf({code, message}: NodeJS.ErrnoException) {
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return 'It isn’t UTF-8 text. Unzip it if it is an archive, or save it as “CSV UTF-8”.';
  }
  if (code === 'CSV_MAX_RECORD_SIZE') {
    return `A row never ends, so look above this line for a quote that isn’t closed. ${message}`;
  }
  if (code === 'EISDIR') {
    return 'It is a folder. Import its files one at a time.';
  }
  return code === 'ENOENT' ? 'There is no such file.' : message;
}

await runCommand(async () => {
  // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
  const {INIT_CWD = '.'} = process.env;
  const [file, ...extra] = process.argv.slice(2);
  if (!file || extra.length > 0) {
    throw new StartupError(
      'Name one file to import: OpenAddresses CSV or GeoJSON lines, or a GeoNames postal file.',
    );
  }
  const {DATABASE_URL} = readSettings(databaseSettingsSchema, process.env);
  const report = await importPlaces(
    DATABASE_URL,
    path.resolve(INIT_CWD, file),
    console.error,
  ).catch((error: Error) => {
    throw new StartupError(
      `Nothing was imported from ${file}. ${causeOf(error)}`,
    );
  });
  console.log(describeImport(report));
});
