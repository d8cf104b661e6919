import { useValue } from "@legendapp/state/react";
import { Button, EmptyState, Notice, Screen, SectionTitle, Text } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useGoBack } from "../../hooks/useGoBack";
import type { Call } from "../../services/call/call";
import { groupExchanges } from "../../services/call/captions";
import type { CallEndReason } from "../../services/call/callState";
import { Answer } from "../conversations/Answer";
import { CallHeader } from "./CallHeader";

const APPEARANCES = {
  ended: { icon: "checkmark-circle", tone: "primary" },
  time_limit: { icon: "timer", tone: "primary" },
  connection_lost: { icon: "cloud-offline", tone: "warning" },
  unsent: { icon: "cloud-offline", tone: "warning" },
  failed: { icon: "alert-circle", tone: "warning" },
} as const;

const OUTCOMES: Record<CallEndReason, keyof typeof APPEARANCES> = {
  hang_up: "ended",
  signed_out: "ended",
  superseded: "ended",
  time_limit: "time_limit",
  connection_lost: "connection_lost",
  failed: "failed",
};

interface EndedCallProps {
  call: Call;
  title: string;
  reason: CallEndReason;
  conversationId: string;
  onCallAgain: () => void;
}

export function EndedCall({ call, title, reason, conversationId, onCallAgain }: EndedCallProps) {
  const { t } = useTranslation(["call", "common"]);
  const router = useRouter();
  const goBack = useGoBack();
  const getErrorMessage = useErrorMessage("call");
  const error = useValue(call.state$.error);
  const captions = useValue(call.state$.captions);
  const unsentQuestion = useValue(() =>
    call.state$.isQuestionDelivered.get() || reason === "failed"
      ? null
      : call.state$.pendingQuestion.get(),
  );
  const lastAnswer = groupExchanges(captions)
    .flatMap((exchange) => exchange.slice(1))
    .at(-1);
  const disclaimer = captions.find(({ intent }) => intent === "disclaimer");
  const outcome = unsentQuestion ? "unsent" : OUTCOMES[reason];
  const hasFailed = outcome === "failed";

  function getMessage() {
    if (hasFailed) return getErrorMessage(error ?? { code: "network_error" });
    if (unsentQuestion) return t("ended.unsent", { question: unsentQuestion });
    return lastAnswer && t("ended.saved");
  }

  const footer = (
    <>
      {outcome !== "ended" && (
        <Button label={t("ended.callAgain")} icon="call" onPress={onCallAgain} />
      )}
      {outcome === "ended" && lastAnswer && (
        <Button
          label={t("ended.openTranscript")}
          icon="document-text"
          onPress={() => router.dismissTo(`/conversation/${conversationId}`)}
        />
      )}
      <Button label={t("common:actions.close")} variant="secondary" onPress={goBack} />
    </>
  );
  return (
    <Screen header={<CallHeader call={call} title={title} />} footer={footer}>
      <View style={{ flexGrow: lastAnswer ? 0 : 1 }}>
        <EmptyState
          {...APPEARANCES[outcome]}
          title={t(`ended.titles.${outcome}`)}
          message={getMessage()}
        />
      </View>
      {!hasFailed && <Notice message={disclaimer?.text ?? t("ended.disclaimer")} />}
      {lastAnswer && (
        <>
          <SectionTitle>{t("ended.lastAnswer")}</SectionTitle>
          <Answer turn={lastAnswer}>
            <Text>{lastAnswer.text}</Text>
          </Answer>
        </>
      )}
    </Screen>
  );
}
