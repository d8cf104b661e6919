import { Button, Icon, Text } from "@neerbhoomi/ui";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ResendButtonProps {
  /** Epoch milliseconds on the phone's clock. */
  resendAt: number;
  isPrimary: boolean;
  isLoading: boolean;
  onPress: () => void;
}

function countSecondsUntil(timeMs: number): number {
  return Math.max(0, Math.ceil((timeMs - Date.now()) / 1000));
}

/** Counts down to `resendAt`, and then offers a new code. */
export function ResendButton({ resendAt, isPrimary, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation("account");
  const [seconds, setSeconds] = useState(() => countSecondsUntil(resendAt));

  // Computed from the clock, because timers stop while the user reads the message in another app.
  useEffect(() => {
    const timer = setInterval(() => setSeconds(countSecondsUntil(resendAt)), 250);
    return () => clearInterval(timer);
  }, [resendAt]);

  if (seconds === 0) {
    return (
      <Button
        label={t("code.resend")}
        variant={isPrimary ? "primary" : "tonal"}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return (
    <View role="timer" style={styles.countdown}>
      <Icon name="time-outline" size={20} color="textSecondary" />
      <Text weight="medium" color="textSecondary" style={styles.time}>
        {t("code.resendIn", { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  countdown: {
    minHeight: theme.sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.surfaceMuted,
  },
  time: { flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
