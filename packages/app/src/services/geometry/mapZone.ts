import type { Schemas } from "@neerbhoomi/api";

export type MapZone = Omit<Schemas["FieldZone"], "areaHa"> & {
  /** Without it, the imagery shows through a tint. */
  color?: string;
  /** Under cloud: hatched. */
  isCovered?: boolean;
  /** From an image that is too old to rely on: greyed. */
  isFaded?: boolean;
  isHighlighted?: boolean;
  label?: string;
};
