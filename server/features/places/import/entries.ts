import {mapValues} from 'es-toolkit';
import type {Point} from '../../../../contract/geo';

const BLANK_TEXTS = {
  number: '',
  unit: '',
  street: '',
  suburb: '',
  region: '',
  regionName: '',
  postcode: '',
};
type Texts = typeof BLANK_TEXTS;

/** A row as its file has it. */
export interface SourceRow extends Partial<Texts> {
  kind: 'address' | 'suburb';
  lat?: string;
  lng?: string;
  estimated?: boolean;
}

/** A usable row. One with no street is a suburb. */
export interface Entry extends Point, Texts {
  estimated: boolean;
}

export type SkipReason =
  | 'no coordinates'
  | 'coordinates that aren’t a latitude and a longitude'
  | 'coordinates of 0, 0'
  | 'no house number'
  | 'a house number that a spreadsheet made into a date'
  | 'no street'
  | 'no place name'
  | 'a value over 100 characters'
  | 'more cells than the header';

const LONGEST_VALUE = 100;
const PLACEHOLDER = /^(null|undefined|unavailable|#?n\/a|[^\p{L}\p{N}]*)$/iu;
/** What becomes of "3/27" or "1-12": "Mar-27", "1-Dec", "1/12/2027", "2027-12-01". */
const DATE =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)\b|^\d\d?([/.-])\d\d?\2\d{4}\b|^\d{4}-\d\d-\d\d/i;

function clean(value = '') {
  const text = value.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return PLACEHOLDER.test(text) ? '' : text.normalize();
}

/** No coordinate reaches 1,000, so a comma can only be the decimal mark. */
function degrees(text: string) {
  return Number(text.normalize('NFKC').replace(',', '.').replace('−', '-'));
}

/** Undoes a spreadsheet's number format: "3182.0", "14,824". */
function unformatted(text: string) {
  return text.replace(/^(\d+?)(?:[,. ](\d{3}))?(?:[.,]0+)?$/, '$1$2');
}

function readPoint(row: SourceRow): Point | SkipReason {
  const [latText, lngText] = [clean(row.lat), clean(row.lng)];
  if (!latText || !lngText) {
    return 'no coordinates';
  }
  const [lat, lng] = [degrees(latText), degrees(lngText)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    return 'coordinates that aren’t a latitude and a longitude';
  }
  return lat === 0 && lng === 0 ? 'coordinates of 0, 0' : {lat, lng};
}

function findFault(kind: SourceRow['kind'], texts: Texts): SkipReason | null {
  if (Object.values(texts).some(text => text.length > LONGEST_VALUE)) {
    return 'a value over 100 characters';
  }
  if (kind === 'suburb') {
    return texts.suburb ? null : 'no place name';
  }
  if (!texts.street) {
    return 'no street';
  }
  if (DATE.test(texts.number)) {
    return 'a house number that a spreadsheet made into a date';
  }
  return texts.number ? null : 'no house number';
}

export function toEntry(row: SourceRow): Entry | SkipReason {
  const point = readPoint(row);
  if (typeof point === 'string') {
    return point;
  }
  const texts = mapValues(BLANK_TEXTS, (_, field) => clean(row[field]));
  texts.number = unformatted(texts.number);
  texts.unit = unformatted(texts.unit);
  texts.postcode = unformatted(texts.postcode);
  const estimated = row.estimated ?? false;
  return findFault(row.kind, texts) ?? {...texts, ...point, estimated};
}

/** What became of one row of a file. */
export interface Outcome {
  line: number;
  entry: Entry | SkipReason;
}
