import type { TextContext } from "./planView";
import type { Delivery } from "./types";

/** Returns the unit in which the farmer states water, and the net depth that one of it gives. */
export function getAmountScale(delivery: Delivery | undefined) {
  return { unit: delivery?.amountUnit ?? "mm", netMmPerUnit: delivery?.netMmPerUnit ?? 1 } as const;
}

export function convertToAmount(netMm: number, delivery: Delivery | undefined): number {
  return Number((netMm / getAmountScale(delivery).netMmPerUnit).toPrecision(3));
}

/** "2.5 inches" or "65 L a plant" */
export function formatAmount(
  { t, format }: Pick<TextContext, "t" | "format">,
  amount: number,
  delivery: Delivery | undefined,
): string {
  const value = format.formatNumber(amount, amount < 2 ? 2 : 1);
  return t(`amounts.${getAmountScale(delivery).unit}`, { count: amount, value });
}
