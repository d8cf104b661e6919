import type {
  Alarm,
  NotificationPermission,
  NotificationsService,
} from "@neerbhoomi/app/src/services/platform/notifications";
import { getStandInOptions, registerStandInControls } from "../standInControls";

type NotificationData = Record<string, unknown>;

interface PhoneState {
  permission: NotificationPermission;
  /** What the user answers in the permission dialog. */
  answer: NotificationPermission;
  /** Null for a phone that has no push service. */
  pushToken: string | null;
  /** The notification that started the app. */
  launchData: NotificationData | null;
  alarms: Map<string, Alarm>;
}

const tapListeners = new Set<(data: NotificationData) => void>();
/** Keyed by the options object, so that each test gets a new phone. */
let phone: { options: unknown; state: PhoneState } | undefined;

function getPhoneState(): PhoneState {
  if (!phone || phone.options !== globalThis.standInOptions) {
    phone = {
      options: globalThis.standInOptions,
      state: {
        permission: "requestable",
        answer: "granted",
        pushToken: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
        launchData: null,
        alarms: new Map(),
        ...getStandInOptions<PhoneState>("notifications"),
      },
    };
  }
  return phone.state;
}

export const notifications: NotificationsService = {
  getPermission: async () => getPhoneState().permission,
  async requestPermission() {
    const state = getPhoneState();
    if (state.permission === "requestable") state.permission = state.answer;
    return state.permission;
  },
  async saveChannels() {},
  scheduleAlarm: async (id, alarm) => void getPhoneState().alarms.set(id, alarm),
  cancelAlarm: async (id) => void getPhoneState().alarms.delete(id),
  cancelAllAlarms: async () => getPhoneState().alarms.clear(),
  async fetchPushToken() {
    const { pushToken } = getPhoneState();
    if (!pushToken) throw new Error("the pushToken option of the notifications stand-in is null");
    return pushToken;
  },
  subscribeToTaps(listener) {
    const state = getPhoneState();
    if (state.launchData) listener(state.launchData);
    state.launchData = null;
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};

export const notificationControls = {
  changePhoneState: (changes: Partial<PhoneState>) => void Object.assign(getPhoneState(), changes),
  listAlarms: () => [...getPhoneState().alarms.values()],
  tapNotification: (data: NotificationData) => tapListeners.forEach((listener) => listener(data)),
};

registerStandInControls("notifications", notificationControls);
