import {mkdir, rm} from 'node:fs/promises';
import {checkAutolinking, checkCodegen} from './autolinking';
import {checkDevBundle, checkHermes, checkReleaseBundle} from './bundles';
import {checkPlists, checkStoreKitProducts} from './plists';
import {checkProject} from './project';
import {checkSwiftSyntax} from './swift';
import {OUTPUT} from './tools';

/** Each throws, or says what it found. The quick ones come first. */
const CHECKS: Record<string, () => Promise<string>> = {
  'Swift syntax': checkSwiftSyntax,
  'Property lists': checkPlists,
  'StoreKit test products': checkStoreKitProducts,
  'Xcode project': checkProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Release bundle': checkReleaseBundle,
  Hermes: checkHermes,
  'Dev entry': checkDevBundle,
};

await rm(OUTPUT, {recursive: true, force: true});
await mkdir(OUTPUT, {recursive: true});

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    console.log(`✓ ${name}: ${await check()}`);
  } catch (error) {
    console.error(
      `✗ ${name}: ${error instanceof Error ? error.message : error}`,
    );
    process.exit(1);
  }
}
