import {availableParallelism} from 'node:os';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {LIMITS} from '../../../contract/limits';
import {Problem} from '../../problem';
import type {PhotoSize} from './files';

const FULL_EDGE = 1600;
const THUMB_EDGE = 320;
const FORMATS = ['jpeg', 'png', 'webp'];

// Leaves a core for the map, and threads for reading files.
const inTurn = pLimit(availableParallelism() > 2 ? 2 : 1);
sharp.concurrency(1);
sharp.cache(false);

export interface EncodedPhoto extends Record<PhotoSize, Buffer> {
  width: number;
  height: number;
}

function refuse(code: 'too_large' | 'wrong_file_type', message: string): never {
  throw new Problem(code, message, {fields: {photo: message}});
}

async function checkHeader(path: string) {
  const header = await sharp(path, {limitInputPixels: false})
    .metadata()
    .catch(() => undefined);
  if (header?.compression === 'hevc') {
    refuse('wrong_file_type', 'This is a HEIC photo. Save it as a JPEG first.');
  }
  if (!header || !FORMATS.includes(header.format)) {
    refuse('wrong_file_type', 'This file isn’t a JPEG, PNG or WebP photo.');
  }
  if (header.width * header.height > LIMITS.photoPixels) {
    const megapixels = LIMITS.photoPixels / 1e6;
    refuse('too_large', `A photo can be up to ${megapixels} megapixels.`);
  }
}

/** Makes upright JPEGs. sharp copies no metadata, so the GPS position is gone. */
export async function encodePhoto(path: string): Promise<EncodedPhoto> {
  await checkHeader(path);
  return inTurn(async () => {
    // Phones write JPEGs that draw warnings but are whole.
    const {data: full, info} = await sharp(path, {failOn: 'error'})
      .autoOrient()
      .resize(FULL_EDGE, FULL_EDGE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer({resolveWithObject: true})
      .catch(() =>
        refuse('wrong_file_type', 'This photo is damaged or incomplete.'),
      );
    const thumb = await sharp(full).resize(THUMB_EDGE, THUMB_EDGE).toBuffer();
    return {full, thumb, width: info.width, height: info.height};
  });
}
