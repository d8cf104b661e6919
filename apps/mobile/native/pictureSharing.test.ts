import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { pictureSharing } from "./pictureSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

test.each(["/cache/view.png", "file:///cache/view.png"])(
  "%s is shared as a file URI",
  async (result) => {
    jest.mocked(captureRef).mockResolvedValue(result);

    await pictureSharing.shareView({} as View);

    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe("file:///cache/view.png");
  },
);
