import { ListGroup, ListRow, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SensorPicture } from "./SensorPicture";

const BENEFITS = [
  { name: "advice", icon: "water", tone: "water" },
  { name: "automatic", icon: "bluetooth", tone: "primary" },
  { name: "models", icon: "hardware-chip", tone: "neutral" },
] as const;

export function SensorIntroduction() {
  const { t } = useTranslation("sensor");
  return (
    <>
      <SensorPicture />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t("introduction.title")}
        </Text>
        <Text color="textSecondary">{t("introduction.message")}</Text>
      </View>
      <ListGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4, padding: 4 },
});
