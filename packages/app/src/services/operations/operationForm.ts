import { parseNumber } from "../../i18n/parseNumber";
import type { OperationKind, OperationValues } from "./operation";

/** Both limits are the server's. */
const MAX_FERTILIZER_KG_PER_HECTARE = 3000;
export const MAX_WAITING_DAYS = 400;

export interface OperationForm {
  date: string;
  kind: OperationKind;
  productCode: string | null;
  /** A fertilizer's kilograms or a spray's waiting days, as typed. Both are optional. */
  quantity: string;
}

export function createOperationForm(operation: OperationValues): OperationForm {
  const { date, kind, productCode = null, amountKg, waitingDays } = operation;
  return { date, kind, productCode, quantity: String(amountKg ?? waitingDays ?? "") };
}

export function computeMaxAmountKg(areaHa: number): number {
  return Math.floor(MAX_FERTILIZER_KG_PER_HECTARE * areaHa);
}

export function isQuantityValid({ kind, quantity }: OperationForm, areaHa: number): boolean {
  if (quantity.trim() === "") return true;
  const value = parseNumber(quantity);
  if (value === null) return false;
  if (kind === "spray") return Number.isInteger(value) && value <= MAX_WAITING_DAYS;
  return value > 0 && value <= computeMaxAmountKg(areaHa);
}

export function parseOperationForm({ quantity, ...values }: OperationForm): OperationValues {
  return {
    ...values,
    amountKg: values.kind === "fertilizer" ? parseNumber(quantity) : null,
    waitingDays: values.kind === "spray" ? parseNumber(quantity) : null,
  };
}
