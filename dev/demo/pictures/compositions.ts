import {zip} from 'es-toolkit';
import type {Picture} from './paint';

type Ground = Picture['ground'];
type Slot = [x: number, y: number, size: number];

/** Where one, two or three things stand. The first is the main one. */
const GROUPS: Slot[][] = [
  [[0.5, 0.51, 0.6]],
  [
    [0.41, 0.47, 0.54],
    [0.7, 0.62, 0.34],
  ],
  [
    [0.5, 0.45, 0.52],
    [0.26, 0.66, 0.29],
    [0.74, 0.66, 0.29],
  ],
];
const ROOM: Slot[] = [
  [0.54, 0.53, 0.5],
  [0.19, 0.66, 0.24],
  [0.43, 0.38, 0.15],
];

function arrange(emoji: string[], slots: Slot[]): Picture['figures'] {
  return zip(emoji, slots).map(([one, slot]) => [one, ...slot]);
}

/** Up to three emoji, with spaces between them. */
export function group(emoji: string, ground: Ground): Picture {
  const things = emoji.split(' ');
  return {ground, figures: arrange(things, GROUPS[things.length - 1] ?? [])};
}

export function closeUp(emoji: string, ground: Ground): Picture {
  return {ground, figures: [[emoji, 0.5, 0.52, 0.78]]};
}

/** A post's photos: everything together, and with three things, some of them alone. */
export function photosOf(
  emoji: string,
  ground: Ground,
  indoors = false,
): Picture[] {
  const things = emoji.split(' ');
  if (things.length < ROOM.length) {
    return emoji ? [group(emoji, ground)] : [];
  }
  const alone = things.map(thing => group(thing, ground));
  return indoors
    ? [
        {ground, floor: 0.7, figures: arrange(things, ROOM)},
        ...alone.slice(0, 1),
      ]
    : [group(emoji, ground), ...alone.slice(1)];
}
