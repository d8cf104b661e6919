import { Notice } from "@neerbhoomi/ui";
import { useWaitingWarning } from "../../hooks/operations/useOperationAdvice";
import type { Field } from "../../services/fields/field";

/** Renders nothing unless a harvest on `date` would follow a spray too soon. */
export function WaitingPeriodNotice({ field, date }: { field: Field; date: string }) {
  const warning = useWaitingWarning(field, date);
  if (!warning) return null;
  return <Notice tone="danger" icon="warning" title={warning.title} message={warning.detail} />;
}
