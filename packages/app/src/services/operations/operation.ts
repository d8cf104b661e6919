import type { Schemas } from "@neerbhoomi/api";
import type { IconName } from "@neerbhoomi/ui";

export type Operation = Schemas["OperationResponse"];
export type OperationValues = Schemas["OperationUpdate"];
export type OperationKind = Schemas["OperationKind"];
export type Product = Schemas["ProductResponse"];

/** The list changes only with a release of the server. */
export const PRODUCTS_STALE_TIME_MS = 7 * 24 * 60 * 60_000;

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
