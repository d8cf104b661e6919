import { useValue } from "@legendapp/state/react";
import { IconButton, Input } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Call } from "../../services/call/call";
import { HangUpButton } from "./CallControls";

const MAX_QUESTION_LENGTH = 500;

export function Composer({ call }: { call: Call }) {
  const { t } = useTranslation("call");
  const { state$ } = call;
  const draft = useValue(state$.draft);
  const reason = useValue(state$.textChatReason);
  const isWaiting = useValue(() => state$.pendingQuestion.get() !== null);
  const isSpeaking = useValue(() => state$.playingSentence.get() !== null);
  const question = draft.trim();

  function sendDraft() {
    if (!question || isWaiting) return;
    Keyboard.dismiss();
    state$.draft.set("");
    call.sendQuestion(question);
  }

  function renderAction() {
    if (!question && isSpeaking) {
      return (
        <IconButton
          icon="stop"
          variant="tonal"
          label={t("controls.interrupt")}
          onPress={call.interruptReply}
        />
      );
    }
    if (!question && reason !== "disabled") {
      return (
        <IconButton
          icon="mic"
          variant="tonal"
          label={t("controls.useVoice")}
          onPress={call.requestVoice}
        />
      );
    }
    return (
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t("controls.send")}
        isDisabled={!question || isWaiting}
        onPress={sendDraft}
      />
    );
  }

  return (
    <View style={styles.composer}>
      <HangUpButton call={call} />
      <View style={styles.frame}>
        <Input
          aria-label={t("typeQuestion")}
          placeholder={t("placeholder")}
          value={draft}
          onChangeText={(text) => state$.draft.set(text)}
          onSubmitEditing={sendDraft}
          autoFocus={reason === "chosen"}
          enterKeyHint="send"
          maxLength={MAX_QUESTION_LENGTH}
        />
        {renderAction()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { flexDirection: "row", alignItems: "center", gap: 8 },
  frame: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 3,
    paddingLeft: 18,
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
