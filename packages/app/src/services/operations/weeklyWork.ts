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

/** Returns the advised operations that have neither lapsed nor been recorded since the reply. */
export function selectDueOperations({ items, operations }: OperationAdvice, today: string) {
  return items.filter(
    ({ kind, firstDate, lastDate }) =>
      today <= lastDate && !operations.some((item) => item.kind === kind && item.date >= firstDate),
  );
}

export function listCompletionRecords(due: DueOperation, date: string): OperationValues[] {
  const { kind, products } = due;
  return products.length > 0 ? products.map((item) => ({ date, kind, ...item })) : [{ date, kind }];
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
