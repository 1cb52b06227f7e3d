import {readFile, stat} from 'node:fs/promises';
import {z} from 'zod';
import {failOnAny, OUTPUT, run} from './tools';

const RELEASE_BUNDLE = `${OUTPUT}/main.jsbundle`;
const NOT_FOR_RELEASE =
  /^\/(dev|test|bench|scripts|server)\/|\/node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

const sourceMapSchema = z.object({sources: z.array(z.string())});

/** Bundles as Xcode's build phase does, and resolves the files that went in. */
async function bundle(entry: string, output: string): Promise<string[]> {
  await run('expo', [
    'export:embed',
    ...['--platform', 'ios', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entry, '--assets-dest', OUTPUT],
    ...['--bundle-output', output, '--sourcemap-output', `${output}.map`],
  ]);
  const sourceMap = await readFile(`${output}.map`, 'utf8');
  const {sources} = sourceMapSchema.parse(JSON.parse(sourceMap));
  if (!sources.includes(`/${entry}`)) {
    throw new Error(
      `The source map doesn’t list /${entry}, so its paths can’t be judged.`,
    );
  }
  return sources;
}

export async function checkReleaseBundle() {
  const sources = await bundle('index.js', RELEASE_BUNDLE);
  failOnAny(
    sources.filter(source => NOT_FOR_RELEASE.test(source)),
    'These must not ship:',
  );
  return `${sources.length} modules, none from dev/ or the browser preview`;
}

export async function checkHermes() {
  const folder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compiler = `node_modules/hermes-compiler/hermesc/${folder}/hermesc`;
  const bytecode = `${OUTPUT}/main.hbc`;
  await run(compiler, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    RELEASE_BUNDLE,
  ]);
  const {size} = await stat(bytecode);
  return `${(size / 1e6).toFixed(1)} MB of bytecode`;
}

export async function checkDevBundle() {
  const sources = await bundle(
    'dev/native/index.tsx',
    `${OUTPUT}/dev.jsbundle`,
  );
  return `${sources.length} modules`;
}
