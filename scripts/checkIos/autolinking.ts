import {difference} from 'es-toolkit';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import manifest from '../../package.json';
import {failOnAny, findFiles, OUTPUT, run} from './tools';

const OWN_PACKAGE = 'kerbfind-native';

const librariesSchema = z.object({
  dependencies: z.record(z.string(), z.unknown()),
});

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      modules: z.array(z.object({class: z.string()})),
      appDelegateSubscribers: z.array(z.string()),
    }),
  ),
});

/** Asks what the Podfile asks. */
async function autolink(command: string): Promise<unknown> {
  const args = [command, '--platform', 'ios', '--json'];
  return JSON.parse(await run('expo-modules-autolinking', args));
}

function hasNativeCode(name: string): boolean {
  return readdirSync(`node_modules/${name}`).some(
    file => file.endsWith('.podspec') || file === 'expo-module.config.json',
  );
}

export async function checkAutolinking() {
  const {dependencies} = librariesSchema.parse(
    await autolink('react-native-config'),
  );
  const {modules} = expoModulesSchema.parse(await autolink('resolve'));
  const libraries = Object.keys(dependencies);

  const native = Object.keys(manifest.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  failOnAny(
    difference(
      [...native, OWN_PACKAGE],
      [...libraries, ...modules.map(({packageName}) => packageName)],
    ),
    'These have native code but aren’t linked:',
  );

  const ownClasses = modules
    .filter(({packageName}) => packageName === OWN_PACKAGE)
    .flatMap(own => [
      ...own.modules.map(entry => entry.class),
      ...own.appDelegateSubscribers,
    ]);
  const ownFiles = await findFiles('modules', '.swift');
  failOnAny(
    difference(
      ownClasses,
      ownFiles.map(file => path.parse(file).name),
    ),
    'expo-module.config.json names classes that have no Swift file:',
  );
  return `${libraries.length} libraries and ${modules.length} Expo modules`;
}

export async function checkCodegen() {
  const folder = `${OUTPUT}/codegen`;
  await run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${folder}`,
  ]);
  const headers = await findFiles(folder, '.h');
  return `${headers.length} headers made from the libraries’ specs`;
}
