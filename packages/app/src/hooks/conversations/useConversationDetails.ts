import type { Conversation } from "../../services/conversations/archive";
import { useFields } from "../fields/useFields";
import { useFormatters } from "../useFormatters";

/** Returns the field, time and duration: "Canal plot · 6:12 pm · 3 min". */
export function useConversationDetails(conversation: Omit<Conversation, "turns">): string {
  const { formatTime, formatDuration } = useFormatters();
  const field = useFields().data?.find(({ id }) => id === conversation.fieldId);
  const duration = formatDuration(Math.max(1, conversation.durationSeconds / 60));
  return [field?.name, formatTime(conversation.lastTurnAt), duration].filter(Boolean).join(" · ");
}
