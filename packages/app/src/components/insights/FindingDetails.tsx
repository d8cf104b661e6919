import type { Schemas } from "@neerbhoomi/api";
import { Badge, Icon, Text, Touchable, type IconName } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isRatedFinding } from "../../services/insights/findings";
import { ActionList } from "./ActionList";
import { EvidenceSheet } from "./EvidenceSheet";
import { FindingLocation, type ZoneSelection } from "./FindingLocation";

const CONFIDENCE_ICONS: Record<Schemas["InsightConfidence"], IconName> = {
  high: "checkmark-done",
  medium: "checkmark",
  low: "help",
};

interface FindingDetailsProps extends ZoneSelection {
  finding: Schemas["InsightFinding"];
}

export function FindingDetails({ finding, ...selection }: FindingDetailsProps) {
  const { t } = useTranslation("insights");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { confidence, evidence } = finding;
  return (
    <>
      {evidence.some(({ stance }) => stance === "disagrees") && (
        <Badge label={t("disagreement")} icon="warning" tone="warning" />
      )}
      <Text color="textSecondary">{finding.summary}</Text>
      {finding.zoneIds.length > 0 && <FindingLocation finding={finding} {...selection} />}
      <ActionList actions={finding.actions} />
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
