import type { ColorRole } from "@neerbhoomi/ui";
import Svg, { Circle, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { createLinePath } from "../../services/geometry/svgPath";

const WIDTH = 64;
const HEIGHT = 36;
const INSET = 4;
/** Keeps noise from looking like a trend. */
const MIN_VALUE_SPAN = 0.3;

export function Sparkline({ values, color }: { values: readonly number[]; color: ColorRole }) {
  const stroke = useUnistyles().theme.colors[color];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const scale = (HEIGHT - 2 * INSET) / Math.max(MIN_VALUE_SPAN, max - min);
  const points = values.map((value, index) => ({
    x: INSET + ((WIDTH - 2 * INSET) * index) / (values.length - 1),
    y: HEIGHT / 2 - (value - (min + max) / 2) * scale,
  }));
  const lastPoint = points.at(-1);
  if (!lastPoint || points.length === 1) return null;

  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={3} fill={stroke} />
    </Svg>
  );
}
