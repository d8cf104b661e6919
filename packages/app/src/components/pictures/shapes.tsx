import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { palette } from "./palette";

export const GROUND_PATH = "M0 48H64A16 16 0 0 1 48 64H16A16 16 0 0 1 0 48";

interface PictureFrameProps {
  size: number;
  backdrop: string;
  children: ReactNode;
}

/** Every picture is drawn on this 64 × 64 grid. Its label stands beside it, so it is decorative. */
export function PictureFrame({ size, backdrop, children }: PictureFrameProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={backdrop} />
      {children}
    </Svg>
  );
}

interface Placement {
  x: number;
  y: number;
  /** Degrees clockwise from upright. */
  angle?: number;
  scale?: number;
}

export function Positioned({ children, ...placement }: Placement & { children: ReactNode }) {
  const { x, y, angle = 0, scale = 1 } = placement;
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

interface StrokeProps {
  path: string;
  color?: string;
  width?: number;
}

export function Stroke({ path, color = palette.leafDark, width = 2 }: StrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface LeafProps extends Placement {
  length: number;
  width: number;
  color?: string;
}

/** A pointed oval that starts at (x, y). It also serves as a grain, petal or pod. */
export function Leaf({ length, width, color = palette.leaf, ...placement }: LeafProps) {
  const middle = -0.45 * length;
  return (
    <Positioned {...placement}>
      <Path d={`M0 0Q${width} ${middle} 0 ${-length}Q${-width} ${middle} 0 0`} fill={color} />
    </Positioned>
  );
}

/** One leaf for each of `angles`, all from the same point. */
export function LeafFan({ angles, ...leaf }: Omit<LeafProps, "angle"> & { angles: number[] }) {
  return angles.map((angle) => <Leaf key={angle} angle={angle} {...leaf} />);
}

export function listRadialAngles(count: number, firstAngle = 0): number[] {
  return Array.from({ length: count }, (_, index) => firstAngle + (360 * index) / count);
}

interface DotsProps {
  /** Centres in the format of SVG's `points` attribute: "x,y x,y". */
  points: string;
  radius: number;
  color: string;
  outline?: string;
}

export function Dots({ points, radius, color, outline }: DotsProps) {
  return points.split(" ").map((point) => {
    const [x, y] = point.split(",");
    return (
      <Circle
        key={point}
        cx={x}
        cy={y}
        r={radius}
        fill={color}
        stroke={outline}
        strokeWidth={0.8}
      />
    );
  });
}
