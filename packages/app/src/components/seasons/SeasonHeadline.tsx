import { Icon, Text, type IconName } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ReadAloudButton } from "../ReadAloudButton";

interface SeasonHeadlineProps {
  icon: IconName;
  status: string;
  headline: string;
  spokenText?: string;
}

/** The top of a gradient card about a season. */
export function SeasonHeadline({ icon, status, headline, spokenText }: SeasonHeadlineProps) {
  return (
    <View style={styles.texts}>
      <View style={styles.statusRow}>
        <Icon name={icon} size={20} color="onGradient" />
        <Text
          weight="semibold"
          color="onGradient"
          maxFontSizeMultiplier={1.1}
          style={styles.status}
        >
          {status}
        </Text>
        {spokenText ? <ReadAloudButton text={spokenText} variant="onGradient" /> : null}
      </View>
      <Text role="heading" variant="answer" color="onGradient">
        {headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8 },
  statusRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  status: { flex: 1 },
});
