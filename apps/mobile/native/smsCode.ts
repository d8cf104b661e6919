import {
  retrieveVerificationCode,
  startSmsHandling,
} from "@eabdullazyanov/react-native-sms-user-consent";
import { CODE_LENGTH } from "@neerbhoomi/app/src/services/account/oneTimeCodes";
import type { SmsCodeService } from "@neerbhoomi/app/src/services/platform/smsCode";
import { Platform } from "react-native";

/** A gateway can add a longer number to the message, such as its sender's. */
const CODE_PATTERN = String.raw`\b\d{${CODE_LENGTH}}\b`;

/** Android's SMS User Consent API needs no permission and no hash of the app in the message. */
export const smsCode: SmsCodeService = {
  watchCodes(listener) {
    // iOS offers the code above the keyboard.
    if (Platform.OS !== "android") return () => {};
    return startSmsHandling((event) => {
      const code = retrieveVerificationCode(event?.sms ?? "", CODE_PATTERN);
      if (code) listener(code);
    });
  },
};
