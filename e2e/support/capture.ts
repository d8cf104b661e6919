import { expect, type Page } from "@playwright/test";
import path from "node:path";
import { findDefects } from "./findDefects";

export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const MAX_VIEWPORT_HEIGHT = 4_000;

export interface CaptureOptions {
  /** Extends the viewport until the scrolling content is visible as a whole. */
  isFullHeight?: boolean;
}

export async function waitForStableFrame(): Promise<void> {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  }
}

function measureHiddenHeight(): number {
  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const scrollViews = [...root.querySelectorAll("div")].filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      !element.closest("[aria-hidden=true]"),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export async function captureScreen(
  page: Page,
  fileName: string,
  { isFullHeight }: CaptureOptions,
): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error("captureScreen requires a page with a fixed viewport");

  await page.evaluate(waitForStableFrame);
  if (isFullHeight) {
    const height = viewport.height + (await page.evaluate(measureHiddenHeight));
    await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_VIEWPORT_HEIGHT) });
    await page.evaluate(waitForStableFrame);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  const defects = await page.evaluate(findDefects);
  await page.setViewportSize(viewport);
  expect.soft(defects, `defects in ${fileName}`).toEqual([]);
}
