import { describe, expect, test } from "vitest";
import { en } from "./locales/en";
import { hi } from "./locales/hi";
import { ta } from "./locales/ta";

function flattenTexts(node: unknown, key = ""): [string, string][] {
  if (typeof node === "string") return [[key, node]];
  return Object.entries(node as object).flatMap(([name, child]) =>
    flattenTexts(child, `${key}.${name}`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const englishTexts = new Map(flattenTexts(en));

describe.each([
  { language: "hi", texts: flattenTexts(hi), foreignScript: /[\u0B80-\u0BFF]/ },
  { language: "ta", texts: flattenTexts(ta), foreignScript: /[\u0900-\u097F]/ },
])("$language", ({ texts, foreignScript }) => {
  test("has the keys of English", () => {
    expect(texts.map(([key]) => key).sort()).toEqual([...englishTexts.keys()].sort());
  });

  test("has the placeholders of English", () => {
    const mismatches = texts.filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(englishTexts.get(key) ?? "").join(),
    );
    expect(mismatches).toEqual([]);
  });

  test("has no empty text and none in the other language's script", () => {
    expect(texts.filter(([, text]) => text.trim() === "" || foreignScript.test(text))).toEqual([]);
  });
});
