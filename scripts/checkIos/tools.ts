import {execFile} from 'node:child_process';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

export const OUTPUT = 'build/ios';

const env = {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

/** Resolves what the command printed. A failure's message holds its errors. */
export async function run(command: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {env});
  return stdout;
}

export async function findFiles(folder: string, extension: string) {
  const names = await readdir(folder, {recursive: true});
  return names
    .filter(name => name.endsWith(extension))
    .map(name => path.join(folder, name));
}

export function failOnAny(faults: string[], heading: string): void {
  if (faults.length > 0) {
    throw new Error([heading, ...faults].join('\n  '));
  }
}
