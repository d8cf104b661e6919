import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUiLocalization } from "../localization";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  onBack: () => void;
  trailing?: ReactNode;
}

export function BackHeader({ title, subtitle, onBack, trailing }: BackHeaderProps) {
  const { labels } = useUiLocalization();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={labels.back} onPress={onBack} />
      <View style={styles.texts}>
        {title ? (
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.15}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={trailing ? 1 : 1.15}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingTop: 12,
    paddingBottom: 4,
    paddingHorizontal: theme.spacing.screen,
  },
  texts: { flex: 1 },
}));
