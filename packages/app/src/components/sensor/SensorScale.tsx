import { ListGroup, ListRow, OptionSheet } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQueue } from "../../hooks/queue/useQueue";
import type { Sensor } from "../../services/sensor/sensor";

const SCALES = ["relative", "volumetric"] as const;

/** Asks how an unknown probe counts, or shows the answer and lets the farmer change it. */
export function SensorScale({ sensor: { fieldId, scale } }: { sensor: Sensor }) {
  const { t } = useTranslation("sensor");
  const queue = useQueue();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="speedometer"
          tone={scale ? "primary" : "warning"}
          title={t(scale ? `scale.${scale}.name` : "scale.question")}
          subtitle={t(scale ? `scale.${scale}.effect` : "scale.reason")}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("scale.question")}
        options={SCALES.map((value) => ({
          value,
          label: t(`scale.${value}.name`),
          description: t(`scale.${value}.test`),
        }))}
        value={scale}
        onSelect={(value) =>
          queue.enqueue("PATCH /fields/{fieldId}/sensor", {
            path: { fieldId },
            body: { scale: value },
          })
        }
      />
    </>
  );
}
