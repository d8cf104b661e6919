import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,dev,scripts}/**/*.test.ts"],
    // East of UTC, so that a calendar date handled as an instant moves to another day.
    env: { TZ: "Asia/Kolkata" },
    testTimeout: 60_000,
  },
});
