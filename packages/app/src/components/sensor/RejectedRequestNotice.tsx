import { SENSOR_ROUTES } from "../../services/sensor/sensor";
import { RejectedChangeNotice } from "../query/RejectedChangeNotice";

export function RejectedRequestNotice({ fieldId }: { fieldId: string }) {
  return <RejectedChangeNotice routes={SENSOR_ROUTES} fieldId={fieldId} errorNamespace="sensor" />;
}
