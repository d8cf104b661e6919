import { useValue } from "@legendapp/state/react";
import type { Schemas } from "@neerbhoomi/api";
import { playHaptic } from "@neerbhoomi/ui";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { computeGuidance } from "../../services/ar/guidance";
import type { Field } from "../../services/fields/field";
import type { ZoneCondition } from "../../services/satellite/heatmap";
import type { PoseStore } from "../../state/ar/poseStore";
import { InspectionButton } from "../checks/InspectionButton";
import { InspectionSheet } from "../checks/InspectionSheet";
import { PanelHeading } from "../drawing/PanelHeading";
import { ZONE_CLASS_APPEARANCES } from "../satellite/zoneClassAppearances";
import { Directions } from "./Directions";

type Finding = Schemas["FieldFinding"];

interface WalkStatusProps {
  field: Field;
  pose: PoseStore;
}

/** Where to walk, that the farmer has arrived, or why there is nowhere to walk to. */
export function WalkStatus({ field, pose }: WalkStatusProps) {
  // Kept here, so that the sheet stays open when GPS drifts out of the zone.
  const [finding, setFinding] = useState<Finding>();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(reachedFinding: Finding) {
    setFinding(reachedFinding);
    setIsOpen(true);
  }

  return (
    <>
      <WalkProgress field={field} pose={pose} onInspect={openSheet} />
      {finding && (
        <InspectionSheet
          field={field}
          finding={finding}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function WalkProgress({
  field,
  pose,
  onInspect,
}: WalkStatusProps & { onInspect: (finding: Finding) => void }) {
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
  if (!guidance) {
    const condition = field.overview.image?.condition ?? "covered";
    const isAboutSoil = condition === "watch" || condition === "stressed";
    return <ConditionHeading condition={isAboutSoil ? "healthy" : condition} />;
  }
  if (guidance.target === "field" || !hasArrived)
    return <Directions guidance={guidance} pose={pose} />;
  return (
    <>
      <ConditionHeading condition={guidance.target} />
      <InspectionButton finding={guidance.finding} onPress={() => onInspect(guidance.finding)} />
    </>
  );
}

function ConditionHeading({
  condition,
}: {
  condition: Exclude<ZoneCondition, "checked" | "not_crop">;
}) {
  const { t } = useTranslation("ar");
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
