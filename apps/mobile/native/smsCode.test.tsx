import { CodeInput } from "@neerbhoomi/app/src/components/account/CodeInput";
import { act, render } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules } from "react-native";

const nativeModule = {
  startNativeSmsListener: jest.fn(),
  stopNativeSmsListener: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.ReactNativeSmsUserConsent = nativeModule;
const { smsCode }: typeof import("./smsCode") = require("./smsCode");

function renderCodeInput() {
  const onComplete = jest.fn();
  const flags = { isInvalid: false, isDisabled: false };
  const { unmount } = render(
    <CodeInput label="Code" {...flags} smsCode={smsCode} onComplete={onComplete} />,
  );
  return { onComplete, unmount };
}

/** As ReactNativeSmsUserConsentModule.java after the user's consent. */
function shareMessage(sms: string) {
  act(() => DeviceEventEmitter.emit("AKV_SMS_RETRIEVED", { sms }));
}

test.each([
  "042917 is your NeerBhoomi code. It is valid for 10 minutes.",
  "From 9876543210: आपका कोड 042917 है।",
])("the code in %j is submitted", (sms) => {
  const { onComplete } = renderCodeInput();

  shareMessage(sms);

  expect(onComplete.mock.calls).toEqual([["042917"]]);
});

test("a message without a code is ignored", () => {
  const { onComplete } = renderCodeInput();

  shareMessage("Your recharge of Rs 1499 is done");

  expect(onComplete).not.toHaveBeenCalled();
});

test("the consent dialog is not offered after the input has closed", () => {
  const { unmount } = renderCodeInput();
  nativeModule.stopNativeSmsListener.mockClear();

  unmount();

  expect(nativeModule.stopNativeSmsListener).toHaveBeenCalled();
});
