import type { Schemas } from "@neerbhoomi/api";
import { Seedling } from "./Seedling";
import { Ellipse, Path } from "react-native-svg";
import { palette } from "./palette";
import { Dots, GROUND_PATH, PictureFrame, Positioned, Stroke } from "./shapes";

function Drip() {
  return (
    <>
      <Path d={GROUND_PATH} fill={palette.brown} />
      <Seedling x={32} y={48} scale={1.9} />
      <Stroke path="M5 35H59" color={palette.black} width={3.4} />
      <Dots points="15,36 49,36" radius={2.6} color={palette.greyDark} />
      <Path d="M15 39c5 6 3 8 0 8s-5-2 0-8" fill={palette.water} />
      <Path d="M49 39c5 6 3 8 0 8s-5-2 0-8" fill={palette.water} />
      <Ellipse cx={15} cy={52} rx={7} ry={2} fill={palette.waterLight} />
      <Ellipse cx={49} cy={52} rx={7} ry={2} fill={palette.waterLight} />
    </>
  );
}

function Sprinkler() {
  return (
    <>
      <Path d={GROUND_PATH} fill={palette.brown} />
      <Stroke path="M32 48V28M28 27h8" color={palette.greyDark} width={3.4} />
      <Stroke
        path="M29 22Q20 6 8 18M35 22Q44 6 56 18M26 24Q18 17 11 27M38 24Q46 17 53 27"
        color={palette.water}
        width={1.8}
      />
      <Dots points="6,23 58,23 9,32 55,32 32,15 32,9" radius={1.4} color={palette.water} />
      <Seedling x={18} y={48} scale={0.7} />
      <Seedling x={46} y={48} scale={0.7} />
    </>
  );
}

function Flood() {
  return (
    <>
      <Path d={GROUND_PATH} fill={palette.brown} />
      <Seedling x={15} y={42} scale={1.1} />
      <Seedling x={32} y={40} scale={1.4} />
      <Seedling x={49} y={42} scale={1.1} />
      <Path d="M0 38q8-4 16 0t16 0 16 0 16 0V48L63.5 52H0.5L0 48Z" fill={palette.water} />
      <Stroke path="M9 45h9M27 47h10M46 44h9" color={palette.waterLight} width={1.6} />
    </>
  );
}

function Rainfed() {
  return (
    <>
      <Path d={GROUND_PATH} fill={palette.brown} />
      <Dots points="21,19 43,19" radius={6.5} color={palette.greyDark} />
      <Dots points="32,15.5" radius={10} color={palette.greyDark} />
      <Stroke path="M21 21H43" color={palette.greyDark} width={9} />
      <Stroke
        path="M18 30l-2 5M27 29l-1 3M40 29l-1 3M48 30l-2 5M14 39l-2 5M52 39l-2 5"
        color={palette.water}
        width={2}
      />
      <Seedling x={32} y={49} scale={0.8} />
    </>
  );
}

function Manual() {
  return (
    <>
      <Path d={GROUND_PATH} fill={palette.brown} />
      <Positioned x={21} y={22} angle={24}>
        <Stroke path="M-8-5C-19-7-19 7-8 6" color={palette.leafDark} width={2.4} />
        <Path d="M-9-9H8V10H-9Z" fill={palette.leaf} />
        <Stroke path="M8 5 20-6" color={palette.leaf} width={3.4} />
        <Stroke path="M18-9 23-3" color={palette.leafDark} width={3} />
      </Positioned>
      <Stroke path="M47 25l5 4M45 29l3 4M41 30l1 4" color={palette.water} width={1.8} />
      <Seedling x={47} y={50} scale={0.8} />
    </>
  );
}

const DRAWINGS = {
  drip: Drip,
  sprinkler: Sprinkler,
  flood: Flood,
  rainfed: Rainfed,
  manual: Manual,
};

interface IrrigationPictureProps {
  irrigationType: Schemas["IrrigationType"];
  size: number;
}

export function IrrigationPicture({ irrigationType, size }: IrrigationPictureProps) {
  const Drawing = DRAWINGS[irrigationType];
  return (
    <PictureFrame size={size} backdrop={palette.backdropBlue}>
      <Drawing />
    </PictureFrame>
  );
}
