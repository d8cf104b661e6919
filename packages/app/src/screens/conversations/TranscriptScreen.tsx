import { BackHeader, Button, EmptyState, Screen, Skeleton } from "@neerbhoomi/ui";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Transcript } from "../../components/conversations/Transcript";
import { TranscriptActions } from "../../components/conversations/TranscriptActions";
import { OfflineNotice } from "../../components/query/OfflineNotice";
import { QueryView } from "../../components/query/QueryView";
import { SyncNotice } from "../../components/sync/SyncNotice";
import { useOpenCall } from "../../hooks/call/useCallRoute";
import { useConversation } from "../../hooks/conversations/useConversation";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsOnline } from "../../hooks/useIsOnline";

type TranscriptParams = {
  conversationId: string;
  turnId?: string;
  /** The words to highlight, separated by spaces. */
  words?: string;
};

export function TranscriptScreen() {
  const { t } = useTranslation(["conversations", "common"]);
  const { conversationId, turnId, words } = useLocalSearchParams<TranscriptParams>();
  const goBack = useGoBack();
  const openCall = useOpenCall();
  const isOnline = useIsOnline();
  const query = useConversation(conversationId);
  const conversation = query.data;

  if (!conversation) {
    const skeleton = [56, 120, 72, 120].map((height, index) => (
      <Skeleton key={index} height={height} />
    ));
    return (
      <Screen header={<BackHeader onBack={goBack} />}>
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon="trash"
              tone="neutral"
              title={t("transcript.deleted")}
              action={{ label: t("common:actions.close"), onPress: goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const { fieldId, language } = conversation;
  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader onBack={goBack} trailing={<TranscriptActions conversation={conversation} />} />
      }
      footer={
        <>
          <SyncNotice recordKey={["conversations"]} />
          <OfflineNotice query={query} />
          <Button
            label={t("transcript.continue")}
            icon="mic"
            isDisabled={!isOnline}
            onPress={() => openCall({ conversationId, language, fieldId: fieldId ?? undefined })}
          />
        </>
      }
    >
      <Transcript
        conversation={conversation}
        turnId={turnId}
        matchedWords={words ? words.split(" ") : []}
      />
    </Screen>
  );
}
