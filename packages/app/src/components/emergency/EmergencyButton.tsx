import { Card, ListRow } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function EmergencyButton() {
  const { t } = useTranslation("emergency");
  const router = useRouter();
  return (
    <View style={styles.container}>
      <Card isPadded={false}>
        <ListRow
          icon="medkit"
          tone="danger"
          title={t("title")}
          onPress={() => router.push("/emergency")}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingTop: 8, paddingHorizontal: theme.spacing.screen },
}));
