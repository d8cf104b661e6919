import * as Notifications from "expo-notifications";
import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler() {},
}));

const library = jest.mocked(Notifications);
const data: Record<string, unknown> = { topic: "weather", fieldId: "field-1" };
const response = {
  notification: { request: { content: { data } } },
} as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: true, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission %j is %s", async (permission, expected) => {
  library.getPermissionsAsync.mockResolvedValueOnce(
    permission as Notifications.NotificationPermissionsStatus,
  );
  expect(await notifications.getPermission()).toBe(expected);
});

test("each topic has a channel, and only the reminder does not interrupt", async () => {
  await notifications.saveChannels({ weather: "Storms", watering: "Reminder", pump: "Timer" });
  expect(library.setNotificationChannelAsync.mock.calls).toEqual([
    ["weather", { name: "Storms", importance: Notifications.AndroidImportance.HIGH }],
    ["watering", { name: "Reminder", importance: Notifications.AndroidImportance.DEFAULT }],
    ["pump", { name: "Timer", importance: Notifications.AndroidImportance.HIGH }],
  ]);
});

test("a tap is reported with its data", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  expect(listener.mock.calls).toEqual([[data]]);
});

test("the tap that started the app is reported and cleared", () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(response);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[data]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("an alarm is scheduled by the phone's own clock", async () => {
  jest.spyOn(Date, "now").mockReturnValueOnce(1_000);

  await notifications.scheduleAlarm("field-1", { title: "Stop", body: "", data, delayMs: 60_000 });

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: "date",
    date: 61_000,
    channelId: "pump",
  });
});
