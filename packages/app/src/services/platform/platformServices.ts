import type { BluetoothService } from "./bluetooth";
import type { CallAudioService } from "./callAudio";
import type { ConfigService } from "./config";
import type { CrashReportsService } from "./crashReports";
import type { KeyValueStoreService } from "./keyValueStore";
import type { LocationService } from "./location";
import type { MapService } from "./map";
import type { NetworkService } from "./network";
import type { NotificationsService } from "./notifications";
import type { SecureStoreService } from "./secureStore";
import type { SimNumberService } from "./simNumber";
import type { SpeechService } from "./speech";
import type { UpdatesService } from "./updates";

/** Everything that needs a native module. An entry point hands these in. */
export interface PlatformServices {
  bluetooth: BluetoothService;
  callAudio: CallAudioService;
  config: ConfigService;
  crashReports: CrashReportsService;
  keyValueStore: KeyValueStoreService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationsService;
  secureStore: SecureStoreService;
  simNumber: SimNumberService;
  speech: SpeechService;
  updates: UpdatesService;
}
