import { expect, test } from "@playwright/test";
import { findDefects } from "../support/findDefects";

test("the screenshot check reports each kind of defect", async ({ page }) => {
  await page.setContent(`
    <div>Correct</div>
    <div>NaN mm</div>
    <div style="width: 20px; overflow: hidden">Clipped</div>
    <div style="width: 30px; overflow-wrap: anywhere">Broken</div>
    <div style="color: #999">Pale</div>
    <button style="width: 48px; height: 48px"></button>
    <button style="width: 48px; height: 30px">Add</button>`);

  expect(await page.evaluate(findDefects)).toEqual([
    'unfilled value in "NaN mm"',
    'clipped or overflowing text "Clipped"',
    'line break inside the word "Broken" of "Broken"',
    'contrast 2.85 of "Pale"',
    expect.stringContaining("unlabelled control"),
    'touch target 48x30 of "Add"',
  ]);
});
