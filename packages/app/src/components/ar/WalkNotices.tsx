import { useValue } from "@legendapp/state/react";
import { Notice, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import type { ArAccess } from "../../hooks/ar/useArAccess";
import { useFormatters } from "../../hooks/useFormatters";
import { useOpenSettings } from "../../hooks/useOpenSettings";
import { useToday } from "../../hooks/useToday";
import { countDaysBetween } from "../../services/calendarDates";
import type { Field } from "../../services/fields/field";
import { classifySignal } from "../../services/location/gpsSignal";
import type { PoseStore } from "../../state/ar/poseStore";

export function WeakSignalNotice({ pose }: { pose: PoseStore }) {
  const { t } = useTranslation("ar");
  const isWeak = useValue(() => classifySignal(pose.fix$.get()) === "weak");
  return isWeak && <Notice tone="warning" icon="navigate" message={t("weakSignal")} />;
}

/** Says why the map replaces the camera. With a working camera, it renders nothing. */
export function FallbackNotice({ access, onRetry }: { access: ArAccess; onRetry: () => void }) {
  const { t } = useTranslation(["ar", "common"]);
  const openSettings = useOpenSettings(onRetry);
  const { camera, hasCompass } = access;
  if (!hasCompass) return <Notice icon="compass" message={t("noCompass")} />;
  if (camera === null || camera === "granted") return null;

  const actions = {
    denied: { label: t("camera.allow"), onPress: onRetry },
    blocked: { label: t("common:actions.openSettings"), onPress: openSettings },
    unavailable: { label: t("common:actions.retry"), onPress: onRetry },
  };
  return <Notice icon="camera" message={t(`camera.${camera}`)} action={actions[camera]} />;
}

/** The source and the age of the colours. */
export function ImageCaption({ field }: { field: Field }) {
  const { t } = useTranslation(["ar", "satellite"]);
  const { formatDate } = useFormatters();
  const today = useToday(field.timeZone);
  const { image } = field.overview;
  if (!image) return null;

  const ageDays = countDaysBetween(image.date, today);
  const parts = [
    t("image", { date: formatDate(image.date) }),
    ageDays > 0 && t("satellite:guidance.age", { count: ageDays }),
    image.zoneLevels.includes(null) && t("coveredZones"),
  ];
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
      {parts.filter(Boolean).join(" · ")}
    </Text>
  );
}
