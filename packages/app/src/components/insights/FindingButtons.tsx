import type { Schemas } from "@neerbhoomi/api";
import { Button, Notice } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenCall } from "../../hooks/call/useCallRoute";
import { useSoilCheckAdvice } from "../../hooks/checks/useSoilCheckAdvice";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Field } from "../../services/fields/field";
import { InspectionButton } from "../checks/InspectionButton";
import { InspectionSheet } from "../checks/InspectionSheet";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";

interface FindingButtonsProps {
  field: Field;
  finding: Schemas["InsightFinding"];
}

/** A finding in the image is settled by a look at the crop, and one about the soil by hand. */
export function FindingButtons({ field, finding }: FindingButtonsProps) {
  const { t } = useTranslation("insights");
  const openCall = useOpenCall();
  const isOnline = useIsOnline();
  const isPonded = useSoilCheckAdvice(field)?.isPonded;
  const [isOpen, setIsOpen] = useState(false);
  const { condition, indexName, outcome, sources } = finding;
  const isProblem = condition === "stressed" || condition === "watch";
  const canAnswer = outcome !== null || (isProblem && (indexName !== null || !isPonded));
  const isAnswerQueued = outcome && !sources.some(({ source }) => source === "farmer");
  const sheetProps = { field, isOpen, onClose: () => setIsOpen(false) };

  return (
    <>
      {isAnswerQueued && (
        <Notice
          tone="primary"
          message={t("inspection.queued", { outcome: t(`inspection.outcomes.${outcome}`) })}
        />
      )}
      <View style={styles.row}>
        {canAnswer && (
          <InspectionButton finding={finding} onPress={() => setIsOpen(true)} style={styles.main} />
        )}
        <Button
          label={t("ask")}
          icon="mic"
          variant="tonal"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => openCall({ fieldId: field.id, question: "health" })}
          style={styles.ask}
        />
      </View>
      {indexName ? (
        <InspectionSheet finding={finding} {...sheetProps} />
      ) : (
        <SoilCheckSheet {...sheetProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 4 },
  main: { flexGrow: 4 },
  ask: { flexGrow: 1 },
});
