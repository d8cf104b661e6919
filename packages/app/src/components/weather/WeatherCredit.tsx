import { Icon, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const PROVIDER_URL = "https://open-meteo.com/";

/** Open-Meteo's licence requires this link on every screen that shows its data. */
export function WeatherCredit() {
  const { t } = useTranslation("weather");
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(PROVIDER_URL)} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t("credit")}
      </Text>
      <Icon name="open-outline" size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginTop: -12,
    marginBottom: -8,
    paddingHorizontal: 4,
  },
  text: { flexShrink: 1 },
}));
