import { Icon, IconTile, SectionTitle, Text, Touchable } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useConversationDetails } from "../../hooks/conversations/useConversationDetails";
import { useFields } from "../../hooks/fields/useFields";
import { useFormatters } from "../../hooks/useFormatters";
import { useToday } from "../../hooks/useToday";
import type { HistoryRow } from "../../services/conversations/historyRows";
import { getTopicAppearance } from "../../services/conversations/topics";
import { shortenAroundMatch } from "../../services/search/words";
import { HighlightedText } from "./HighlightedText";

/** The rows of one day together look like one card. */
export function ConversationRow({ row }: { row: HistoryRow }) {
  const { conversation, excerpt, date, isFirstOfDay, isLastOfDay } = row;
  const router = useRouter();
  const { formatDay } = useFormatters();
  const today = useToday();
  const details = useConversationDetails(conversation);
  const fieldName = useFields().data?.find(({ id }) => id === conversation.fieldId)?.name;
  // The details name the field already.
  const summary = conversation.summary.replace(`${fieldName}: `, "");

  function openTranscript() {
    const match = excerpt && { turnId: excerpt.turnId, words: excerpt.matchedWords.join(" ") };
    router.push({
      pathname: "/conversation/[conversationId]",
      params: { conversationId: conversation.id, ...match },
    });
  }

  return (
    <View style={styles.item}>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionTitle>{formatDay(date, today)}</SectionTitle>
        </View>
      )}
      <View style={[styles.frame, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
        <Touchable onPress={openTranscript} style={styles.row}>
          <IconTile {...getTopicAppearance(conversation.topic)} />
          <View style={styles.texts}>
            <Text weight="semibold">{conversation.title}</Text>
            {excerpt ? (
              <HighlightedText
                variant="callout"
                text={shortenAroundMatch(excerpt.text, excerpt.matchedWords)}
                matchedWords={excerpt.matchedWords}
              />
            ) : (
              <Text variant="callout" numberOfLines={1} testID="excerpt">
                {summary}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: { paddingHorizontal: theme.spacing.screen },
  day: { paddingTop: 8, paddingBottom: theme.spacing.gap },
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderCurve: "continuous",
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  },
  last: { borderBottomLeftRadius: theme.radii.card, borderBottomRightRadius: theme.radii.card },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  texts: { flex: 1 },
}));
