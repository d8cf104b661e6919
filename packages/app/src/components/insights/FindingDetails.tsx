import type { Schemas } from "@neerbhoomi/api";
import { Badge, Icon, Text, Touchable, type IconName } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Field } from "../../services/fields/field";
import { isRatedFinding } from "../../services/insights/findings";
import { ActionList } from "./ActionList";
import { EvidenceSheet } from "./EvidenceSheet";
import { FindingButtons } from "./FindingButtons";
import { FindingLocation } from "./FindingLocation";
import { SourceTiles } from "./SourceTiles";

const CONFIDENCE_ICONS: Record<Schemas["InsightConfidence"], IconName> = {
  high: "checkmark-done",
  medium: "checkmark",
  low: "help",
};

export interface FindingProps {
  field: Field;
  finding: Schemas["InsightFinding"];
  onShowFinding: (finding: Schemas["InsightFinding"]) => void;
}

interface FindingDetailsProps extends FindingProps {
  /** The summary is a language model's own text. Otherwise it repeats the evidence sheet. */
  isReworded?: boolean;
}

export function FindingDetails({ field, finding, isReworded, onShowFinding }: FindingDetailsProps) {
  const { t } = useTranslation("insights");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { confidence, evidence } = finding;
  return (
    <>
      <SourceTiles sources={finding.sources} />
      {evidence.some(({ stance }) => stance === "disagrees") && (
        <Badge label={t("disagreement")} icon="warning" tone="warning" />
      )}
      {(isReworded || finding.sources.length === 0) && (
        <Text variant="callout" color="textSecondary">
          {finding.summary}
        </Text>
      )}
      <ActionList actions={finding.actions} />
      <FindingButtons field={field} finding={finding} />
      <FindingLocation finding={finding} onPress={() => onShowFinding(finding)} />
      {isRatedFinding(finding) && (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.evidenceRow}>
          <View>
            <Badge
              label={t(`confidence.${confidence}`)}
              icon={CONFIDENCE_ICONS[confidence]}
              tone={confidence === "high" ? "primary" : "neutral"}
            />
          </View>
          <View style={styles.link}>
            <Text weight="semibold" color="primary">
              {t("evidence")}
            </Text>
            <Icon name="chevron-forward" size={18} color="primary" />
          </View>
        </Touchable>
      )}
      <EvidenceSheet finding={finding} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  evidenceRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  link: { flexDirection: "row", alignItems: "center", gap: 2 },
}));
