import type { Schemas } from "@neerbhoomi/api";
import type { Caption } from "./callState";

/** Adds `caption` or replaces its earlier version. A new question voids a provisional exchange. */
export function addCaption(captions: Caption[], caption: Caption): Caption[] {
  if (captions.some(({ id }) => id === caption.id)) {
    return captions.map((earlier) => (earlier.id === caption.id ? caption : earlier));
  }
  return [...captions.filter(({ isFinal }) => isFinal || caption.role !== "user"), caption];
}

/** Replaces `captions` with the stored `turns`, which lack only the suggestions. */
export function restoreCaptions(
  captions: Caption[],
  turns: Schemas["ConversationTurn"][],
): Caption[] {
  // The server deletes a conversation that drops before its first question, greeting included.
  if (turns.length === 0) return captions.slice(0, 1);
  return turns.map((turn) => {
    const suggestions = captions.find(({ id }) => id === turn.id)?.suggestions ?? [];
    return { ...turn, isFinal: true, suggestions, selectedFieldId: null };
  });
}

/** An interrupted answer that was provisional is void, together with its question. */
export function markInterrupted(captions: Caption[], turnId: string): Caption[] {
  return captions
    .filter(({ isFinal }) => isFinal)
    .map((caption) => (caption.id === turnId ? { ...caption, isInterrupted: true } : caption));
}

export function markResumed(captions: Caption[], turnId: string): Caption[] {
  const resumed = captions.find(({ id, isInterrupted }) => id === turnId && isInterrupted);
  return resumed ? addCaption(captions, { ...resumed, isInterrupted: false }) : captions;
}

/** Returns each question with its answer, and each greeting by itself. */
export function groupExchanges(captions: Caption[]): Caption[][] {
  const exchanges: Caption[][] = [];
  for (const caption of captions.filter(({ intent }) => intent !== "disclaimer")) {
    const latest = exchanges.at(-1);
    if (latest?.at(-1)?.role === "user") latest.push(caption);
    else exchanges.push([caption]);
  }
  return exchanges;
}
