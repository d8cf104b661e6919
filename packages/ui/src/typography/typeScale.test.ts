import { expect, test } from "vitest";
import { getBaselineShift, getFontStyle, getLineOverflow } from "./typeScale";

/** In em, read from Anek Devanagari SemiBold. */
const DESCENT = 0.6925;
const VOWEL_SIGN_HEIGHT = 0.91;

test.each(["answer", "title", "body"] as const)(
  "Devanagari %s text has room for its vowel signs where a line keeps its whole descent",
  (variant) => {
    const font = getFontStyle({ script: "devanagari", variant, fontScale: 1 });
    const paddingTop =
      getBaselineShift("devanagari", font.fontSize) + getLineOverflow("devanagari", font);

    const ascent = (paddingTop + font.lineHeight) / font.fontSize - DESCENT;

    expect(ascent).toBeGreaterThan(VOWEL_SIGN_HEIGHT);
  },
);

test("a line that is taller than its font has no overflow", () => {
  const font = getFontStyle({ script: "latin", variant: "body", fontScale: 1 });

  expect(getLineOverflow("latin", font)).toBe(0);
});
