import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import type {Call} from '../../server/context';
import {addPhoto} from '../../server/features/photos/service';
import {paint, type Picture} from './pictures/paint';

const fewAtOnce = pLimit(4);

/** Paints a picture and puts it through the photo pipeline. Resolves the photo's id. */
export function upload(call: Call, picture: Picture): Promise<string> {
  return fewAtOnce(async () => {
    const file = path.join(tmpdir(), `kerbfind-${randomUUID()}.jpg`);
    await writeFile(file, await paint(picture));
    const photo = await addPhoto(call, file).finally(() => rm(file));
    return photo.id;
  });
}
