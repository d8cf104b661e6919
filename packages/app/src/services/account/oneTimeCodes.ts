import { ApiError } from "@neerbhoomi/api";

export const CODE_LENGTH = 6;
const RESEND_INTERVAL_SECONDS = 60;

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export interface CodeStatus {
  /** The time on the phone's clock from which another code can be sent. */
  resendAt: number;
  /** No message was sent, and the previous code has had too many wrong tries. */
  isLocked: boolean;
}

export async function requestCode(sendCode: () => Promise<unknown>): Promise<CodeStatus> {
  try {
    await sendCode();
    return { resendAt: Date.now() + RESEND_INTERVAL_SECONDS * 1000, isLocked: false };
  } catch (error) {
    // The earlier code still applies, as after a lost reply or a step back to the number.
    if (!hasErrorCode(error, "code_recently_sent", "code_locked")) throw error;
    return {
      resendAt: Date.now() + Number(error.details.retryAfterSeconds) * 1000,
      isLocked: error.code === "code_locked",
    };
  }
}
