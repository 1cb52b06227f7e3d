import type {Picture} from './paint';

type Ground = Picture['ground'];

export function single(emoji: string, ground: Ground): Picture {
  return {ground, figures: [[emoji, 0.5, 0.5, 0.62]]};
}

export function closeUp(emoji: string, ground: Ground): Picture {
  return {ground, figures: [[emoji, 0.5, 0.5, 0.92]]};
}

export function portrait(emoji: string, ground: Ground): Picture {
  return {ground, figures: [[emoji, 0.5, 0.52, 0.78]]};
}
