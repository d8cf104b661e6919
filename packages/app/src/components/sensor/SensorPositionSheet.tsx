import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
  playHaptic,
  SectionTitle,
  Sheet,
} from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentPosition } from "../../hooks/drawing/useCurrentPosition";
import { useQueue } from "../../hooks/queue/useQueue";
import type { Field } from "../../services/fields/field";
import {
  createLocalPlane,
  listCorners,
  roundPosition,
  type Position,
} from "../../services/geometry/plane";
import { containsPoint } from "../../services/geometry/polygon";
import { ZoneMap } from "../map/ZoneMap";

const PLACEMENT_TIPS = [
  { name: "spot", icon: "locate" },
  { name: "depth", icon: "arrow-down" },
  { name: "protection", icon: "umbrella" },
] as const;

interface SensorPositionSheetProps {
  field: Field;
  savedPosition: Position | null;
  isOpen: boolean;
  onClose: () => void;
}

function isInField(field: Field, position: Position): boolean {
  const { project } = createLocalPlane(position);
  return containsPoint(listCorners(field.boundary).map(project), project(position));
}

export function SensorPositionSheet({
  field,
  savedPosition,
  isOpen,
  onClose,
}: SensorPositionSheetProps) {
  const { t } = useTranslation(["sensor", "common"]);
  const queue = useQueue();
  const [draft, setDraft] = useState<Position | null>(null);
  const [isOutside, setIsOutside] = useState(false);
  const { isLocating, failure, locatePhone, clearFailure } = useCurrentPosition(proposePosition);
  const hintKey = isOutside ? "outside" : "hint";
  const position = draft ?? savedPosition;

  function proposePosition(proposal: Position) {
    const isInside = isInField(field, proposal);
    setIsOutside(!isInside);
    if (!isInside) return;
    playHaptic("selection");
    setDraft(roundPosition(proposal));
  }

  function closeSheet() {
    setDraft(null);
    setIsOutside(false);
    clearFailure();
    onClose();
  }

  function savePosition() {
    queue.enqueue("PATCH /fields/{fieldId}/sensor", {
      path: { fieldId: field.id },
      body: { position },
    });
    playHaptic("success");
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("position.title")}
      isTall
      footer={
        <Button label={t("common:actions.save")} isDisabled={!draft} onPress={savePosition} />
      }
    >
      <Card isPadded={false}>
        <ZoneMap
          boundary={field.boundary}
          zones={[]}
          label={t("position.hint")}
          height={210}
          marker={position ? { ...position, icon: "bluetooth" } : undefined}
          onPress={(tap) => {
            clearFailure();
            proposePosition(tap.position);
          }}
        />
      </Card>
      <Notice
        tone={failure || isOutside ? "warning" : "neutral"}
        message={t(`position.${failure ? "noLocation" : hintKey}`)}
      />
      <Button
        label={t("position.useLocation")}
        icon="navigate"
        variant="tonal"
        isLoading={isLocating}
        onPress={locatePhone}
      />
      <SectionTitle>{t("placement.title")}</SectionTitle>
      <ListGroup>
        {PLACEMENT_TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="primary"
            title={t(`placement.${name}.title`)}
            subtitle={t(
              name === "spot" && field.irrigationType === "drip"
                ? "placement.spot.dripMessage"
                : `placement.${name}.message`,
            )}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
