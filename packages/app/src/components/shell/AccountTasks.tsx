import { useVisitRecording } from "../../hooks/farm/useAbsence";
import { useFirstFieldSelection } from "../../hooks/fields/useSelectedField";
import { useCrops } from "../../hooks/seasons/useCrops";
import { usePrefetch } from "../../hooks/session/usePrefetch";
import { NotificationTasks } from "../notifications/NotificationTasks";
import { SensorSync } from "../sensor/SensorSync";
import { StorageFullSheet } from "../sync/StorageFullSheet";

/** The work that goes on while an account is signed in, whichever screen is open. */
export function AccountTasks() {
  // Cached in advance, so that a field can be added without a network.
  useCrops();
  usePrefetch();
  useVisitRecording();
  useFirstFieldSelection();
  return (
    <>
      <SensorSync />
      <StorageFullSheet />
      <NotificationTasks />
    </>
  );
}
