import type { UpdatesService } from "@neerbhoomi/app/src/services/platform/updates";
import { reloadAppAsync } from "expo";
import { checkForUpdateAsync, fetchUpdateAsync, isEnabled, reloadAsync } from "expo-updates";

// In a build without a signing certificate, updates are disabled and these calls reject.
export const updates: UpdatesService = {
  async downloadUpdate() {
    if (!isEnabled) return false;
    const check = await checkForUpdateAsync();
    if (!check.isAvailable && !check.isRollBackToEmbedded) return false;
    const download = await fetchUpdateAsync();
    return download.isNew || download.isRollBackToEmbedded;
  },
  restartApp: () => (isEnabled ? reloadAsync() : reloadAppAsync()),
};
