import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { computeGuidance } from "../../services/ar/guidance";
import type { Field } from "../../services/fields/field";
import type { PoseStore } from "../../state/ar/poseStore";
import { PanelHeading } from "../drawing/PanelHeading";
import { ZONE_CLASS_APPEARANCES } from "../satellite/zoneClassAppearances";
import { Directions } from "./Directions";

/** Where to walk, that the farmer has arrived, or why there is nowhere to walk to. */
export function WalkStatus({ field, pose }: { field: Field; pose: PoseStore }) {
  const { t } = useTranslation("ar");
  const fix = useValue(pose.fix$);
  const guidance = fix && computeGuidance(field, fix);

  // A walking farmer watches the path, not the screen.
  const hasArrived = guidance?.distanceM === 0;
  useEffect(() => {
    if (hasArrived) playHaptic("success");
  }, [hasArrived]);

  if (!fix)
    return (
      <PanelHeading icon="locate" title={t("searching.title")} message={t("searching.message")} />
    );
  if (guidance && !hasArrived) return <Directions guidance={guidance} pose={pose} />;

  const condition = field.overview.image?.condition ?? "covered";
  const { name, color } = ZONE_CLASS_APPEARANCES[condition];
  return (
    <PanelHeading
      icon={name}
      color={color}
      title={t(`conditions.${condition}.title`)}
      message={t(`conditions.${condition}.message`)}
    />
  );
}
