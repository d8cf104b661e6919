import type { CrashReportsService } from "@neerbhoomi/app/src/services/platform/crashReports";

export const crashReports: CrashReportsService = {
  reportError: (error) => console.info("Crash report:", error),
};
