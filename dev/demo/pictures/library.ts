import type {NeighbourName} from '../neighbours';
import {closeUp, portrait, single} from './compositions';
import type {Picture} from './paint';
import type {READY_PICTURES} from './ready';

type PictureName = Lowercase<NeighbourName> | keyof typeof READY_PICTURES;

const NAMED: Record<PictureName, Picture> = {
  maya: portrait('👩🏻‍🦱', 'peach'),
  tom: portrait('👨🏻‍🦰', 'sky'),
  priya: portrait('👩🏼', 'rose'),
  leo: portrait('🧑🏽‍🦱', 'lilac'),
  noah: portrait('👨🏾‍🦱', 'butter'),
  isla: portrait('👩🏻‍🦰', 'mint'),
  grace: portrait('👵🏽', 'lilac'),
  omar: portrait('🧔🏼', 'leaf'),
  mei: portrait('👩🏻', 'sky'),
  walter: portrait('👴🏿', 'peach'),

  basket: single('🧺', 'mint'),
  basketCloseUp: closeUp('🧺', 'mint'),
  drum: single('🥁', 'butter'),
  skateboard: single('🛹', 'sky'),
  sunflower: single('🌻', 'leaf'),
  alarmClock: single('⏰', 'rose'),
  backpack: single('🎒', 'peach'),
  telescope: single('🔭', 'lilac'),
  portrait: portrait('🧑🏼', 'butter'),
};

/** The neighbours' portraits, and the stand-in photo library. */
export const PICTURE_LIBRARY = new Map(Object.entries(NAMED));
