import type { UpdatesService } from "@neerbhoomi/app/src/services/platform/updates";
import { getStandInOptions } from "../standInControls";

export const updates: UpdatesService = {
  downloadUpdate: async () =>
    getStandInOptions<{ hasUpdate: boolean }>("updates").hasUpdate ?? false,
  restartApp: async () => window.location.assign("/"),
};
