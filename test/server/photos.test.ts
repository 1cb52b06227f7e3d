import {readdir} from 'node:fs/promises';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import {LIMITS} from '../../contract/limits';
import {photoForm, plainImage} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, visitor, signUp, passHours} = await serverPerFile();
const maya = await signUp('Maya');

const download = async url => sharp((await visitor.send('GET', url)).bytes);

it('turns a photo upright and drops its metadata', async () => {
  const sideways = await plainImage(3000, 2000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitude: '33/1 52/1 0/1', GPSLatitudeRef: 'S'}})
    .jpeg()
    .toBuffer();
  const photo = await maya.uploadPhoto(sideways);

  expect(photo).toMatchObject({width: 1067, height: 1600});
  for (const url of [photo.url, photo.thumb_url]) {
    const {exif, xmp, iptc, orientation} = await (
      await download(url)
    ).metadata();
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
  }
});

it('makes transparency white', async () => {
  const clear = await plainImage(8, 8, 'transparent').png().toBuffer();
  const photo = await maya.uploadPhoto(clear);
  const pixels = await (await download(photo.url)).raw().toBuffer();
  expect(new Set(pixels)).toEqual(new Set([255]));
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const whole = await plainImage(900, 900).jpeg().toBuffer();

function withSize(jpeg, width, height) {
  const resized = Buffer.from(jpeg);
  const frameHeader = resized.indexOf(Buffer.from([0xff, 0xc0]));
  resized.writeUInt16BE(height, frameHeader + 5);
  resized.writeUInt16BE(width, frameHeader + 7);
  return resized;
}

it.each([
  ['text', Buffer.from('hello'), 415, 'JPEG, PNG or WebP'],
  ['an empty file', Buffer.alloc(0), 415, 'JPEG, PNG or WebP'],
  ['an SVG', Buffer.from(SVG), 415, 'JPEG, PNG or WebP'],
  ['half a JPEG', whole.subarray(0, whole.length / 2), 415, 'damaged'],
  ['101 megapixels', withSize(whole, 10_100, 10_000), 413, '100 megapixels'],
  ['over 25 MB', Buffer.alloc(LIMITS.photoBytes * 1.2), 413, '25 MB'],
])('refuses %s and says why', async (_what, bytes, status, reason) => {
  const answer = await maya.send('POST', '/photos', photoForm(bytes));
  expect(answer.status).toBe(status);
  expect(answer.body.error.message).toContain(reason);
});

it('gives the first photo again for a repeated key', async () => {
  const upload = () =>
    maya.post('/photos', photoForm(whole), {'Idempotency-Key': 'once'});
  const [first, second] = await Promise.all([upload(), upload()]);
  expect(second).toEqual(first);
});

it('refuses someone else’s photo', async () => {
  const {id} = await (await signUp('Tom')).uploadPhoto();
  const answer = await maya.send('PATCH', '/me', {avatar_photo_id: id});
  expect(answer.body.error.fields.avatar_photo_id).toContain('isn’t yours');
});

it('deletes a photo that is unattached after 24 hours, files and all', async () => {
  const [stray, avatar] = [await maya.uploadPhoto(), await maya.uploadPhoto()];
  await maya.patch('/me', {avatar_photo_id: avatar.id});
  await passHours(24);

  expect((await visitor.send('GET', stray.url)).status).toBe(404);
  expect((await visitor.send('GET', avatar.url)).status).toBe(200);
  const files = await readdir(server.context.settings.PHOTO_DIR, {
    recursive: true,
  });
  expect(files.join()).not.toContain(stray.id);
});

it('answers 404 for a photo whose file has gone', async () => {
  const photo = await maya.uploadPhoto();
  await server.context.photoStore.remove(`${photo.id}-full.jpg`);
  expect((await visitor.send('GET', photo.url)).status).toBe(404);
});
