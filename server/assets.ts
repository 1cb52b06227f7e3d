import path from 'node:path';

/**
 * Where a file that isn't code lies, given its path under `server/`. The build
 * bundles this module into `dist/`, and copies such files beside it.
 */
export function assetPath(relativePath: string): string {
  return path.join(import.meta.dirname, relativePath);
}
