import type { Schemas } from "@neerbhoomi/api";
import { Seedling } from "./Seedling";
import { Path } from "react-native-svg";
import { palette } from "./palette";
import { Dots, PictureFrame, Stroke } from "./shapes";

const PROFILE_PATH = "M0 26H64V48A16 16 0 0 1 48 64H16A16 16 0 0 1 0 48Z";

function Alluvial() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.silt} />
      <Stroke
        path="M4 38q14-4 28 0t28 0M4 47q14-4 28 0t28 0M11 56q11-3 21 0t21 0"
        color={palette.cream}
        width={1.6}
      />
      <Path d="M42 26H64V33Q50 35 42 26" fill={palette.water} />
    </>
  );
}

function Black() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.black} />
      <Stroke
        path="M14 27l4 10-6 8 5 11M18 37l13 4 3 12-5 7M31 41l12-6 3-8M43 35l8 10-4 11M51 45l9-2"
        color={palette.greyDark}
        width={1.4}
      />
    </>
  );
}

function Red() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.redSoil} />
      <Dots
        points="10,35 24,39 38,34 52,38 15,49 31,51 45,47 41,57 22,58"
        radius={1.2}
        color={palette.tan}
      />
    </>
  );
}

function Laterite() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.orange} />
      <Dots points="12,36 34,37 53,35 22,49 45,51" radius={5} color={palette.redSoil} />
      <Dots
        points="11,35 14,38 33,35 36,39 53,36 21,48 24,51 44,49 47,53 23,33 33,56 43,41 9,48 56,46"
        radius={1.1}
        color={palette.brownDark}
      />
    </>
  );
}

function Sandy() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.strawLight} />
      <Path d="M0 27Q10 17 24 27M38 27Q52 14 64 27" fill={palette.strawLight} />
      <Dots
        points="8,33 17,37 27,32 37,36 48,30 56,37 11,45 22,46 32,43 43,44 53,48 17,55 28,54 38,52 46,57"
        radius={0.9}
        color={palette.strawDark}
      />
    </>
  );
}

function Clay() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.clay} />
      <Path d="M26 35H38L36 39C46 44 43 57 32 57S18 44 28 39Z" fill={palette.tan} />
      <Stroke path="M24 47q8 3 16 0" color={palette.brownDark} width={1.2} />
    </>
  );
}

function Loamy() {
  return (
    <>
      <Path d={PROFILE_PATH} fill={palette.brownDark} />
      <Stroke path="M32 27V42M32 31l-7 7M32 34l7 6" color={palette.cream} width={1.2} />
      <Stroke path="M14 51q4-6 8-1t8 0" color={palette.pink} width={2.6} />
      <Dots points="10,35 18,40 47,34 55,41 44,48 50,54 37,56" radius={2} color={palette.brown} />
    </>
  );
}

const DRAWINGS = {
  alluvial: Alluvial,
  black: Black,
  red: Red,
  laterite: Laterite,
  sandy: Sandy,
  clay: Clay,
  loamy: Loamy,
};

export function SoilPicture({ soilType, size }: { soilType: Schemas["SoilType"]; size: number }) {
  const Drawing = DRAWINGS[soilType];
  return (
    <PictureFrame size={size} backdrop={palette.backdropBlue}>
      <Seedling x={32} y={26} />
      <Drawing />
    </PictureFrame>
  );
}
