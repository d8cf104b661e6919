import type { Schemas } from "@neerbhoomi/api";
import { getCalendarDate } from "../calendarDates";
import type { HistoryItem } from "./archiveSearch";

export interface HistoryRow {
  key: string;
  conversation: HistoryItem;
  excerpt: Schemas["ConversationExcerpt"] | undefined;
  date: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Returns one row for each excerpt, or for the conversation if it has none. */
export function buildHistoryRows(items: HistoryItem[]): HistoryRow[] {
  const rows = items.flatMap((conversation) => {
    const date = getCalendarDate(conversation.lastTurnAt);
    const excerpts = conversation.excerpts.length > 0 ? conversation.excerpts : [undefined];
    return excerpts.map((excerpt) => ({ conversation, excerpt, date }));
  });
  return rows.map((row, index) => ({
    ...row,
    key: row.excerpt?.turnId ?? row.conversation.id,
    isFirstOfDay: rows[index - 1]?.date !== row.date,
    isLastOfDay: rows[index + 1]?.date !== row.date,
  }));
}
