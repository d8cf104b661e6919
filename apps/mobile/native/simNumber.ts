import type { SimNumberService } from "@neerbhoomi/app/src/services/platform/simNumber";
import { Platform } from "react-native";

type PhoneNumberHint = typeof import("@shayrn/react-native-android-phone-number-hint");

export const simNumber: SimNumberService = {
  async requestNumber() {
    if (Platform.OS !== "android") return null;
    // Required here, because the import throws where the native module is not implemented.
    const hint: PhoneNumberHint = require("@shayrn/react-native-android-phone-number-hint");
    // It rejects when the user declines, the SIM stores no number or Play services are missing.
    return hint.showPhoneNumberHint({ showGuidanceDialog: false }).catch(() => null);
  },
};
