import { LegendList } from "@legendapp/list/react-native";
import { IconTile, Notice, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useConversationDetails } from "../../hooks/conversations/useConversationDetails";
import { getCalendarDate } from "../../services/calendarDates";
import type { Conversation } from "../../services/conversations/archive";
import { getTopicAppearance } from "../../services/conversations/topics";
import { PastAdviceNotice } from "./PastAdviceNotice";
import { TranscriptTurn } from "./TranscriptTurn";

/** The greeting and the first exchange are visible without scrolling. */
const FIRST_SCREEN_TURN_COUNT = 3;

interface TranscriptProps {
  conversation: Conversation;
  /** The turn to open at. */
  turnId: string | undefined;
  matchedWords: readonly string[];
}

function isFirstOfDay(turn: { at: string }, previousTurn: { at: string } | undefined): boolean {
  return !previousTurn || getCalendarDate(previousTurn.at) !== getCalendarDate(turn.at);
}

export function Transcript({ conversation, turnId, matchedWords }: TranscriptProps) {
  const turnIndex = conversation.turns.findIndex(({ id }) => id === turnId);
  const questionIndex = conversation.turns[turnIndex]?.role === "user" ? turnIndex : turnIndex - 1;
  return (
    <LegendList
      data={conversation.turns}
      keyExtractor={(turn) => turn.id}
      initialScrollIndex={turnIndex < FIRST_SCREEN_TURN_COUNT ? undefined : questionIndex}
      recycleItems={false}
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      ListHeaderComponent={<TranscriptHeading conversation={conversation} />}
      renderItem={({ item, index }) => (
        <View style={styles.turn}>
          {isFirstOfDay(item, conversation.turns[index - 1]) && <PastAdviceNotice at={item.at} />}
          <TranscriptTurn
            conversationId={conversation.id}
            turn={item}
            matchedWords={matchedWords}
          />
        </View>
      )}
    />
  );
}

function TranscriptHeading({ conversation }: Pick<TranscriptProps, "conversation">) {
  const { t } = useTranslation("conversations");
  const details = useConversationDetails(conversation);
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <IconTile {...getTopicAppearance(conversation.topic)} size={48} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {conversation.title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {details}
          </Text>
        </View>
      </View>
      {conversation.endReason === "connection_lost" && (
        <Notice tone="warning" icon="cloud-offline" message={t("transcript.cutOff")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: 8, paddingTop: 4, paddingBottom: 8, paddingHorizontal: theme.spacing.screen },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 4 },
  titles: { flex: 1 },
  turn: { gap: 12, paddingVertical: 6, paddingHorizontal: theme.spacing.screen },
}));
