import { appendItem, removeItems } from "../queue/listUpdates";
import type { FeatureWrites } from "../queue/writeDeclaration";

const NO_DETAILS = { productCode: null, amountKg: null, waitingDays: null };

export const operationWrites = {
  namespace: "operations",
  routes: {
    "PUT /fields/{fieldId}/operations/{operationId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "operation", path.operationId],
      updates: {
        "GET /fields/{fieldId}/operations": (page, { path: { operationId: id }, body }) =>
          appendItem(removeItems(page, { id }), { ...NO_DETAILS, ...body, id }),
      },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: "current",
      describe: ({ body }, { t, format }) =>
        `${t(`kinds.${body.kind}`)} · ${format.formatDate(body.date)}`,
    },
    "DELETE /fields/{fieldId}/operations/{operationId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "operation", path.operationId],
      updates: {
        "GET /fields/{fieldId}/operations": (page, { path }) =>
          removeItems(page, { id: path.operationId }),
      },
      invalidates: "all",
      adviceStatus: "current",
      describe: (_request, { t }) => t("deleted"),
    },
  },
} satisfies FeatureWrites<"operations">;
