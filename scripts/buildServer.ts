import {build} from 'esbuild';
import {cp, rm} from 'node:fs/promises';

const SOURCE = 'server';
const OUTPUT = 'dist';

await rm(OUTPUT, {recursive: true, force: true});

await build({
  entryPoints: [`${SOURCE}/main.ts`, `${SOURCE}/importPlaces.ts`],
  outdir: OUTPUT,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});

// Where `assetPath` will look for them.
await cp(`${SOURCE}/migrations`, `${OUTPUT}/migrations`, {recursive: true});
