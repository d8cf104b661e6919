import type { Schemas } from "@neerbhoomi/api";
import { Icon, Text, toneColors, type Tone } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SOURCE_ICONS } from "./sourceIcons";

const TONES: Record<Schemas["SourceTone"], Tone> = {
  good: "primary",
  warning: "warning",
  neutral: "neutral",
};

/** What each source says, side by side. */
export function SourceTiles({ sources }: { sources: readonly Schemas["InsightSource"][] }) {
  const { t } = useTranslation("insights");
  if (sources.length === 0) return null;
  return (
    <View style={styles.row}>
      {sources.map(({ source, tone, text }) => (
        <View key={source} accessible style={styles.tile(TONES[tone])}>
          <View style={styles.name}>
            <Icon name={SOURCE_ICONS[source]} size={13} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t(source === "balance" ? "weather" : `sources.${source}`)}
            </Text>
          </View>
          <Text variant="callout" weight="semibold" color={toneColors[TONES[tone]].foreground}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: (tone: Tone) => ({
    flexGrow: 1,
    maxWidth: "100%",
    paddingVertical: 6,
    paddingHorizontal: 8,
    borderRadius: 12,
    borderCurve: "continuous",
    backgroundColor: theme.colors[toneColors[tone].background],
  }),
  name: { flexDirection: "row", alignItems: "center", gap: 4 },
}));
