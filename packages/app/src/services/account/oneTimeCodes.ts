import { ApiError } from "@neerbhoomi/api";

export const CODE_LENGTH = 6;
const RESEND_INTERVAL_SECONDS = 60;

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Asks for a code, and returns the time on the phone's clock from which another can be sent. */
export async function requestCode(sendCode: () => Promise<unknown>): Promise<number> {
  let waitSeconds = RESEND_INTERVAL_SECONDS;
  try {
    await sendCode();
  } catch (error) {
    // The earlier code is still valid, as after a lost reply or a step back to the number.
    if (!hasErrorCode(error, "code_recently_sent")) throw error;
    waitSeconds = Number(error.details.retryAfterSeconds);
  }
  return Date.now() + waitSeconds * 1000;
}
