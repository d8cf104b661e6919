import { describe, expect, test } from "vitest";
import type { Operation } from "./operation";
import {
  findWaitingPeriod,
  NO_OPERATION_ADVICE,
  selectDueOperations,
  type DueOperation,
} from "./weeklyWork";

const WEEDING: DueOperation = {
  kind: "weeding",
  firstDate: "2027-01-02",
  lastDate: "2027-01-16",
  title: "Weed the field",
  detail: "",
  spoken: "",
  products: [],
};

function createOperation(kind: Operation["kind"], date: string, waitingDays: number | null = null) {
  return { id: date, kind, date, productCode: null, amountKg: null, waitingDays };
}

describe("selectDueOperations", () => {
  test.each([
    { kind: "weeding", date: "2027-01-02", expected: [] },
    { kind: "weeding", date: "2027-01-01", expected: [WEEDING] },
    { kind: "scouting", date: "2027-01-09", expected: [WEEDING] },
  ] as const)("allows for a $kind on $date", ({ kind, date, expected }) => {
    const operations = [createOperation(kind, date)];
    const advice = { ...NO_OPERATION_ADVICE, items: [WEEDING], operations };
    expect(selectDueOperations(advice, "2027-01-09")).toEqual(expected);
  });

  test.each([
    { productCode: "dap", expected: ["Give urea", "Give potash"] },
    { productCode: "npk", expected: [] },
  ])("a recorded $productCode leaves $expected of a dose", ({ productCode, expected }) => {
    const products = ["urea", "dap", "potash"].map((code) => ({
      productCode: code,
      amountKg: 50,
      title: `Give ${code}`,
      spoken: "",
    }));
    const items: DueOperation[] = [{ ...WEEDING, kind: "fertilizer", products }];
    const operations = [{ ...createOperation("fertilizer", "2027-01-09"), productCode }];
    const due = selectDueOperations({ ...NO_OPERATION_ADVICE, items, operations }, "2027-01-09");
    expect(due.map(({ title }) => title)).toEqual(expected);
  });

  test("drops a cached operation after its last date", () => {
    const advice = { ...NO_OPERATION_ADVICE, items: [WEEDING] };
    expect(selectDueOperations(advice, "2027-01-17")).toEqual([]);
  });
});

describe("findWaitingPeriod", () => {
  function findEndDate(...sprays: [date: string, waitingDays: number | null][]) {
    const operations = sprays.map((spray) => createOperation("spray", ...spray));
    const advice = { ...NO_OPERATION_ADVICE, operations };
    return findWaitingPeriod(advice, "2026-12-20", "2027-01-09")?.endDate;
  }

  test("returns the period that ends last", () => {
    expect(findEndDate(["2027-01-01", 30], ["2027-01-08", 3])).toBe("2027-01-31");
  });

  test("ends on the first day on which the crop may be harvested", () => {
    expect(findEndDate(["2027-01-02", 7])).toBeUndefined();
  });

  test("assumes a period where the label's is unknown", () => {
    expect(findEndDate(["2027-01-02", null])).toBe("2027-01-23");
  });

  test("ignores a spray on the previous crop", () => {
    expect(findEndDate(["2026-12-19", 90])).toBeUndefined();
  });
});
