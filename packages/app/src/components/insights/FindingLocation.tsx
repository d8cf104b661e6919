import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFormatters } from "../../hooks/useFormatters";

interface FindingLocationProps {
  finding: Schemas["InsightFinding"];
  onPress: () => void;
}

/** Where a finding is, and how it has changed since it was first seen. */
export function FindingLocation({ finding, onPress }: FindingLocationProps) {
  const { t } = useTranslation("insights");
  const { formatDate } = useFormatters();
  const { location, trend, firstSeenDate } = finding;
  if (!trend || !firstSeenDate) return null;
  return (
    <Touchable accessibilityHint={t("showOnMap")} onPress={onPress} style={styles.row}>
      <Icon name="locate" size={22} color="primary" />
      <View style={styles.texts}>
        <Text variant="callout" weight="semibold">
          {location}
        </Text>
        <Text variant="caption" color={trend === "growing" ? "warning" : "textSecondary"}>
          {t(`trends.${trend}`, { date: formatDate(firstSeenDate) })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 2,
  },
  texts: { flex: 1 },
}));
