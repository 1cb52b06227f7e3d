import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {PhotoStore} from '../ports/photoStore';

export function createDiskPhotoStore(directory: string): PhotoStore {
  // Subfolders keep any one listing short.
  const pathOf = (name: string) => path.join(directory, name.slice(0, 2), name);
  return {
    async write(name, bytes) {
      await mkdir(path.dirname(pathOf(name)), {recursive: true});
      await writeFile(pathOf(name), bytes, {flush: true});
    },
    read: name =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: name => rm(pathOf(name), {force: true}),
  };
}
