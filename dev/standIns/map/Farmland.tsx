import {
  projectToWorld,
  type MapCamera,
  type Size,
} from "@neerbhoomi/app/src/services/geometry/mercator";
import { RADIANS_PER_DEGREE } from "@neerbhoomi/app/src/services/geometry/plane";
import { themes } from "@neerbhoomi/ui";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

/** At this zoom a point is about one metre. Further out, the plots stand for whole districts. */
const PLOT_ZOOM = 17;
const PLOT_WIDTH = 46;
const PLOT_HEIGHT = 32;
const ROTATION_DEGREES = -5;
const FURROW_SPACING = 2.4;

const colors = themes.light.map;

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashCell(rowIndex: number, columnIndex: number, salt: number): number {
  const seed =
    Math.imul(rowIndex, 374_761_393) + Math.imul(columnIndex, 668_265_263) + salt * 9_973;
  const mixed = Math.imul(seed ^ (seed >>> 13), 1_274_126_177);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

function listIndices(center: number, radius: number, cellLength: number): number[] {
  const firstIndex = Math.floor((center - radius) / cellLength) - 1;
  return Array.from({ length: (2 * radius) / cellLength + 3 }, (_, index) => firstIndex + index);
}

interface PlotProps {
  rowIndex: number;
  columnIndex: number;
  origin: { x: number; y: number };
}

function Plot({ rowIndex, columnIndex, origin }: PlotProps) {
  const getRandom = (salt: number) => hashCell(rowIndex, columnIndex, salt);
  const getTop = (index: number) => (index + hashCell(index, 0, 1) * 0.5) * PLOT_HEIGHT - origin.y;
  const getLeft = (index: number) =>
    (index + hashCell(rowIndex, index, 2) * 0.7) * PLOT_WIDTH - origin.x;
  const x = getLeft(columnIndex);
  const y = getTop(rowIndex);
  const width = getLeft(columnIndex + 1) - x;
  const height = getTop(rowIndex + 1) - y;
  const isPloughedAcross = getRandom(3) < 0.5;
  const furrows = Array.from(
    { length: (isPloughedAcross ? height : width) / FURROW_SPACING },
    (_, index) => (index + 1) * FURROW_SPACING,
  ).map((offset) =>
    isPloughedAcross ? `M${x} ${y + offset}h${width}` : `M${x + offset} ${y}v${height}`,
  );
  return (
    <>
      <Rect
        {...{ x, y, width, height }}
        fill={colors.ground[Math.floor(getRandom(4) * colors.ground.length)]}
        stroke={colors.track}
        strokeWidth={0.55}
      />
      <Path
        d={furrows.join("")}
        stroke={colors.tree}
        strokeOpacity={getRandom(5) * 0.16}
        strokeWidth={0.8}
      />
      {getRandom(6) < 0.4 && (
        <Circle
          cx={x + getRandom(7) * width * 0.8}
          cy={y}
          r={1.6 + getRandom(8) * 1.6}
          fill={colors.tree}
        />
      )}
    </>
  );
}

/** Generated plots, bunds and trees that stay fixed to the ground, in place of aerial imagery. */
export function Farmland({ camera, size }: { camera: MapCamera; size: Size }) {
  const level = camera.zoom >= PLOT_ZOOM - 1 ? PLOT_ZOOM : Math.round(camera.zoom);
  const scale = 2 ** (camera.zoom - level);
  const world = projectToWorld(camera);
  const angle = -ROTATION_DEGREES * RADIANS_PER_DEGREE;
  const origin = {
    x: (world.x * Math.cos(angle) - world.y * Math.sin(angle)) * 2 ** level,
    y: (world.x * Math.sin(angle) + world.y * Math.cos(angle)) * 2 ** level,
  };
  const halfWidth = (size.width + size.height * Math.sin(angle)) / scale / 2;
  const halfHeight = (size.height + size.width * Math.sin(angle)) / scale / 2;
  const center = `${size.width / 2} ${size.height / 2}`;
  return (
    <Svg {...size}>
      <G transform={`translate(${center}) rotate(${ROTATION_DEGREES}) scale(${scale})`}>
        {listIndices(origin.y, halfHeight, PLOT_HEIGHT).flatMap((rowIndex) =>
          listIndices(origin.x, halfWidth, PLOT_WIDTH).map((columnIndex) => (
            <Plot key={`${rowIndex}:${columnIndex}`} {...{ rowIndex, columnIndex, origin }} />
          )),
        )}
      </G>
    </Svg>
  );
}
