import {millisecondsInDay} from 'date-fns/constants';
import {LIMITS} from '../../../contract/limits';
import type {Photo} from '../../../contract/photos';
import type {Call, Work} from '../../context';
import {createOnce} from '../../db/idempotency';
import {notFound, unavailable} from '../../problem';
import {requireAllowance} from '../users/allowance';
import {encodePhoto, type EncodedPhoto} from './encoding';
import {fileName, PHOTO_SIZES, type PhotoSize} from './files';
import {findVisiblePhoto, insertPhoto, uploadsOf} from './queries';
import {photoView} from './views';

export function requirePhotoAllowance(call: Call): Promise<void> {
  return requireAllowance(call, {
    limit: LIMITS.photosPerDay,
    windowMs: millisecondsInDay,
    rule: `You’ve reached the limit of ${LIMITS.photosPerDay} photos in 24 hours.`,
    usesOf: uploadsOf,
  });
}

async function storeFiles({photoStore}: Work, id: string, photo: EncodedPhoto) {
  try {
    for (const size of PHOTO_SIZES) {
      await photoStore.write(fileName(id, size), photo[size]);
    }
  } catch (error) {
    await Promise.allSettled(
      PHOTO_SIZES.map(size => photoStore.remove(fileName(id, size))),
    );
    throw unavailable('Saving photos', error);
  }
}

async function requirePhoto({db}: Work, id: string) {
  const photo = await findVisiblePhoto(db, id);
  if (!photo) {
    throw notFound('photo');
  }
  return photo;
}

export async function addPhoto(call: Call, path: string): Promise<Photo> {
  const encoded = await encodePhoto(path);
  const photoId = await createOnce(call, async (tx, id) => {
    await requirePhotoAllowance(tx);
    await insertPhoto(tx, {id, width: encoded.width, height: encoded.height});
    await storeFiles(tx, id, encoded);
  });
  return photoView(await requirePhoto(call, photoId));
}

export async function readPhoto(
  work: Work,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const {storage_path} = await requirePhoto(work, id);
  const bytes = await work.photoStore.read(fileName(storage_path, size));
  if (!bytes) {
    throw notFound('photo');
  }
  return bytes;
}
