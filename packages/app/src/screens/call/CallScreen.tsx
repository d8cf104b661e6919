import { useValue } from "@legendapp/state/react";
import { useToast } from "@neerbhoomi/ui";
import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { EndedCall } from "../../components/call/EndedCall";
import { LiveCall } from "../../components/call/LiveCall";
import { useCall } from "../../hooks/call/useCall";
import { useCallRoute } from "../../hooks/call/useCallRoute";
import { hiddenCallParams$, isCallHidden$, type CallParams } from "../../state/call/callVisibility";

export function CallScreen() {
  const { t } = useTranslation(["call", "common"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { options, getFieldName, buildOptions, replaceCall } = useCallRoute();
  const call = useCall(options);
  const endReason = useValue(() => call?.state$.endReason.get());
  const fieldId = useValue(() => call?.state$.fieldId.get()) ?? options.fieldId;
  const title = getFieldName(fieldId) ?? t("common:tabs.assistant");

  useEffect(() => {
    isCallHidden$.set(!isFocused && !endReason);
    return () => isCallHidden$.set(false);
  }, [isFocused, endReason]);

  const applyParams = useEffectEvent((params: CallParams) => {
    hiddenCallParams$.set(null);
    const requested = buildOptions(params);
    if (params.conversationId && params.conversationId !== options.conversationId) {
      replaceCall(requested);
    } else if (requested.question) call?.sendQuestion(requested.question);
    else if (requested.isTextChat) call?.switchToText();
  });
  useEffect(() => hiddenCallParams$.onChange(({ value }) => value && applyParams(value)), []);

  // Going back hangs up, and the disclaimer must not be lost with the screen.
  useEffect(() => {
    if (endReason) return;
    return navigation.addListener("beforeRemove", () =>
      showToast({ message: t("ended.disclaimer") }),
    );
  }, [navigation, endReason, showToast, t]);

  if (!call) return null;
  if (!endReason) return <LiveCall call={call} title={title} />;
  return (
    <EndedCall
      call={call}
      title={title}
      reason={endReason}
      conversationId={options.conversationId}
      onCallAgain={() => {
        const { language, pendingQuestion, textChatReason, draft, captions } = call.state$.peek();
        replaceCall({
          ...options,
          captions,
          language,
          fieldId,
          draft,
          question: pendingQuestion ?? undefined,
          isTextChat: textChatReason === "chosen",
        });
      }}
    />
  );
}
