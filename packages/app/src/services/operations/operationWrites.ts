import { appendItem, removeItems } from "../queue/listUpdates";
import type { FeatureWrites } from "../queue/writeDeclaration";
import type { OperationAdvice } from "./weeklyWork";

const NO_DETAILS = { productCode: null, amountKg: null, waitingDays: null };

function removeOperation(advice: OperationAdvice, operationId: string): OperationAdvice {
  return { ...advice, operations: advice.operations.filter(({ id }) => id !== operationId) };
}

export const operationWrites = {
  namespace: "operations",
  routes: {
    "PUT /fields/{fieldId}/operations/{operationId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "operation", path.operationId],
      updates: {
        "GET /fields/{fieldId}/operations": (page, { path: { operationId: id }, body }) =>
          appendItem(removeItems(page, { id }), { ...NO_DETAILS, ...body, id }),
        "GET /fields/{fieldId}/operation-advice": (
          advice,
          { path: { operationId: id }, body },
        ) => ({
          ...advice,
          operations: [...removeOperation(advice, id).operations, { ...NO_DETAILS, ...body, id }],
        }),
      },
      isShownWhenRejected: true,
      invalidates: "all",
      adviceStatus: "current",
      describe: ({ body }, { t, format }) =>
        `${t(`kinds.${body.kind}`)} · ${format.formatDate(body.date)}`,
      getEditPath: ({ path }) => `/field/${path.fieldId}/season`,
    },
    "DELETE /fields/{fieldId}/operations/{operationId}": {
      getRecordKey: ({ path }) => ["fields", path.fieldId, "operation", path.operationId],
      updates: {
        "GET /fields/{fieldId}/operations": (page, { path }) =>
          removeItems(page, { id: path.operationId }),
        "GET /fields/{fieldId}/operation-advice": (advice, { path }) =>
          removeOperation(advice, path.operationId),
      },
      invalidates: "all",
      adviceStatus: "current",
      describe: (_request, { t }) => t("deleted"),
    },
  },
} satisfies FeatureWrites<"operations">;
