import { removeItems } from "../queue/listUpdates";
import type { QueuedRequest } from "../queue/queuedRequests";
import type { FeatureWrites } from "../queue/writeDeclaration";

const CONVERSATION_QUERIES = [
  "GET /conversations",
  "GET /conversations/{conversationId}",
  "conversationArchive",
] as const;

function isDeletedBy(
  { lastTurnAt }: { lastTurnAt: string },
  { query }: QueuedRequest<"DELETE /conversations">,
): boolean {
  return !query?.until || Date.parse(lastTurnAt) <= Date.parse(query.until);
}

export const conversationWrites = {
  namespace: "conversations",
  routes: {
    "DELETE /conversations": {
      getRecordKey: () => ["conversations"],
      updates: {
        "GET /conversations": (page, request) => ({
          ...page,
          items: page.items.filter((item) => !isDeletedBy(item, request)),
        }),
        conversationArchive: (items, request) =>
          items.filter((item) => !isDeletedBy(item, request)),
      },
      invalidates: CONVERSATION_QUERIES,
      adviceStatus: "current",
      describe: (_request, { t }) => t("changes.allDeleted"),
    },
    "DELETE /conversations/{conversationId}": {
      getRecordKey: ({ path }) => ["conversations", path.conversationId],
      updates: {
        "GET /conversations": (page, { path }) => removeItems(page, { id: path.conversationId }),
        conversationArchive: (items, { path }) =>
          items.filter(({ id }) => id !== path.conversationId),
      },
      invalidates: CONVERSATION_QUERIES,
      adviceStatus: "current",
      describe: (_request, { t }) => t("changes.deleted"),
    },
    "PATCH /conversations/{conversationId}/turns/{turnId}": {
      getRecordKey: ({ path }) => ["conversations", path.conversationId, "turns", path.turnId],
      updates: {
        conversationArchive: (items, { path, body }) =>
          items.map((item) => ({
            ...item,
            turns: item.turns.map((turn) =>
              turn.id === path.turnId ? { ...turn, ...body } : turn,
            ),
          })),
      },
      invalidates: CONVERSATION_QUERIES,
      adviceStatus: "current",
      describe: ({ body }, { t }) =>
        t(body.isSaved ? "changes.answerSaved" : "changes.answerUnsaved"),
    },
  },
} satisfies FeatureWrites<"conversations">;
