import pLimit from 'p-limit';
import type {Call} from '../../server/context';
import {addPhoto} from '../../server/features/photos/service';
import {withTempFile} from '../tempFile';
import {paint, type Picture} from './pictures/paint';

const fewAtOnce = pLimit(4);

/** Paints a picture and puts it through the photo pipeline. Resolves the photo's id. */
export function upload(call: Call, picture: Picture): Promise<string> {
  return fewAtOnce(async () => {
    const jpeg = await paint(picture);
    const photo = await withTempFile(jpeg, file => addPhoto(call, file));
    return photo.id;
  });
}
