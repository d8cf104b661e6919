import type { WakeLockService } from "@neerbhoomi/app/src/services/platform/wakeLock";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lockCount = 0;

export const wakeLock: WakeLockService = {
  keepScreenAwake() {
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    // Both calls reject on Android while the app has no activity.
    const activation = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },
};
