import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {LIMITS} from '../../../contract/limits';
import {invalid, Problem, unavailable} from '../../problem';

// On disk, so that many large uploads at once take no memory.
const receive = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: {
      fileSize: LIMITS.photoBytes,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  }).single('photo'),
);

const noPhoto = () =>
  invalid({photo: 'Send one file in the multipart field “photo”.'});

function explain(error: unknown): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const megabytes = LIMITS.photoBytes / 1024 ** 2;
    throw new Problem('too_large', `A photo can be up to ${megabytes} MB.`);
  }
  throw error instanceof Error && 'syscall' in error
    ? unavailable('Saving photos', error)
    : noPhoto();
}

/** Gives `steps` the path of the uploaded original, which is deleted afterwards. */
export async function withUploadedFile<Result>(
  request: Request,
  response: Response,
  steps: (path: string) => Promise<Result>,
): Promise<Result> {
  await receive(request, response).catch(explain);
  if (!request.file) {
    throw noPhoto();
  }
  try {
    return await steps(request.file.path);
  } finally {
    await rm(request.file.path, {force: true});
  }
}
