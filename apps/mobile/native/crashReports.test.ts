import { ApiError } from "@neerbhoomi/api";
import { recordError, setAttribute } from "@react-native-firebase/crashlytics";

jest.mock("expo-updates", () => ({ updateId: "update-1" }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const PERSONAL_TEXT = "+919876543210 said: my wheat is dry\n  at 30.9123, 75.8456";
const FRAME = "    at FieldCard (address at index.android.bundle:1:52011)";

const crashlyticsHandler = jest.fn();
ErrorUtils.setGlobalHandler(crashlyticsHandler);
const { crashReports } = require("./crashReports");

function createHermesError() {
  const error = new TypeError(PERSONAL_TEXT);
  error.stack = `TypeError: ${PERSONAL_TEXT}\n${FRAME}`;
  return error;
}

function reportError(error: unknown) {
  crashReports.reportError(error);
  const { message, stack } = jest.mocked(recordError).mock.lastCall[1];
  return { message, stack };
}

test("a report holds the error's type and frames, and not its message", () => {
  expect(reportError(createHermesError())).toEqual({
    message: "TypeError",
    stack: `TypeError\n${FRAME}`,
  });
});

test("an API error is reported by its code", () => {
  expect(reportError(new ApiError("not_found", PERSONAL_TEXT)).message).toBe("ApiError not_found");
});

test("a thrown string is reported by its type", () => {
  expect(reportError(PERSONAL_TEXT).message).toBe("Thrown string");
});

test("an uncaught error reaches Crashlytics' handler without its message", () => {
  ErrorUtils.getGlobalHandler()(createHermesError(), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("TypeError"), true);
});

test("reports name the update that is running", () => {
  expect(setAttribute).toHaveBeenCalledWith(expect.anything(), "updateId", "update-1");
});
