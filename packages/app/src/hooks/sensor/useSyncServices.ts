import type { SyncServices } from "../../state/sensor/sensorSync";
import { useQueue } from "../queue/useQueue";
import { usePlatform } from "../usePlatform";

export function useSyncServices(): SyncServices {
  return { bluetooth: usePlatform().bluetooth, queue: useQueue() };
}
