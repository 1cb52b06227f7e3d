import {existsSync} from 'node:fs';
import {
  constants,
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  rm,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const WRAPPED = 'ReactNativeBlobUtil-file://';

function request(method, url, headers, parts) {
  const cancelled = new AbortController();
  let onProgress;

  async function send() {
    const body = new FormData();
    for (const {name, filename, data} of parts) {
      const bytes = await readFile(data.slice(WRAPPED.length));
      body.append(name, filename ? new File([bytes], filename) : data);
    }
    // The total is -1 until it is known.
    onProgress?.(0, -1);
    const response = await fetch(url, {
      method,
      headers,
      // Built in memory, as the library does.
      body: await new Response(body).blob(),
      signal: cancelled.signal,
    });
    onProgress?.(2048, 2048);
    const text = await response.text();
    return {info: () => ({status: response.status}), text: () => text};
  }

  return Object.assign(send(), {
    uploadProgress(_options, listener) {
      onProgress = listener;
    },
    cancel: () => cancelled.abort(),
  });
}

/** react-native-blob-util's rules, on Node's files and HTTP: paths, not URIs, and any status resolves. */
export default {
  config: () => ({fetch: request}),
  wrap: file => WRAPPED + file,
  fs: {
    dirs: {DocumentDir: await mkdtemp(path.join(tmpdir(), 'kerbfind phone-'))},
    mkdir: folder => mkdir(folder),
    cp: (from, to) => copyFile(from, to, constants.COPYFILE_EXCL),
    exists: async file => existsSync(file),
    unlink: file => rm(file, {recursive: true, force: true}),
  },
};
