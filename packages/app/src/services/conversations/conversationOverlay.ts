import type { QueuedRequest } from "../queue/queuedRequests";
import type { Conversation } from "./archive";

export const CONVERSATION_ROUTES = [
  "DELETE /conversations",
  "DELETE /conversations/{conversationId}",
  "PATCH /conversations/{conversationId}/turns/{turnId}",
] as const;

type ConversationRequest = QueuedRequest<(typeof CONVERSATION_ROUTES)[number]>;

export function isDeleted(
  { id, lastTurnAt }: Pick<Conversation, "id" | "lastTurnAt">,
  requests: ConversationRequest[],
): boolean {
  return requests.some((request) => {
    if (request.status === "rejected") return false;
    if (request.route === "DELETE /conversations") {
      const until = request.query?.until;
      return !until || Date.parse(lastTurnAt) <= Date.parse(until);
    }
    return (
      request.route === "DELETE /conversations/{conversationId}" &&
      request.path.conversationId === id
    );
  });
}

function overlaySavedAnswers(conversation: Conversation, requests: ConversationRequest[]) {
  let { turns } = conversation;
  for (const { route, path, body, status } of requests) {
    if (route !== "PATCH /conversations/{conversationId}/turns/{turnId}") continue;
    if (path.conversationId !== conversation.id || status === "rejected") continue;
    turns = turns.map((turn) => (turn.id === path.turnId ? { ...turn, ...body } : turn));
  }
  return { ...conversation, turns };
}

/** Returns `conversations` as they will be once `requests` have been delivered. */
export function overlayConversationRequests(
  conversations: Conversation[],
  requests: ConversationRequest[],
): Conversation[] {
  return conversations
    .filter((conversation) => !isDeleted(conversation, requests))
    .map((conversation) => overlaySavedAnswers(conversation, requests));
}
