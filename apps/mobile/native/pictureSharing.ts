import type { PictureSharingService } from "@neerbhoomi/app/src/services/platform/pictureSharing";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

export const pictureSharing: PictureSharingService = {
  async shareView(view) {
    // iOS returns a path, and Android a file URI. The library deletes the file when the app ends.
    const path = (await captureRef(view, { format: "png" })).replace(/^file:\/\//, "");
    await shareAsync(`file://${path}`, { mimeType: "image/png", UTI: "public.png" });
  },
};
