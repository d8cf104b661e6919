import { ApiError } from "@neerbhoomi/api";
import type { CrashReportsService } from "@neerbhoomi/app/src/services/platform/crashReports";
import { getCrashlytics, recordError, setAttribute } from "@react-native-firebase/crashlytics";
import { updateId } from "expo-updates";

const STACK_FRAME_PATTERN = /^\s+at .*$/gm;

/** A message can quote a phone number, a position or a transcript, so the type replaces it. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const redactedError = new Error(
    error instanceof ApiError ? `ApiError ${error.code}` : error.name,
  );
  const frames = error.stack?.replace(error.message, "").match(STACK_FRAME_PATTERN) ?? [];
  redactedError.stack = [redactedError.message, ...frames].join("\n");
  return redactedError;
}

// This call installs Crashlytics' handler of uncaught errors, which would send their messages.
const crashlytics = getCrashlytics();

if (crashlytics.isCrashlyticsCollectionEnabled) {
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  // Identifies the source map that resolves a report's frames.
  void setAttribute(crashlytics, "updateId", updateId ?? "none");
}

export const crashReports: CrashReportsService = {
  reportError: (error) => recordError(crashlytics, redactError(error)),
};
