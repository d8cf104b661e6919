/** A Tamil letter takes 3 of the 255 bytes that a file name can have. */
const MAX_NAME_LENGTH = 50;
/** Anything but the letters and digits of the Latin, Devanagari and Tamil scripts. */
const SEPARATOR = /[^\u0900-\u097F\u0B80-\u0BFFa-z\d]+/i;

/** Returns a name such as "NeerBhoomi-Canal-plot-2027-01-09.pdf". */
export function createFileName(fieldName: string, date: string): string {
  const words = fieldName.slice(0, MAX_NAME_LENGTH).split(SEPARATOR).filter(Boolean);
  return `${["NeerBhoomi", ...words, date].join("-")}.pdf`;
}
