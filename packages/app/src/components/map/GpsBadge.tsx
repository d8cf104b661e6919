import type { Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { Badge } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { classifySignal } from "../../services/location/gpsSignal";
import type { LocationFix } from "../../services/platform/location";

/** The accuracy of the newest fix. While that is unknown, it renders nothing. */
export function GpsBadge({ fix$ }: { fix$: Observable<LocationFix | null> }) {
  const { t } = useTranslation("drawing");
  const accuracyM = useValue(() => Math.ceil(fix$.get()?.accuracyM ?? Infinity));
  const isGood = useValue(() => classifySignal(fix$.get()) === "good");
  if (!Number.isFinite(accuracyM)) return null;
  return (
    <Badge
      icon={isGood ? "checkmark-circle" : "warning"}
      tone={isGood ? "primary" : "warning"}
      label={t("walk.accuracy", { value: accuracyM })}
    />
  );
}
