import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

const notificationTypes = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: "selection" | keyof typeof notificationTypes): void {
  void (kind === "selection" ? selectionAsync() : notificationAsync(notificationTypes[kind]));
}
