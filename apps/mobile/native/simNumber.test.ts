import { showPhoneNumberHint } from "@shayrn/react-native-android-phone-number-hint";
import { simNumber } from "./simNumber";

jest.mock("@shayrn/react-native-android-phone-number-hint", () => ({
  showPhoneNumberHint: jest.fn(),
}));

test("the chosen number is returned", async () => {
  jest.mocked(showPhoneNumberHint).mockResolvedValue("+919876543210");
  expect(await simNumber.requestNumber()).toBe("+919876543210");
});

test("a declined prompt gives null", async () => {
  jest.mocked(showPhoneNumberHint).mockRejectedValue({ code: "USER_CANCELLED" });
  expect(await simNumber.requestNumber()).toBeNull();
});
