import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { bluetooth } from "./bluetooth";
import { callAudio } from "./callAudio";
import { config } from "./config";
import { crashReports } from "./crashReports";
import { keyValueStore } from "./keyValueStore";
import { location } from "./location";
import { map } from "./map";
import { network } from "./network";
import { notifications } from "./notifications";
import { secureStore } from "./secureStore";
import { simNumber } from "./simNumber";
import { speech } from "./speech";
import { updates } from "./updates";

export const standInServices: PlatformServices = {
  bluetooth,
  callAudio,
  config,
  crashReports,
  keyValueStore,
  location,
  map,
  network,
  notifications,
  secureStore,
  simNumber,
  speech,
  updates,
};
