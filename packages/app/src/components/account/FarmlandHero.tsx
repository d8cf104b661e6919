import { useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, Polygon, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { CloudHatch } from "../map/CloudHatch";

const PLOT_HEIGHT = 84;
/** The x coordinates of the tracks between plots, row by row. */
const PLOT_EDGES = [
  [-60, 40, 170, 250, 460],
  [-60, 85, 150, 300, 460],
  [-60, 30, 130, 265, 350, 460],
  [-60, 70, 205, 330, 460],
  [-60, 20, 120, 235, 305, 460],
  [-60, 95, 180, 340, 460],
];
const TREES = [
  [136, 72, 7],
  [360, 128, 6],
  [24, 226, 6],
  [246, 306, 7],
  [262, 312, 4],
  [92, 322, 5],
] as const;

const FIELD_OUTLINE = "58,128 308,128 334,222 318,284 74,280";
const ZONE_SIZE = 40;
/** A level is an index into the scale, or null under cloud. The north-east corner is stressed. */
const EXAMPLE_MAPS = {
  health: {
    scale: "health",
    levels: [
      [5, 5, 5, 4, 2, 0, 1],
      [4, 5, 5, 4, 3, 2, 2],
      [5, 5, 5, 4, 4, 3, 3],
      [5, 5, 4, 4, 4, 4, 5],
    ],
  },
  water: {
    scale: "depth",
    levels: [
      [0, 0, 1, 1, 2, 3, 3],
      [0, 0, 0, 1, 2, 2, 2],
      [0, 0, 0, 1, 1, 1, 2],
      [0, 0, 1, 1, 1, 1, 0],
    ],
  },
  cloud: {
    scale: "health",
    levels: [
      [5, 5, 5, null, null, null, null],
      [4, 5, 5, null, null, null, null],
      [5, 5, 5, 4, 4, null, null],
      [5, 5, 4, 4, 4, 4, 5],
    ],
  },
} as const;

export type ExampleMap = keyof typeof EXAMPLE_MAPS;

/** A drawing of farmland from above, with the zones of one field. It fills its parent. */
export function FarmlandHero({ example = "health" }: { example?: ExampleMap }) {
  const { map, scales } = useUnistyles().theme;
  const { scale, levels } = EXAMPLE_MAPS[example];
  const clipId = useId();
  const hatchId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 12 390 400" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-5 195 200)">
        {PLOT_EDGES.flatMap((edges, rowIndex) =>
          edges.map((x, columnIndex) => (
            <Rect
              key={`${rowIndex}-${x}`}
              x={x}
              y={(rowIndex - 0.5) * PLOT_HEIGHT}
              width={(edges[columnIndex + 1] ?? x) - x}
              height={PLOT_HEIGHT}
              fill={map.ground[(rowIndex * 2 + columnIndex) % map.ground.length]}
              stroke={map.track}
              strokeOpacity={0.6}
              strokeWidth={1.5}
            />
          )),
        )}
      </G>
      {TREES.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={map.tree} />
      ))}
      <G transform="rotate(-13 195 200)">
        <Defs>
          <ClipPath id={clipId}>
            <Polygon points={FIELD_OUTLINE} />
          </ClipPath>
          <CloudHatch id={hatchId} />
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          {levels.flatMap((rowLevels, rowIndex) =>
            rowLevels.map((level, columnIndex) => (
              <Rect
                key={`${rowIndex}-${columnIndex}`}
                x={55 + columnIndex * ZONE_SIZE}
                y={126 + rowIndex * ZONE_SIZE}
                width={ZONE_SIZE}
                height={ZONE_SIZE}
                fill={level === null ? `url(#${hatchId})` : scales[scale][level]}
                stroke={map.outline}
                strokeOpacity={0.25}
                strokeWidth={0.75}
              />
            )),
          )}
        </G>
        <Polygon
          points={FIELD_OUTLINE}
          fill="none"
          stroke={map.outline}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
