import type { BluetoothService } from "./bluetooth";
import type { CallAudioService } from "./callAudio";
import type { CameraService } from "./camera";
import type { ConfigService } from "./config";
import type { CrashReportsService } from "./crashReports";
import type { KeyValueStoreService } from "./keyValueStore";
import type { LocationService } from "./location";
import type { MapService } from "./map";
import type { MotionService } from "./motion";
import type { NetworkService } from "./network";
import type { NotificationsService } from "./notifications";
import type { PictureSharingService } from "./pictureSharing";
import type { PrintService } from "./print";
import type { SecureStoreService } from "./secureStore";
import type { SimNumberService } from "./simNumber";
import type { SmsCodeService } from "./smsCode";
import type { SpeechService } from "./speech";
import type { UpdatesService } from "./updates";
import type { WakeLockService } from "./wakeLock";

/** Everything that needs a native module. An entry point hands these in. */
export interface PlatformServices {
  bluetooth: BluetoothService;
  callAudio: CallAudioService;
  camera: CameraService;
  config: ConfigService;
  crashReports: CrashReportsService;
  keyValueStore: KeyValueStoreService;
  location: LocationService;
  map: MapService;
  motion: MotionService;
  network: NetworkService;
  notifications: NotificationsService;
  pictureSharing: PictureSharingService;
  print: PrintService;
  secureStore: SecureStoreService;
  simNumber: SimNumberService;
  smsCode: SmsCodeService;
  speech: SpeechService;
  updates: UpdatesService;
  wakeLock: WakeLockService;
}
