/** Describes a drawing as shapes for the map. */
import type { Theme } from "@neerbhoomi/ui";
import { listCorners, type GeoPolygon, type Position } from "../geometry/plane";
import { listEdges } from "../geometry/polygon";
import type { MapShape } from "../platform/map";

type MapColors = Theme["map"];

/** Google Maps throws on a polygon without points. */
function isDrawable({ kind, positions }: MapShape): boolean {
  return positions.length >= (kind === "area" ? 3 : 2);
}

interface Outline {
  positions: readonly Position[];
  /** The closing edge of an open outline is dotted. */
  isClosed: boolean;
  crossingEdgeIndices: readonly number[];
}

export function buildOutlineShapes(outline: Outline, colors: MapColors): MapShape[] {
  const { positions, isClosed, crossingEdgeIndices } = outline;
  const edges = listEdges(positions);
  const closingKind = isClosed ? "line" : "dottedLine";
  const shapes: MapShape[] = [
    { id: "fill", kind: "area", positions, color: colors.fill },
    { id: "outline", kind: "line", positions, color: colors.outline, lineWidth: 3 },
    {
      // A native line keeps its dots when the pattern is removed, so each kind has its own id.
      id: `closing-${closingKind}`,
      kind: closingKind,
      positions: edges.at(-1) ?? [],
      color: colors.outline,
      lineWidth: 3,
    },
    ...crossingEdgeIndices.map((index): MapShape => ({
      id: `crossing-${index}`,
      kind: "line",
      positions: edges[index] ?? [],
      color: colors.invalid,
      lineWidth: 5,
    })),
  ];
  return shapes.filter(isDrawable);
}

export function buildSavedFieldShape(
  field: { id: string; boundary: GeoPolygon },
  colors: MapColors,
): MapShape {
  return {
    id: field.id,
    kind: "area",
    positions: listCorners(field.boundary),
    color: colors.savedField,
  };
}
