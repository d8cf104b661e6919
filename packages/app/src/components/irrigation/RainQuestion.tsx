import { Button, Notice } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNeighbourRain } from "../../hooks/farm/useNeighbourRain";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { Rain } from "../../services/irrigation/types";
import { NeighbourRainSwitch } from "../farm/NeighbourRainSwitch";
import { RainSheet } from "./RainSheet";
import { WrappingRow } from "./WrappingRow";

/** Asks about modelled `rain` that has cancelled a watering. */
export function RainQuestion({ field, rain }: { field: Field; rain: Rain }) {
  const { t } = useTranslation("irrigation");
  const { formatDate, formatMm } = useFormatters();
  const { saveRain } = useLogActions(field.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const neighbourRain = useNeighbourRain(field, true);

  function saveAnswer(answer: Rain) {
    saveRain(answer);
    neighbourRain.copyRain(answer);
  }

  const answers = [
    { label: t("actions.yes"), onPress: () => saveAnswer(rain) },
    { label: t("actions.no"), onPress: () => saveAnswer({ ...rain, rainMm: 0 }) },
    { label: t("rain.otherAmount"), onPress: () => setIsSheetOpen(true) },
  ];

  return (
    <Notice
      tone="water"
      icon="rainy"
      title={t("questions.rain", { day: formatDate(rain.date, "weekdayLong") })}
      message={t("rain.reason", { depth: formatMm(rain.rainMm, 0) })}
    >
      <NeighbourRainSwitch {...neighbourRain} />
      <WrappingRow>
        {answers.map((answer) => (
          <Button key={answer.label} {...answer} variant="secondary" size="compact" />
        ))}
      </WrappingRow>
      <RainSheet
        field={field}
        rain={{ date: rain.date }}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSave={saveRain}
      />
    </Notice>
  );
}
