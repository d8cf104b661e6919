import { expect, test } from "vitest";
import { i18n } from ".";
import { en } from "./locales/en";
import { translateError } from "./translateError";

test("the details of an error fill the placeholders of its message", () => {
  const error = { code: "code_wrong", details: { remainingTries: 3 } };
  expect(translateError(i18n, "account", error)).toBe("Wrong code. Tries left: 3.");
});

test("a code that the namespace lacks is looked up in common", () => {
  expect(translateError(i18n, "account", { code: "timeout" })).toBe(en.common.errors.timeout);
});

test("the programmer's message of an unknown error is not shown", () => {
  expect(translateError(i18n, "account", new TypeError("x is undefined"))).toBe(
    en.common.errors.unknown,
  );
});
