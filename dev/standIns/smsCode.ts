import type { SmsCodeService } from "@neerbhoomi/app/src/services/platform/smsCode";

export const smsCode: SmsCodeService = { watchCodes: () => () => {} };
