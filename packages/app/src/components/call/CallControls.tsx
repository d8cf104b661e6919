import { useValue } from "@legendapp/state/react";
import { IconButton, playHaptic, Text } from "@neerbhoomi/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Call } from "../../services/call/call";

const BUTTON_SIZE = 68;

export function CallControls({ call }: { call: Call }) {
  const { t } = useTranslation("call");
  const isMuted = useValue(call.state$.isMuted);
  const isSpeakerOn = useValue(call.state$.isSpeakerOn);
  const muteLabel = t(isMuted ? "controls.unmute" : "controls.mute");
  return (
    <View style={styles.controls}>
      <Control caption={muteLabel}>
        <IconButton
          icon="mic-off"
          label={muteLabel}
          variant={isMuted ? "primary" : "muted"}
          size={BUTTON_SIZE}
          onPress={() => call.state$.isMuted.toggle()}
        />
      </Control>
      <Control caption={t("controls.end")}>
        <HangUpButton call={call} size={BUTTON_SIZE} />
      </Control>
      <Control caption={t(isSpeakerOn ? "controls.speaker" : "controls.earpiece")}>
        <IconButton
          icon={isSpeakerOn ? "volume-high" : "ear"}
          label={t(isSpeakerOn ? "controls.useEarpiece" : "controls.useSpeaker")}
          variant="muted"
          size={BUTTON_SIZE}
          onPress={call.toggleSpeaker}
        />
      </Control>
    </View>
  );
}

export function HangUpButton({ call, size }: { call: Call; size?: number }) {
  const { t } = useTranslation("call");

  function hangUp() {
    playHaptic("selection");
    call.hangUp();
  }

  return (
    <IconButton
      icon="call"
      label={t("controls.end")}
      variant="danger"
      size={size}
      onPress={hangUp}
      style={styles.hangUp}
    />
  );
}

function Control({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View style={styles.control}>
      {children}
      <Text
        aria-hidden
        variant="callout"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", justifyContent: "center" },
  control: { flex: 1, maxWidth: 112, alignItems: "center", gap: 4 },
  hangUp: { transform: [{ rotate: "135deg" }] },
});
