const light = {
  action: '#C63F17',
  actionTint: '#FFF1EA',
  /** Decoration only: it fails contrast as text. */
  coral: '#FF7F50',
  blue: '#0A62C9',
  blueTint: '#E8F1FD',
  green: '#1B7040',
  greenTint: '#E6F4EA',
  amber: '#8A5300',
  amberTint: '#FFF4D6',
  danger: '#B3261E',
  dangerTint: '#FCEDEB',
  neutral: '#444444',
  neutralTint: '#F1F1F1',
  /** Text on any of the tones above, or on `text`. */
  onSolid: '#FFFFFF',

  text: '#222222',
  muted: '#666666',
  surface: '#FFFFFF',
  ground: '#F6F6F6',
  border: '#DEDEDE',
  divider: '#ECECEC',
  track: '#D5D5D5',
  knob: '#FFFFFF',
  scrim: '#00000073',

  /** The radius circle on a map. */
  rangeFill: '#0A62C90F',
  rangeStroke: '#0A62C966',
  /** The disc of an approximate place. */
  areaFill: '#0A62C938',
  areaStroke: '#0A62C959',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  action: '#FF9166',
  actionTint: '#3A2118',
  coral: '#FF7F50',
  blue: '#7DB7FF',
  blueTint: '#16283F',
  green: '#72D39A',
  greenTint: '#15301F',
  amber: '#F2C25E',
  amberTint: '#382B0E',
  danger: '#FF8F86',
  dangerTint: '#3D1B19',
  neutral: '#D9D5D1',
  neutralTint: '#302D2B',
  onSolid: '#1A0F0A',

  text: '#F4F2F0',
  muted: '#ABA7A3',
  surface: '#1F1D1C',
  ground: '#121110',
  border: '#45413E',
  divider: '#33302E',
  track: '#55504C',
  knob: '#FFFFFF',
  scrim: '#000000A6',

  rangeFill: '#7DB7FF12',
  rangeStroke: '#7DB7FF73',
  areaFill: '#7DB7FF38',
  areaStroke: '#7DB7FF66',
};

export const PALETTES = {light, dark};

/** A colour that has a tint to sit on. */
export type Tone = 'action' | 'blue' | 'green' | 'amber' | 'danger' | 'neutral';
