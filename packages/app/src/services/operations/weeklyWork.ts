import type { Schemas } from "@neerbhoomi/api";
import { addCalendarDays } from "../calendarDates";
import type { Operation, OperationValues } from "./operation";

export type OperationAdvice = Schemas["OperationAdviceResponse"];
export type DueOperation = Schemas["DueOperationResponse"];

interface WaitingPeriod {
  spray: Operation;
  /** The first date without a warning. */
  endDate: string;
}

/** Stands in before the first reply, so that a spray that is recorded offline still warns. */
export const NO_OPERATION_ADVICE: OperationAdvice = {
  items: [],
  operations: [],
  unknownWaitingDays: 21,
};

/** Only the server can credit a product that is not advised, so one completes the whole dose. */
function listOpenParts(due: DueOperation, operations: readonly Operation[]): DueOperation[] {
  const recordedCodes = operations
    .filter(({ kind, date }) => kind === due.kind && date >= due.firstDate)
    .map(({ productCode }) => productCode);
  if (recordedCodes.length === 0) return [due];
  const isAdvised = (code: string | null) => due.products.some((item) => item.productCode === code);
  if (!recordedCodes.every(isAdvised)) return [];
  return due.products
    .filter(({ productCode }) => !recordedCodes.includes(productCode))
    .map((item) => ({ ...due, title: item.title, spoken: item.spoken, products: [item] }));
}

/** Returns the advised operations that have neither lapsed nor been recorded since the reply. */
export function selectDueOperations({ items, operations }: OperationAdvice, today: string) {
  return items
    .filter(({ lastDate }) => today <= lastDate)
    .flatMap((due) => listOpenParts(due, operations));
}

export function listCompletionRecords(due: DueOperation, date: string): OperationValues[] {
  const { kind, products } = due;
  if (products.length === 0) return [{ date, kind }];
  return products.map(({ productCode, amountKg }) => ({ date, kind, productCode, amountKg }));
}

/** Returns the period that includes `date` and ends last, among the sprays since `sowingDate`. */
export function findWaitingPeriod(
  { operations, unknownWaitingDays }: OperationAdvice,
  sowingDate: string,
  date: string,
): WaitingPeriod | undefined {
  return operations
    .filter((item) => item.kind === "spray" && sowingDate <= item.date && item.date <= date)
    .map((spray) => ({
      spray,
      endDate: addCalendarDays(spray.date, spray.waitingDays ?? unknownWaitingDays),
    }))
    .filter(({ endDate }) => endDate > date)
    .sort((first, second) => first.endDate.localeCompare(second.endDate))
    .at(-1);
}
