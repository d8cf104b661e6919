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

export async function chooseCrop(app: AppDriver, cropCode: string): Promise<void> {
  const name = await app.fetchCropName(cropCode);
  await app.page.getByRole("radio", { name, exact: true }).last().tap();
}

/** Answers the date question, and confirms the date if today's season makes it unusual. */
export async function chooseSowingDate(app: AppDriver, key: string): Promise<void> {
  await chooseOption(app, key);
  await expect(app.getText(key)).toBeHidden();
  const confirmation = app.getButton("seasons:date.confirm");
  if (await confirmation.isVisible()) await confirmation.tap();
}

/** Answers the questions of Add field with flood-irrigated wheat that is two months old. */
export async function answerQuestions(app: AppDriver): Promise<void> {
  await chooseCrop(app, "wheat");
  await chooseSowingDate(app, "seasons:ages.twoMonths");
  await chooseOption(app, "fields:irrigationTypes.flood");
  await chooseOption(app, "common:ages.days", { count: 7 });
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
