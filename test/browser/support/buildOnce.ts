import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../../dev/previewPages';

/** Builds the preview for the whole run. Workers find it through `PREVIEW_BUILD`. */
export default async function buildOnce() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kerbfind-preview-'));
  await buildPreview(directory);
  process.env.PREVIEW_BUILD = directory;
  return () => rm(directory, {recursive: true});
}
