import type { WakeLockService } from "@neerbhoomi/app/src/services/platform/wakeLock";

export const wakeLock: WakeLockService = { keepScreenAwake: () => () => {} };
