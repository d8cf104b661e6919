import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { Operation, OperationValues } from "../../services/operations/operation";
import { useQueue } from "../queue/useQueue";
import { useConfirmChange } from "../useConfirmChange";

/** Returns the changes to a field's operations. Each is queued, and offers undo. */
export function useOperationActions(fieldId: string) {
  const { t } = useTranslation("operations");
  const queue = useQueue();
  const confirmChange = useConfirmChange();

  function enqueueSave({ id, ...body }: OperationValues & { id: string }) {
    queue.enqueue("PUT /fields/{fieldId}/operations/{operationId}", {
      path: { fieldId, operationId: id },
      body,
    });
  }

  function enqueueDeletion({ id }: { id: string }) {
    queue.enqueue("DELETE /fields/{fieldId}/operations/{operationId}", {
      path: { fieldId, operationId: id },
    });
  }

  function addOperations(values: readonly OperationValues[]) {
    const operations = values.map((item) => ({ ...item, id: randomUUID() }));
    operations.forEach(enqueueSave);
    confirmChange(t("saved"), () => operations.forEach(enqueueDeletion));
  }

  function updateOperation(operation: Operation, values: OperationValues) {
    enqueueSave({ ...values, id: operation.id });
    confirmChange(t("saved"), () => enqueueSave(operation));
  }

  function deleteOperation(operation: Operation) {
    enqueueDeletion(operation);
    confirmChange(t("deleted"), () => enqueueSave(operation));
  }

  return { addOperations, updateOperation, deleteOperation };
}
