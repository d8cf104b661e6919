/** The server's alert topics, which are also the ids of the Android channels. */
type NotificationTopic = "weather" | "watering";

/** "blocked" means that only the phone's settings can allow notifications. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface NotificationsService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the channels. Android shows no message whose channel does not exist. */
  saveChannels(names: Record<NotificationTopic, string>): Promise<void>;
  /** Rejects without a network, and on a phone that has no push service. */
  fetchPushToken(): Promise<string>;
  /** Reports the data of each tapped notification once, also of the one that started the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
