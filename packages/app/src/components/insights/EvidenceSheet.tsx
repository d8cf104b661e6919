import type { Schemas } from "@neerbhoomi/api";
import { Badge, IconTile, ListGroup, Sheet, Text, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";
import { SOURCE_ICONS } from "./sourceIcons";

const STANCE_TONES: Record<Schemas["EvidenceStance"], Tone> = {
  supports: "primary",
  disagrees: "warning",
  context: "neutral",
};

interface EvidenceSheetProps {
  finding: Schemas["InsightFinding"];
  isOpen: boolean;
  onClose: () => void;
}

export function EvidenceSheet({ finding, isOpen, onClose }: EvidenceSheetProps) {
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("evidence")}>
      <Text color="textSecondary">{finding.title}</Text>
      <ListGroup>
        {finding.evidence.map(({ source, stance, date, text, figures }) => (
          <View key={text} accessible style={styles.row}>
            <IconTile icon={SOURCE_ICONS[source]} tone={STANCE_TONES[stance]} />
            <View style={styles.texts}>
              <Text variant="callout" color="textSecondary">
                {[t(`sources.${source}`), date && formatDate(date)].filter(Boolean).join(" · ")}
              </Text>
              <Text weight="medium">{text}</Text>
              {figures.length > 0 && (
                <Text variant="caption" color="textSecondary">
                  {figures.join("\n")}
                </Text>
              )}
              {stance === "disagrees" && (
                <Badge label={t("disagrees")} icon="warning" tone="warning" />
              )}
            </View>
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, paddingVertical: 12, paddingHorizontal: 16 },
  texts: { flex: 1, gap: 2 },
});
