import { useValue } from "@legendapp/state/react";
import { Notice } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useOpenSettings } from "../../hooks/useOpenSettings";
import type { Call } from "../../services/call/call";

/** What the farmer must see wherever the captions are scrolled to. */
export function CallNotices({ call: { state$ } }: { call: Call }) {
  const { t } = useTranslation("call");
  const getErrorMessage = useErrorMessage("call");
  const phase = useValue(state$.phase);
  const error = useValue(state$.error);
  const isLastMinute = useValue(state$.isLastMinute);
  const isTextChat = useValue(() => state$.textChatReason.get() !== null);
  const hasLostAudio = useValue(state$.hasLostAudio);
  return (
    <View style={styles.notices}>
      {isTextChat && (phase === "connecting" || phase === "reconnecting") && (
        <Notice icon="sync" message={t(`status.${phase}.title`)} />
      )}
      {hasLostAudio && phase === "active" && !isTextChat && (
        <Notice tone="warning" icon="cellular" message={t("lostAudio")} />
      )}
      {isLastMinute && <Notice tone="warning" icon="timer" message={t("lastMinute")} />}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </View>
  );
}

/** Says why the call is a text chat, unless the farmer chose that. */
export function TextChatNotice({ call }: { call: Call }) {
  const { t } = useTranslation(["call", "common"]);
  const reason = useValue(call.state$.textChatReason);
  const isShown = useValue(call.state$.hasTextChatNotice);
  const openSettings = useOpenSettings(call.requestVoice);
  if (!isShown || !reason || reason === "chosen") return null;
  const actions = {
    denied: { label: t("textChat.allow"), onPress: call.requestVoice },
    blocked: { label: t("common:actions.openSettings"), onPress: openSettings },
    busy: { label: t("common:actions.retry"), onPress: call.requestVoice },
    weakNetwork: { label: t("common:actions.retry"), onPress: call.requestVoice },
    disabled: undefined,
  };
  return (
    <Notice
      tone={reason === "disabled" ? "neutral" : "warning"}
      icon={reason === "weakNetwork" ? "cellular" : "mic-off"}
      title={t(`textChat.${reason}.title`)}
      message={t(`textChat.${reason}.message`)}
      action={actions[reason]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  notices: { gap: 8, paddingHorizontal: theme.spacing.screen },
}));
