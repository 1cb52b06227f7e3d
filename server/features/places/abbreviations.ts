const groups = (list: string) =>
  list.split(',').map(group => group.trim().split(' '));

const STREET_TYPES = groups(`
  alley aly, arcade arc, avenue ave av, boulevard boulevarde blvd bvd, circle cir,
  circuit cct, close cl, court ct crt, crescent cres cr, drive dr drv, esplanade esp,
  expressway expy, freeway fwy, gardens gdns, grove gr gve, highway hwy, lane ln,
  parade pde, parkway pkwy, place pl, plaza plz, promenade prom, road rd, square sq,
  street st, terrace tce ter, track trk, trail trl, way wy`);

const OTHER_WORDS = groups(`
  north nth n, south sth s, east e, west w, northeast ne, northwest nw, southeast se,
  southwest sw, creek ck, fort ft, great gt, heights hts, little lt, lower lwr,
  mount mt, point pt, upper upr, first 1st, second 2nd, third 3rd, fourth 4th,
  fifth 5th, sixth 6th, seventh 7th, eighth 8th, ninth 9th, tenth 10th`);

const SAINT = ['saint', 'st'];

const SPELLINGS = new Map(
  [SAINT, ...STREET_TYPES, ...OTHER_WORDS].flatMap(group =>
    group.map(word => [word, group]),
  ),
);
const STREET_TYPE_WORDS = new Set(STREET_TYPES.flat());

/** Every way to write a plain word of a name. A leading "St" is a saint. */
export function spellingsOf(word: string, position: number): string[] {
  return word === 'st' && position === 0
    ? SAINT
    : (SPELLINGS.get(word) ?? [word]);
}

export function isStreetType(word: string, position: number): boolean {
  return position > 0 && STREET_TYPE_WORDS.has(word);
}
