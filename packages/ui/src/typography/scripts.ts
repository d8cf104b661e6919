export type Script = "latin" | "devanagari" | "tamil";

const DEVANAGARI = /[\u0900-\u097F]/;
const TAMIL = /[\u0B80-\u0BFF]/;
/** Anek Devanagari has no Tamil letters, and its middle dot touches the next word. */
const NON_DEVANAGARI_RUN = /([\u0B80-\u0BFF]+| · )/;

/** Returns the script whose font sets `text`. Devanagari wins: it needs the tallest line. */
export function detectScript(text: string): Script {
  if (DEVANAGARI.test(text)) return "devanagari";
  return TAMIL.test(text) ? "tamil" : "latin";
}

/** Splits `text` into runs that one font covers. Every font includes the Latin letters. */
export function splitByFont(text: string): string[] {
  if (!DEVANAGARI.test(text)) return [text];
  return text.split(NON_DEVANAGARI_RUN).filter((run) => run !== "");
}
