import type {NeighbourName} from '../neighbours';
import {closeUp, group} from './compositions';
import type {Picture} from './paint';
import type {READY_PICTURES} from './ready';

export const PORTRAITS: Record<NeighbourName, Picture> = {
  Maya: closeUp('👩🏻‍🦱', 'peach'),
  Tom: closeUp('👨🏻‍🦰', 'sky'),
  Priya: closeUp('👩🏼', 'rose'),
  Leo: closeUp('🧑🏽‍🦱', 'lilac'),
  Noah: closeUp('👨🏾‍🦱', 'butter'),
  Isla: closeUp('👩🏻‍🦰', 'mint'),
  Grace: closeUp('👵🏽', 'lilac'),
  Omar: closeUp('🧔🏼', 'leaf'),
  Mei: closeUp('👩🏻', 'sky'),
  Walter: closeUp('👴🏿', 'peach'),
  Zara: closeUp('👩🏾‍🦱', 'butter'),
  Hamish: closeUp('🧔🏽', 'mint'),
};

const READY: Record<keyof typeof READY_PICTURES, Picture> = {
  basket: group('🧺', 'mint'),
  basketCloseUp: closeUp('🧺', 'mint'),
  drum: group('🥁', 'butter'),
  skateboard: group('🛹', 'sky'),
  sunflower: group('🌻', 'leaf'),
  alarmClock: group('⏰', 'rose'),
  backpack: group('🎒', 'peach'),
  telescope: group('🔭', 'lilac'),
  portrait: closeUp('🧑🏼', 'butter'),
};

/** The neighbours' portraits, and the stand-in photo library. */
export const PICTURE_LIBRARY = new Map(
  Object.entries({...PORTRAITS, ...READY}),
);
