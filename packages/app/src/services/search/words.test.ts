import { expect, test } from "vitest";
import { shortenAroundMatch, splitAtMatches } from "./words";

test("only whole words are highlighted", () => {
  expect(splitAtMatches("The price of rice.", ["rice"])).toEqual(["The price of ", "rice", "."]);
});

test("an excerpt keeps a match that is far into the text", () => {
  const text = `${"before ".repeat(30)}urea${" after".repeat(30)}`;

  expect(shortenAroundMatch(text, ["urea"])).toMatch(/^…(before ){4}urea( after){6}…$/);
});
