import type { View } from "react-native";

export interface PictureSharingService {
  /** Captures the mounted `view` as a PNG picture, and opens the system's share sheet. */
  shareView(view: View): Promise<void>;
}
