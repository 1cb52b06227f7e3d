/** "10/244-246" is unit 10 of the house 244-246. */
export interface HouseNumber {
  house: string;
  unit: string;
}

export const UNIT_LABEL =
  /(?:#|\b(?:unit|flat|apartment|apt|suite|ste|shop)\b\.?)\s*#?\s*/i;

export function readHouseNumber(number: string, unit = ''): HouseNumber {
  // The slash in "12 1/2" makes a half, not a unit.
  const parts = /^(\S+?)\s*\/\s*(\d.*)$/.exec(number);
  return {
    house: (parts?.[2] ?? number).toUpperCase(),
    unit: (parts?.[1] ?? unit).replace(UNIT_LABEL, '').toUpperCase(),
  };
}
