import { Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Stroke } from "../shapes";

const BROAD_LEAF_PATH = "M8 32C16 9 46 9 61 32C46 55 16 55 8 32Z";
const VEINS_PATH = "M3 32H56M22 21l-7 11 7 11M34 19l-8 13 8 13M45 23l-7 9 7 9";
const RING_POINTS = "21,26 37,39 43,26";
const SPOT_POINTS = "18,27 29,22 41,25 50,34 38,40 23,39";

const broadLeaf = (
  <>
    <Path d={BROAD_LEAF_PATH} fill={palette.leaf} />
    <Stroke path={VEINS_PATH} width={1.2} />
  </>
);

const narrowLeaf = (
  <>
    <Path d="M4 22Q40 16 62 32Q40 48 4 42Z" fill={palette.leaf} />
    <Stroke path="M5 32H57" width={1} />
  </>
);

export const LEAF_DRAWINGS = {
  wet_patch: (
    <>
      {broadLeaf}
      <Path
        d="M38 16Q52 19 61 32Q52 45 36 49Q28 41 35 33T38 16Z"
        fill={palette.brownDark}
        stroke={palette.leafLight}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Stroke path="M45 25q4 1 7 5" color={palette.clay} width={1.6} />
    </>
  ),
  ring_spots: (
    <>
      {broadLeaf}
      <Dots points={RING_POINTS} radius={5.5} color={palette.tan} outline={palette.brownDark} />
      <Dots points={RING_POINTS} radius={3.3} color={palette.tan} outline={palette.brownDark} />
      <Dots points={RING_POINTS} radius={1.4} color={palette.brownDark} />
    </>
  ),
  round_spots: (
    <>
      {broadLeaf}
      <Dots points={SPOT_POINTS} radius={3.7} color={palette.yellow} />
      <Dots points={SPOT_POINTS} radius={2.6} color={palette.brownDark} />
    </>
  ),
  angular_spots: (
    <>
      {broadLeaf}
      <Path
        d="M19 30l5-8h6l-5 8ZM30 34h7l4 7h-7ZM33 25l3-5h6l1 3-2 2ZM42 34h9l-4 6Z"
        fill={palette.strawDark}
        stroke={palette.yellow}
      />
    </>
  ),
  white_powder: (
    <>
      {broadLeaf}
      <Path
        d="M15 28q2-8 11-7q8-4 11 3q-1 7-10 6q-7 4-12-2M29 39q3-7 11-6q4-9 11-3q3 6-4 9q-3 6-10 5q-7 1-8-5"
        fill={palette.white}
        opacity={0.75}
      />
      <Dots points="18,36 22,41 25,36 41,22 45,25 38,29 54,33" radius={0.9} color={palette.white} />
    </>
  ),
  white_blisters: (
    <>
      {broadLeaf}
      <Dots
        points={`${SPOT_POINTS} 32,34`}
        radius={3}
        color={palette.white}
        outline={palette.tan}
      />
    </>
  ),
  mosaic: (
    <>
      {broadLeaf}
      <Stroke
        path="M17 27l4-3 2 3M31 21l4 1-2 4M44 26l5 3M20 38l4 2M33 37l3 5 4-4M48 36h1"
        color={palette.yellow}
        width={5.5}
      />
    </>
  ),
  yellow_veins: (
    <>
      {broadLeaf}
      <Stroke path={VEINS_PATH} color={palette.yellow} width={2.4} />
      <Stroke path="M19 26l11-1 12 2 8 2M19 38l11 1 12-2 8-2" color={palette.yellow} width={1.2} />
    </>
  ),
  scorched_edges: (
    <>
      {broadLeaf}
      <Stroke path="M19 22Q40 10 57 32Q40 54 19 42" color={palette.yellow} width={5} />
      <Stroke path="M20 19Q42 8 60 32Q42 56 20 45" color={palette.brown} width={3.6} />
    </>
  ),
  leaf_trails: (
    <>
      {broadLeaf}
      <Stroke
        path="M16 29q3-9 8-5t7-1 7 1 9 4M20 37q3 8 8 3t8 1 7-3 7-3"
        color={palette.white}
        width={1.8}
      />
    </>
  ),
  chewed_leaf: (
    <>
      {broadLeaf}
      <Dots points="24,23 37,17 41,20 49,31 47,44" radius={4.2} color={palette.backdropGreen} />
      <Dots
        points="18,40 22,38 26,36 30,37 34,39"
        radius={3}
        color={palette.straw}
        outline={palette.brownDark}
      />
      <Dots points="38,37" radius={3} color={palette.brownDark} />
    </>
  ),
  aphid_cluster: (
    <>
      {broadLeaf}
      <Dots
        points="18,31 22,34 23,29 27,32 28,27 27,37 32,30 32,35 33,25 36,33 37,28 37,38 41,31 46,34"
        radius={2.1}
        color={palette.leafPale}
        outline={palette.black}
      />
    </>
  ),
  white_flies: (
    <>
      {broadLeaf}
      <Stroke
        path="M19 28l2-5 2 5M32 27l2-5 2 5M43 38l2-5 2 5M27 42l2-5 2 5M49 15l2-5 2 5"
        color={palette.white}
        width={2.8}
      />
      <Dots points="21,22 34,21 45,32 29,36 51,9" radius={1.3} color={palette.strawDark} />
    </>
  ),
  silver_streaks: (
    <>
      {broadLeaf}
      <Stroke
        path="M17 28h7M26 22h9M30 28h10M44 29h7M19 37h9M33 36h12M29 42h10"
        color={palette.backdropBlue}
        width={2.2}
      />
      <Stroke path="M39 24l3-1M23 42l3-1M48 36l3-1" color={palette.black} width={1.1} />
    </>
  ),
  cupped_leaf: (
    <>
      <Path d="M9 26Q34 18 59 20Q40 42 9 26Z" fill={palette.leafDark} />
      <Path d="M9 26Q20 34 33 31T59 20C52 50 18 52 9 26Z" fill={palette.leafLight} />
      <Stroke path="M3 24l6 2C18 52 52 50 59 20M22 41l1-8M33 43l3-11M44 40l3-11" width={1.2} />
    </>
  ),
  yellow_stripes: (
    <>
      {narrowLeaf}
      <Path
        d="M8 25H40M12 29.5H51M8 35H48M14 39H39"
        stroke={palette.yellow}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.8 2.4"
      />
    </>
  ),
  rust_dots: (
    <>
      {narrowLeaf}
      <Dots
        points="10,27 13,37 19,25 21,34 27,39 29,28 36,24 36,35 43,29 44,37 51,32"
        radius={1.9}
        color={palette.redSoil}
        outline={palette.orange}
      />
    </>
  ),
  eye_spots: (
    <>
      {narrowLeaf}
      <Path
        d="M9 27q8-6 16 0q-8 6-16 0ZM19 37q8-6 16 0q-8 6-16 0ZM33 29q9-6 18 0q-9 6-18 0Z"
        fill={palette.cream}
        stroke={palette.brownDark}
        strokeWidth={1.4}
      />
    </>
  ),
  dry_tip: (
    <>
      {narrowLeaf}
      <Path
        d="M18 20Q46 19 62 32Q46 45 18 44q5-6 10-4t8-4q7-1 6-4t-6-4q-3-6-8-4t-10-4Z"
        fill={palette.strawLight}
        stroke={palette.strawDark}
        strokeLinejoin="round"
      />
    </>
  ),
  pale_bands: (
    <>
      {narrowLeaf}
      <Stroke path="M9 27H42M9 37H42" color={palette.cream} width={4.5} />
    </>
  ),
};
