import { LegendList } from "@legendapp/list/react-native";
import { IconTile, Notice, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useConversationDetails } from "../../hooks/conversations/useConversationDetails";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { getCalendarDate } from "../../services/calendarDates";
import type { Conversation } from "../../services/conversations/archive";
import { getTopicAppearance } from "../../services/conversations/topics";
import { TranscriptTurn } from "./TranscriptTurn";

/** The greeting and the first exchange are visible without scrolling. */
const FIRST_SCREEN_TURN_COUNT = 3;

interface TranscriptProps {
  conversation: Conversation;
  /** The turn to open at. */
  turnId: string | undefined;
  matchedWords: readonly string[];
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
      renderItem={({ item }) => (
        <View style={styles.turn}>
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
  const { formatDate } = useFormatters();
  const details = useConversationDetails(conversation);
  const today = useToday();
  const date = getCalendarDate(conversation.lastTurnAt);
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
      {date !== today && (
        <Notice
          icon="time"
          message={t("transcript.pastAdvice", { date: formatDate(date, "withYear") })}
        />
      )}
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
  turn: { paddingVertical: 6, paddingHorizontal: theme.spacing.screen },
}));
