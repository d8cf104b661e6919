import { getClockOffset, shiftDate } from "@neerbhoomi/dev/testing/clock";
import { test as baseTest, expect } from "@playwright/test";
import { AppDriver, type DisplayOptions } from "./appDriver";

shiftDate(getClockOffset());

export const test = baseTest.extend<DisplayOptions & { app: AppDriver }>({
  language: ["en", { option: true }],
  fontScale: [1, { option: true }],
  app: async ({ page, language, fontScale }, runTest, testInfo) => {
    const app = new AppDriver(page, { language, fontScale }, testInfo.project.name);
    await app.shiftClock(getClockOffset());
    await runTest(app);
    expect(app.consoleErrors, "console errors").toEqual([]);
  },
});

export { expect };
