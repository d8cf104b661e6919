/** The zero of the Arabic, Urdu and nine Indian scripts. Their other digits follow it in order. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
];

/** Replaces the digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0d6f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses a non-negative number as people type it ("1,20,000", "2,5", "१२.५"), or returns null. */
export function parseNumber(text: string): number | null {
  const compactText = normalizeDigits(text).replace(/\s/g, "");
  const hasGrouping = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/.test(compactText);
  const plainText = compactText.replace(/,/g, hasGrouping ? "" : ".");
  return /^(\d+\.?\d*|\.\d+)$/.test(plainText) ? Number(plainText) : null;
}
