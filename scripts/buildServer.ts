import {build} from 'esbuild';
import {cp, readdir, rm} from 'node:fs/promises';
import path from 'node:path';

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

// Migrations and templates go where `assetPath` will look for them.
for (const file of await readdir(SOURCE, {recursive: true})) {
  if (!['', '.ts'].includes(path.extname(file))) {
    await cp(path.join(SOURCE, file), path.join(OUTPUT, file));
  }
}
