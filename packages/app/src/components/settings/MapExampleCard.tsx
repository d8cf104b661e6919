import { Card, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FarmlandHero, type ExampleMap } from "../account/FarmlandHero";
import { ReadAloudButton } from "../ReadAloudButton";

export function MapExampleCard({ example }: { example: ExampleMap }) {
  const { t } = useTranslation("settings");
  const message = t(`help.${example}.message`);
  return (
    <Card isPadded={false}>
      <View aria-hidden style={styles.picture}>
        <FarmlandHero example={example} />
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text role="heading" variant="subheading" style={styles.title}>
            {t(`help.${example}.title`)}
          </Text>
          <ReadAloudButton text={message} />
        </View>
        <Text color="textSecondary">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 1.5, overflow: "hidden" },
  texts: { gap: 4, paddingTop: 12, paddingHorizontal: 16, paddingBottom: 16 },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
