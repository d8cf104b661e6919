import type { SimNumberService } from "@neerbhoomi/app/src/services/platform/simNumber";
import { getStandInOptions } from "../standInControls";

export const simNumber: SimNumberService = {
  requestNumber: async () => getStandInOptions<{ phone: string }>("simNumber").phone ?? null,
};
