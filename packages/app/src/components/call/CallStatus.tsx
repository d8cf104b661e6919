import { useValue } from "@legendapp/state/react";
import { Icon, Text, Touchable, type IconName } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Call } from "../../services/call/call";
import { LevelBars } from "./LevelBars";
import { Orb } from "./Orb";

const MIN_WINDOW_HEIGHT_FOR_LARGE_ORB = 800;
const BARS_HEIGHT_FRACTION = 0.35;

type Status =
  | "connecting"
  | "reconnecting"
  | "listening"
  | "sending"
  | "thinking"
  | "speaking"
  | "speakingHalfDuplex"
  | "muted";

const INACTIVE_ICONS: Partial<Record<Status, IconName>> = {
  connecting: "call",
  reconnecting: "sync",
  sending: "cellular",
  muted: "mic-off",
};

function getStatus(state$: Call["state$"]): Status {
  const phase = state$.phase.get();
  if (phase === "connecting" || phase === "reconnecting") return phase;
  if (state$.playingSentence.get()) {
    return state$.isHalfDuplex.get() || state$.isMuted.get() ? "speakingHalfDuplex" : "speaking";
  }
  if (state$.pendingQuestion.get()) return "thinking";
  if (state$.isUplinkSlow.get()) return "sending";
  return state$.isMuted.get() ? "muted" : "listening";
}

/** Returns the playing sentence if it has no caption, as when speech was not understood. */
function getSpokenNotice(state$: Call["state$"]): string | undefined {
  const sentence = state$.playingSentence.get();
  return state$.captions.peek().some(({ id }) => id === sentence?.turnId)
    ? undefined
    : sentence?.text;
}

export function CallStatus({ call }: { call: Call }) {
  const { t } = useTranslation("call");
  const status = useValue(() => getStatus(call.state$));
  const spokenNotice = useValue(() => getSpokenNotice(call.state$));
  const size = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_LARGE_ORB ? 104 : 156;
  const icon = INACTIVE_ICONS[status];

  const orb = (
    <Orb size={size} isActive={!icon}>
      {icon ? (
        <Icon name={icon} size={size * 0.28} color="onPrimary" />
      ) : (
        <LevelBars level$={call.state$.level} height={size * BARS_HEIGHT_FRACTION} />
      )}
    </Orb>
  );
  return (
    <View style={styles.status}>
      {status.startsWith("speaking") ? (
        <Touchable aria-label={t("controls.interrupt")} onPress={call.interruptReply}>
          {orb}
        </Touchable>
      ) : (
        orb
      )}
      <Text variant="subheading" align="center" maxFontSizeMultiplier={1.15} style={styles.title}>
        {t(`status.${status}.title`)}
      </Text>
      <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={1.15}>
        {spokenNotice ?? t(`status.${status}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: {
    alignItems: "center",
    paddingTop: 4,
    paddingBottom: 12,
    paddingHorizontal: theme.spacing.screen,
  },
  title: { marginTop: 8 },
}));
