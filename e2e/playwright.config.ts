import { defineConfig } from "@playwright/test";
import type { DisplayOptions } from "./support/appDriver";
import { findChromium } from "./support/findChromium";

export default defineConfig<DisplayOptions>({
  globalSetup: "./support/globalSetup.ts",
  // Playwright empties its output directory, so concurrent runs each need their own.
  outputDir: (process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    contextOptions: { reducedMotion: "reduce" },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "benchmarks", testDir: "benchmarks" },
    { name: "screenshots-en", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-hi",
      testDir: "screenshots",
      use: { deviceScaleFactor: 2, language: "hi", colorScheme: "dark" },
    },
    {
      name: "screenshots-ta",
      testDir: "screenshots",
      use: {
        deviceScaleFactor: 2,
        language: "ta",
        fontScale: 1.3,
        viewport: { width: 360, height: 740 },
      },
    },
  ],
});
