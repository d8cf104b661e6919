import { IconTile, Text, type IconName, type Tone } from "@neerbhoomi/ui";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface StepIntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepIntroduction({
  icon,
  tone = "primary",
  title,
  message,
}: StepIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: 16, paddingBottom: 12 },
  texts: { alignSelf: "stretch", gap: 6 },
});
