import { expect, test } from "vitest";
import { html } from "./html";

test("text is escaped", () => {
  expect(String(html`<h1>${`<b>&"`}</h1>`)).toBe("<h1>&#60;b&#62;&#38;&#34;</h1>");
});

test("a value cannot leave its attribute", () => {
  expect(String(html`<i title="${`"'`}"></i>`)).toBe(`<i title="&#34;&#39;"></i>`);
});

test("nested markup is escaped once", () => {
  expect(String(html`<p>${[html`<b>${"&"}</b>`, "<"]}</p>`)).toBe("<p><b>&#38;</b>&#60;</p>");
});

test("false, null and undefined render nothing, and 0 renders", () => {
  expect(String(html`${[false, null, undefined, 0]}`)).toBe("0");
});
