import type { Schemas } from "@neerbhoomi/api";
import { ChoiceGrid, ChoiceTile, IconTile, Sheet, type IconName, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useCheckActions } from "../../hooks/checks/useCheckActions";
import { useToday } from "../../hooks/useToday";
import type { Field } from "../../services/fields/field";
import { measureAreaFraction } from "../../services/satellite/heatmap";

type Outcome = Schemas["InspectionOutcome"];

/** The server's limit. If more of a field is no crop, its boundary is wrong. */
const MAX_NOT_CROP_FRACTION = 0.5;
const CHOICES: readonly { outcome: Outcome; icon: IconName; tone: Tone }[] = [
  { outcome: "dry", icon: "sunny", tone: "warning" },
  { outcome: "waterlogged", icon: "water", tone: "water" },
  { outcome: "pests", icon: "bug", tone: "danger" },
  { outcome: "yellow", icon: "leaf", tone: "warning" },
  { outcome: "nothing_wrong", icon: "checkmark-circle", tone: "primary" },
  { outcome: "not_crop", icon: "trail-sign", tone: "neutral" },
];

interface InspectionSheetProps {
  field: Field;
  finding: Schemas["FieldFinding"];
  isOpen: boolean;
  onClose: () => void;
}

/** Asks what the farmer saw at a finding. One tap answers, and the toast offers undo. */
export function InspectionSheet({ field, finding, isOpen, onClose }: InspectionSheetProps) {
  const { t } = useTranslation("insights");
  const today = useToday(field.timeZone);
  const { addInspection } = useCheckActions(field.id);
  const { zoneIds } = finding;
  const fraction = measureAreaFraction(field.zones, (zoneId) => zoneIds.includes(zoneId));
  const canBeNotCrop = fraction > 0 && fraction < MAX_NOT_CROP_FRACTION;

  function saveOutcome(outcome: Outcome) {
    addInspection({ date: today, zoneIds, outcome });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("inspection.title")}>
      <ChoiceGrid columnCount={2}>
        {CHOICES.filter(({ outcome }) => canBeNotCrop || outcome !== "not_crop").map(
          ({ outcome, ...appearance }) => (
            <ChoiceTile
              key={outcome}
              label={t(`inspection.outcomes.${outcome}`)}
              description={outcome === "not_crop" ? t("inspection.notCropHint") : undefined}
              picture={<IconTile {...appearance} size={52} />}
              isSelected={outcome === finding.outcome}
              onPress={() => saveOutcome(outcome)}
            />
          ),
        )}
      </ChoiceGrid>
    </Sheet>
  );
}
