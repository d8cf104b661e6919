/** The server's alert topics and the pump timer, which are also the ids of the Android channels. */
type NotificationTopic = "weather" | "watering" | "pump";

/** "blocked" means that only the phone's settings can allow notifications. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface Alarm {
  title: string;
  body: string;
  data: Record<string, unknown>;
  delayMs: number;
}

export interface NotificationsService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the channels. Android shows no message whose channel does not exist. */
  saveChannels(names: Record<NotificationTopic, string>): Promise<void>;
  /** Shows `alarm` on the pump channel without a network. It replaces the one with the same id. */
  scheduleAlarm(id: string, alarm: Alarm): Promise<void>;
  cancelAlarm(id: string): Promise<void>;
  cancelAllAlarms(): Promise<void>;
  /** Rejects without a network, and on a phone that has no push service. */
  fetchPushToken(): Promise<string>;
  /** Reports the data of each tapped notification once, also of the one that started the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
