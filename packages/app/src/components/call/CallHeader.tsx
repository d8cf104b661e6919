import { useValue } from "@legendapp/state/react";
import { Badge, Text } from "@neerbhoomi/ui";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import type { Call } from "../../services/call/call";

export function CallHeader({ call, title }: { call: Call; title: string }) {
  const language = useValue(call.state$.language);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Badge icon="language" tone="primary" label={LANGUAGE_NAMES[language]} />
      </View>
      <Text
        role="heading"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>
        <CallTimer call={call} />
      </View>
    </View>
  );
}

function CallTimer({ call: { state$ } }: { call: Call }) {
  const startedAt = useValue(state$.startedAt);
  const endedAt = useValue(state$.endedAt);
  const isLastMinute = useValue(state$.isLastMinute);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (endedAt) return;
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [endedAt]);

  const seconds = Math.max(0, Math.floor(((endedAt ?? now) - (startedAt ?? Infinity)) / 1_000));
  const parts = [Math.floor(seconds / 60), seconds % 60];
  return (
    <Text
      role="timer"
      align="right"
      color={isLastMinute && !endedAt ? "warning" : "textSecondary"}
      style={styles.timer}
    >
      {parts.map((part) => String(part).padStart(2, "0")).join(":")}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingVertical: 4,
    paddingHorizontal: theme.spacing.screen,
  },
  side: { minWidth: 84 },
  title: { flex: 1 },
  timer: { fontVariant: ["tabular-nums"] },
}));
