import type { Schemas } from "@neerbhoomi/api";
import { IconButton, Notice, playHaptic, Text } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useQueue } from "../../hooks/queue/useQueue";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import { getCalendarDate } from "../../services/calendarDates";
import { ReadAloudButton } from "../ReadAloudButton";
import { Answer } from "./Answer";
import { HighlightedText } from "./HighlightedText";
import { QuestionBubble } from "./QuestionBubble";

interface TranscriptTurnProps {
  conversationId: string;
  turn: Schemas["ConversationTurn"];
  matchedWords: readonly string[];
}

export function TranscriptTurn({ conversationId, turn, matchedWords }: TranscriptTurnProps) {
  const { t } = useTranslation("conversations");
  const { formatDay, formatTime } = useFormatters();
  const today = useToday();
  const queue = useQueue();

  function toggleSaved() {
    playHaptic("selection");
    queue.enqueue("PATCH /conversations/{conversationId}/turns/{turnId}", {
      path: { conversationId, turnId: turn.id },
      body: { isSaved: !turn.isSaved },
    });
  }

  if (turn.role === "user") return <QuestionBubble text={turn.text} matchedWords={matchedWords} />;
  if (turn.intent === "disclaimer") return <Notice message={turn.text} />;
  if (!turn.isSearchable && turn.cards.length === 0)
    return <Text color="textSecondary">{turn.text}</Text>;
  return (
    <View>
      <Answer turn={turn}>
        <HighlightedText
          selectable
          variant="subheading"
          weight="regular"
          text={turn.text}
          matchedWords={matchedWords}
        />
      </Answer>
      <View style={styles.actions}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDay(getCalendarDate(turn.at), today)} · {formatTime(turn.at)}
        </Text>
        <ReadAloudButton text={turn.text} language={turn.language} variant="plain" />
        <IconButton
          icon={turn.isSaved ? "bookmark" : "bookmark-outline"}
          variant={turn.isSaved ? "tonal" : "plain"}
          label={t(turn.isSaved ? "transcript.unsave" : "transcript.save")}
          onPress={toggleSaved}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", marginTop: 4 },
  time: { flex: 1 },
});
