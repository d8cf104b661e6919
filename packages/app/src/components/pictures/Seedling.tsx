import { LeafFan, Positioned, Stroke } from "./shapes";

/** A young plant that stands on (x, y). */
export function Seedling(placement: { x: number; y: number; scale?: number }) {
  return (
    <Positioned {...placement}>
      <Stroke path="M0 0V-10" />
      <LeafFan x={0} y={-9} angles={[-52, 48]} length={13} width={9} />
    </Positioned>
  );
}
