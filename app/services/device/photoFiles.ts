import {nanoid} from 'nanoid/non-secure';
import BlobUtil from 'react-native-blob-util';
import type {PhotoFiles} from '../ports/photos';

/** How long an upload may make no progress. */
const SILENCE_MS = 30_000;
const PROGRESS_INTERVAL_MS = 100;

const {fs} = BlobUtil;

// An update moves the app's container, so drafts keep names and not paths.
const FOLDER = `${fs.dirs.DocumentDir}/draft-photos`;
const pathOf = (name: string) => `${FOLDER}/${name}`;

async function ensureFolder() {
  await fs.mkdir(FOLDER).catch((error: {code?: string}) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
}

export const photoFiles: PhotoFiles = {
  async keep(pickedUri) {
    const picked = decodeURIComponent(pickedUri.replace('file://', ''));
    const name = `${nanoid()}.${picked.split('.').pop()}`;
    await ensureFolder();
    await fs.cp(picked, pathOf(name));
    return name;
  },

  async uriOf(name) {
    const path = pathOf(name);
    return (await fs.exists(path)) ? encodeURI(`file://${path}`) : null;
  },

  async upload(name, {url, headers, field, signal, onProgress}) {
    if (signal?.aborted) {
      throw new Error('The upload was cancelled.');
    }
    const part = {
      name: field,
      filename: name,
      data: BlobUtil.wrap(pathOf(name)),
    };
    const task = BlobUtil.config({timeout: SILENCE_MS}).fetch(
      'POST',
      url,
      headers,
      [part],
    );
    task.uploadProgress({interval: PROGRESS_INTERVAL_MS}, (sent, total) => {
      onProgress(total > 0 ? sent / total : 0);
    });
    const cancel = () => task.cancel();
    signal?.addEventListener('abort', cancel);
    try {
      const response = await task;
      return {status: response.info().status, body: await response.text()};
    } finally {
      signal?.removeEventListener('abort', cancel);
    }
  },

  remove: name => fs.unlink(pathOf(name)),
  clear: () => fs.unlink(FOLDER),
};
