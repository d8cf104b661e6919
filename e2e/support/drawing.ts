import { expect } from "@playwright/test";
import type { AppDriver } from "./appDriver";

type ViewportPoint = readonly [x: number, y: number];

/** Taps each of `points` on the drawing map, and waits for its corner to appear. */
export async function tapCorners(app: AppDriver, points: readonly ViewportPoint[]): Promise<void> {
  for (const [index, [x, y]] of points.entries()) {
    await app.page.touchscreen.tap(x, y);
    await expect(app.getButton("drawing:corner", { number: index + 1 })).toBeVisible();
  }
}

export function chooseOption(
  app: AppDriver,
  key: string,
  values?: Record<string, unknown>,
): Promise<void> {
  return app.page
    .getByRole("radio", { name: app.t(key, values), exact: true })
    .last()
    .tap();
}

/** Completes the first step of Add field with four corners at the phone's location. */
export async function drawBoundary(app: AppDriver): Promise<void> {
  await app.getButton("drawing:find.locate").tap();
  await expect(app.getText("drawing:tap.first")).toBeVisible();
  await tapCorners(app, [
    [66, 240],
    [276, 214],
    [286, 366],
    [80, 388],
  ]);
  await app.getButton("drawing:next").tap();
}
