import {readFile, rm, writeFile} from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import BlobUtil from 'react-native-blob-util';
import {afterAll, expect, it, vi} from 'vitest';
import {photoFiles} from '../../app/services/device/photoFiles';
import {plainImage} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

vi.mock('react-native-blob-util', () => import('./blobUtilOnNode'));

const {DocumentDir} = BlobUtil.fs.dirs;
afterAll(() => rm(DocumentDir, {recursive: true}));

const {server, signUp} = await serverPerFile();
const mia = await signUp('Mia');
const jpeg = await plainImage(64, 48).jpeg().toBuffer();

async function pick(bytes = jpeg) {
  const picked = pathToFileURL(`${DocumentDir}/café photo.jpg`);
  await writeFile(picked, bytes);
  return picked.href;
}

const upload = (name, changes = {}) =>
  photoFiles.upload(name, {
    url: `${server.url}/photos`,
    headers: {Authorization: `Bearer ${mia.token}`},
    field: 'photo',
    onProgress() {},
    ...changes,
  });

it('keeps copies that outlive the picker’s file, until they are removed', async () => {
  const picked = await pick();
  const [first, second] = await Promise.all(
    [picked, picked].map(photoFiles.keep),
  );
  await rm(new URL(picked));

  await photoFiles.remove(first);
  expect(await photoFiles.uriOf(first)).toBeNull();
  expect(await readFile(new URL(await photoFiles.uriOf(second)))).toEqual(jpeg);

  await photoFiles.clear();
  expect(await photoFiles.uriOf(second)).toBeNull();
});

it('uploads to the server, with progress', async () => {
  const onProgress = vi.fn();
  const {body} = await upload(await photoFiles.keep(await pick()), {
    onProgress,
  });
  expect(JSON.parse(body)).toMatchObject({width: 64, height: 48});
  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

it('resolves with the server’s refusal', async () => {
  const name = await photoFiles.keep(await pick(Buffer.from('Not a photo')));
  const {status, body} = await upload(name);
  expect([status, JSON.parse(body).error.code]).toEqual([
    415,
    'wrong_file_type',
  ]);
});

it('rejects when cancelled, on the way or beforehand', async () => {
  const name = await photoFiles.keep(await pick());
  const controller = new AbortController();
  const underWay = upload(name, {signal: controller.signal});
  controller.abort();
  await expect(underWay).rejects.toThrow('aborted');
  await expect(upload(name, {signal: controller.signal})).rejects.toThrow(
    'cancelled',
  );
});
