import { expect, test } from "vitest";
import { searchCountries } from "./countries";

test.each(["nep", "नेपाल", "+977", "९७७"])("searchCountries(%j) finds Nepal", (query) => {
  expect(searchCountries(query)).toEqual(["NP"]);
});

test("India is the first suggestion", () => {
  expect(searchCountries("")[0]).toBe("IN");
});
