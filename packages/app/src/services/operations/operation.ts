import type { Schemas } from "@neerbhoomi/api";
import type { IconName } from "@neerbhoomi/ui";

export type Operation = Schemas["OperationResponse"];
export type OperationValues = Schemas["OperationUpdate"];
export type OperationKind = Schemas["OperationKind"];
export type Product = Schemas["ProductResponse"];

export const OPERATION_ICONS = {
  fertilizer: "flask",
  spray: "color-fill",
  weeding: "leaf",
  scouting: "search",
} as const satisfies Record<OperationKind, IconName>;

export function findProduct(
  products: readonly Product[],
  { kind, productCode }: Pick<OperationValues, "kind" | "productCode">,
): Product | undefined {
  return products.find((product) => product.kind === kind && product.code === productCode);
}

/** Returns the registered days from a spray of `product` to the harvest, or null if unknown. */
export function getWaitingDays(product: Product | undefined, cropCode: string): number | null {
  if (!product) return null;
  return product.hasWaitingPeriod ? (product.waitingDaysByCrop[cropCode] ?? null) : 0;
}
