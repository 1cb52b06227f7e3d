import {createRequire} from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

const SIDE = 640;
const EMOJI_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve(
    '@lobehub/fluent-emoji-3d/package.json',
  ),
  '../assets',
);

/** The top of the wall, its foot, and the floor. */
const GROUNDS = {
  peach: ['#FFF1E0', '#FBD9B8', '#E9BF95'],
  lilac: ['#F1ECFF', '#D9CFF8', '#C3B6EE'],
  rose: ['#FFECF0', '#FBD0DA', '#F2B7C6'],
  mint: ['#E4F7F0', '#BFE8DC', '#A2D8C8'],
  leaf: ['#EEF8E2', '#D0EBBC', '#B5DA9C'],
  sky: ['#E8F4FF', '#C5E0F8', '#A9CDEE'],
  butter: ['#FFF9DF', '#FAE9A8', '#EFD687'],
};

export const GROUND_NAMES = Object.keys(GROUNDS) as Picture['ground'][];

/** An emoji with its centre and its size, as fractions of the picture's side. */
type Figure = [emoji: string, x: number, y: number, size: number];

export interface Picture {
  ground: keyof typeof GROUNDS;
  /** From the back to the front. */
  figures: Figure[];
  /** Where a room's floor starts, as a fraction of the height. */
  floor?: number;
}

function backdrop({ground, figures, floor}: Picture) {
  const [top, foot, boards] = GROUNDS[ground];
  const room = floor
    ? `<rect y="${floor}" width="1" height="1" fill="${boards}"/>
       <rect y="${floor - 0.016}" width="1" height=".016" fill="#FFFAF3"/>`
    : '';
  const shadows = figures
    .filter(([, , y, size]) => y + size / 2 > (floor ?? 0.6))
    .map(
      ([, x, y, size]) =>
        `<ellipse cx="${x}" cy="${y + size * 0.45}" rx="${size * 0.48}" ry="${size * 0.08}" fill="url(#shadow)"/>`,
    );
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 1 1">
      <linearGradient id="wall" x2=".4" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${foot}"/></linearGradient>
      <radialGradient id="shadow"><stop stop-opacity=".2"/><stop offset="1" stop-opacity="0"/></radialGradient>
      <rect width="1" height="1" fill="url(#wall)"/>${room}${shadows.join('')}
    </svg>`);
}

async function layerOf([emoji, x, y, size]: Figure) {
  const name = Array.from(emoji, part => part.codePointAt(0)?.toString(16));
  const side = Math.round(size * SIDE);
  const input = await sharp(
    path.join(EMOJI_DIRECTORY, `${name.join('-')}.webp`),
  )
    .resize(side, side)
    .ensureAlpha()
    .raw()
    .toBuffer();
  return {
    input,
    raw: {width: side, height: side, channels: 4 as const},
    left: Math.round(x * SIDE - side / 2),
    top: Math.round(y * SIDE - side / 2),
  };
}

/** Makes a JPEG of Fluent 3D emoji on a soft ground. */
export async function paint(picture: Picture): Promise<Buffer> {
  return sharp(backdrop(picture))
    .composite(await Promise.all(picture.figures.map(layerOf)))
    .jpeg({quality: 92})
    .toBuffer();
}
