import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Gives `steps` the path of a file with these contents, which is deleted afterwards. */
export async function withTempFile<Result>(
  contents: string | Buffer,
  steps: (file: string) => Promise<Result>,
): Promise<Result> {
  const file = path.join(tmpdir(), `kerbfind-${randomUUID()}`);
  await writeFile(file, contents);
  return steps(file).finally(() => rm(file));
}
