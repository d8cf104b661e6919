import { expect, test } from "vitest";
import { detectCountry, parsePhone } from "./phoneNumbers";

test.each([
  "9876543210",
  "98765 43210",
  "098765-43210",
  "919876543210",
  "+91 98765 43210",
  "९८७६५४३२१०",
])("parsePhone reads %j", (text) => {
  expect(parsePhone(text, "IN")?.number).toBe("+919876543210");
});

test("a typed calling code overrides the chosen country", () => {
  expect(parsePhone("+971 50 123 4567", "IN")?.country).toBe("AE");
});

test.each(["", "98765", "987654321", "phone"])("parsePhone refuses %j", (text) => {
  expect(parsePhone(text, "IN")).toBeNull();
});

test.each([
  ["Asia/Kolkata", "US", "IN"],
  ["Asia/Dubai", "AE", "AE"],
  [null, null, "IN"],
])("time zone %s and region %s give country %s", (timeZone, regionCode, expected) => {
  expect(detectCountry(timeZone, regionCode)).toBe(expected);
});
