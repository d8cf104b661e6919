import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

/** The audio focus, the output device and the proximity lock, which are held for a whole call. */
interface CallRouting {
  requestHeadsetAccess(): Promise<unknown>;
  startRouting(): Promise<void>;
  /** Takes the audio back from an app that has interrupted the call. */
  requestFocus(): void;
  /** True selects the loudspeaker only while no headset is connected. */
  setSpeakerOn(isOn: boolean): Promise<void>;
  stopRouting(): Promise<void>;
}

/** Constants of Android's AudioManager. A loss that allows ducking is only a notification's sound. */
const AUDIOFOCUS_GAIN = 1;
const AUDIOFOCUS_LOSSES = [-1, -2];
const ANDROID_12_API_LEVEL = 31;

/** "video" prefers a headset and then the loudspeaker. A second start only requests the focus. */
function startInCallManager(): void {
  InCallManager.start({ media: "video" });
}

const androidRouting: CallRouting = {
  requestHeadsetAccess: async () =>
    Number(Platform.Version) >= ANDROID_12_API_LEVEL &&
    PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT"),
  async startRouting() {
    // In any other mode, expo-audio takes the focus for each reply and then releases it. It also
    // resets the phone's audio mode, so it must come first.
    await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
    startInCallManager();
  },
  requestFocus: startInCallManager,
  // The documented null selects the default route, but the library's types omit it.
  setSpeakerOn: async (isOn) =>
    InCallManager.setForceSpeakerphoneOn((isOn ? null : false) as boolean),
  stopRouting: async () => InCallManager.stop(),
};

/** An active audio session holds the focus, and iOS itself prefers a headset. */
const iosRouting: CallRouting = {
  async requestHeadsetAccess() {},
  async startRouting() {
    await iosRouting.setSpeakerOn(true);
    await setIsAudioActiveAsync(true);
  },
  // Starting the capture activates the session again.
  requestFocus() {},
  async setSpeakerOn(isOn) {
    if (isOn) InCallManager.stopProximitySensor();
    else InCallManager.startProximitySensor();
    await setAudioModeAsync({
      interruptionMode: "doNotMix",
      allowsRecording: true,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: !isOn,
    });
  },
  async stopRouting() {
    InCallManager.stopProximitySensor();
    await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
    await setIsAudioActiveAsync(false);
  },
};

export const callRouting = Platform.OS === "android" ? androidRouting : iosRouting;

/** iOS sends no such event: it silences the app by itself. */
export function watchInterruptions(listener: (isInterrupted: boolean) => void): () => void {
  const subscription = DeviceEventEmitter.addListener(
    "onAudioFocusChange",
    ({ eventCode }: { eventCode: number }) => {
      if (eventCode === AUDIOFOCUS_GAIN) listener(false);
      if (AUDIOFOCUS_LOSSES.includes(eventCode)) listener(true);
    },
  );
  return () => subscription.remove();
}
