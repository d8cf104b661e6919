import { EmptyState } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FarmlandHero } from "../account/FarmlandHero";

/** The empty state that asks for a first field. */
export function NoFieldState({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation("fields");
  const router = useRouter();
  return (
    <EmptyState
      picture={
        <View aria-hidden style={styles.frame}>
          <FarmlandHero />
        </View>
      }
      title={title}
      message={message}
      action={{ label: t("addField"), icon: "add", onPress: () => router.push("/field/new") }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: 264,
    height: 184,
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
  },
}));
