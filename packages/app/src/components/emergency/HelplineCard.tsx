import type { Schemas } from "@neerbhoomi/api";
import { Button, GradientCard, Icon, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDialer } from "../../hooks/useDialer";
import { HELPLINES, type Helpline } from "../../services/emergency/firstAid";

/** Someone in despair gets a calm card instead of an alarm. */
const APPEARANCES = {
  ambulance: { icon: "medkit", gradient: "emergency", variant: "onEmergencyGradient" },
  counselling: { icon: "heart", gradient: "crop", variant: "onCropGradient" },
  vet: { icon: "paw", gradient: "emergency", variant: "onEmergencyGradient" },
} as const;

interface HelplineCardProps {
  helpline: Helpline;
  /** The language that the farmer spoke. The default is the app's. */
  language?: Schemas["Language"];
}

export function HelplineCard({ helpline, language }: HelplineCardProps) {
  const { t } = useTranslation("emergency", { lng: language });
  const dialPhone = useDialer();
  const { phone, fallbackPhone } = HELPLINES[helpline];
  const { icon, gradient, variant } = APPEARANCES[helpline];
  return (
    <GradientCard gradient={gradient}>
      <View style={styles.label}>
        <Icon name={icon} size={20} color="onGradient" />
        <Text weight="semibold" color="onGradient" style={styles.labelText}>
          {t(`helplines.${helpline}.label`)}
        </Text>
      </View>
      <Text role="heading" variant="title" color="onGradient" maxFontSizeMultiplier={1.15}>
        {t(`helplines.${helpline}.headline`)}
      </Text>
      <Button
        icon="call"
        variant={variant}
        label={t("dial", { phone })}
        onPress={() => dialPhone(phone)}
      />
      {fallbackPhone && (
        <Button
          variant="onGradientMuted"
          size="compact"
          label={t(`fallbacks.${fallbackPhone}`)}
          onPress={() => dialPhone(fallbackPhone)}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: 8 },
  labelText: { flex: 1 },
});
