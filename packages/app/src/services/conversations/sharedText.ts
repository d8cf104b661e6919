import type { Schemas } from "@neerbhoomi/api";
import { getCalendarDate } from "../calendarDates";
import type { Conversation } from "./archive";

function listCardLines({ title, subtitle, rows, source }: Schemas["AnswerCard"]) {
  const rowLines = rows.map(({ label, text }) => (label ? `• ${label}: ${text}` : `• ${text}`));
  return [title, subtitle, ...rowLines, source];
}

/** Returns the transcript as plain text. Each day is named, since advice holds only for its day. */
export function buildSharedText(
  { title, turns }: Pick<Conversation, "title" | "turns">,
  speakerNames: Record<Schemas["TurnRole"], string>,
  formatDate: (date: string) => string,
): string {
  const dates = turns.map((turn) => getCalendarDate(turn.at));
  const paragraphs = turns.map(({ role, text, cards, at }, index) => {
    const dateLine = dates[index] !== dates[index - 1] && formatDate(getCalendarDate(at));
    const lines = [dateLine, `${speakerNames[role]}: ${text}`, ...cards.flatMap(listCardLines)];
    return lines.filter(Boolean).join("\n");
  });
  return [title, ...paragraphs].join("\n\n");
}
