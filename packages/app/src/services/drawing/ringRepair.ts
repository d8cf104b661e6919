/** Removes the self-intersections of a walked ring. */
import type { Point } from "../geometry/plane";
import {
  containsPoint,
  findIntersection,
  listEdges,
  measureArea,
  measureDistanceToRing,
  measureLength,
  measureMeanWidth,
  type Edge,
} from "../geometry/polygon";
import { MAX_PATH_WIDTH_M, MIN_WIDTH_FRACTION } from "./lapSelection";

/** Each reversal shortens the ring by at least this much, so the repair terminates. */
const MIN_SHORTENING_M = 0.001;

function listVertices(edges: Edge[]): Point[] {
  return edges.map(([start]) => start);
}

function reverseEdges(edges: Edge[]): Edge[] {
  return edges.map((_edge, index) => {
    const [start, end] = edges[edges.length - 1 - index] as Edge;
    return [end, start];
  });
}

/** True if `loop` is more of the field, as where drift makes the sides of a strip cross. */
function isExtension(loop: Point[], field: Point[]): boolean {
  return (
    measureMeanWidth(loop) >= MIN_WIDTH_FRACTION * measureMeanWidth(field) &&
    loop.some(
      (point) =>
        !containsPoint(field, point) && measureDistanceToRing(field, point) > MAX_PATH_WIDTH_M,
    )
  );
}

/** Resolves the crossing of `first` and `second` in the ring [first, ...between, second, ...rest]. */
function resolveCrossing(first: Edge, between: Edge[], second: Edge, rest: Edge[]): Edge[] {
  const firstLoop: Edge[] = [[second[0], first[1]], ...between];
  const secondLoop: Edge[] = [[first[0], second[1]], ...rest];
  const [larger, smaller] =
    measureArea(listVertices(firstLoop)) > measureArea(listVertices(secondLoop))
      ? [firstLoop, secondLoop]
      : [secondLoop, firstLoop];

  const startLink: Edge = [first[0], second[0]];
  const endLink: Edge = [first[1], second[1]];
  const shorteningM =
    measureLength(first) +
    measureLength(second) -
    measureLength(startLink) -
    measureLength(endLink);
  return shorteningM >= MIN_SHORTENING_M && isExtension(listVertices(smaller), listVertices(larger))
    ? [startLink, ...reverseEdges(between), endLink, ...rest]
    : larger;
}

/** Returns `ring` without jitter loops and repeated laps. */
export function removeCrossings(ring: Point[]): Point[] {
  let edges = listEdges(ring);
  // A Set's iterator also visits the edges that are added during the loop.
  const uncheckedEdges = new Set(edges);
  for (const edge of uncheckedEdges) {
    const index = edges.indexOf(edge);
    if (index < 0) continue;
    const others = [...edges.slice(index + 1), ...edges.slice(0, index)];
    // The first and the last of the other edges share a vertex with this one.
    const crossedEdge = others.slice(1, -1).find((other) => findIntersection(edge, other));
    if (!crossedEdge) continue;
    const crossedIndex = others.indexOf(crossedEdge);
    edges = resolveCrossing(
      edge,
      others.slice(0, crossedIndex),
      crossedEdge,
      others.slice(crossedIndex + 1),
    );
    edges.forEach((keptEdge) => uncheckedEdges.add(keptEdge));
  }
  return listVertices(edges);
}
