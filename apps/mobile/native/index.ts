import type { PlatformServices } from "@neerbhoomi/app/src/services/platform/platformServices";
import { bluetooth } from "./bluetooth";
import { callAudio } from "./callAudio";
import { camera } from "./camera";
import { config } from "./config";
import { crashReports } from "./crashReports";
import { keyValueStore } from "./keyValueStore";
import { location } from "./location";
import { map } from "./map";
import { motion } from "./motion";
import { network } from "./network";
import { notifications } from "./notifications";
import { pictureSharing } from "./pictureSharing";
import { print } from "./print";
import { secureStore } from "./secureStore";
import { simNumber } from "./simNumber";
import { smsCode } from "./smsCode";
import { speech } from "./speech";
import { updates } from "./updates";
import { wakeLock } from "./wakeLock";

export const nativeServices: PlatformServices = {
  bluetooth,
  callAudio,
  camera,
  config,
  crashReports,
  keyValueStore,
  location,
  map,
  motion,
  network,
  notifications,
  pictureSharing,
  print,
  secureStore,
  simNumber,
  smsCode,
  speech,
  updates,
  wakeLock,
};
