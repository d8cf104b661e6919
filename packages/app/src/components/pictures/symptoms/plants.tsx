import { Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, GROUND_PATH, LeafFan, Stroke } from "../shapes";

const ground = <Path d={GROUND_PATH} fill={palette.brown} />;

const fruit = (
  <>
    <Dots points="32,35" radius={20} color={palette.red} />
    <LeafFan x={32} y={17} length={12} width={5} angles={[-100, -150, 0, 100, 150]} />
  </>
);

function Plant({ lowerColor, upperColor }: { lowerColor?: string; upperColor?: string }) {
  return (
    <>
      {ground}
      <Stroke path="M32 49V22" />
      <LeafFan x={32} y={44} length={25} width={9} angles={[-80, 80]} color={lowerColor} />
      <LeafFan x={32} y={34} length={22} width={8} angles={[-65, 65]} />
      <LeafFan x={32} y={23} length={18} width={7} angles={[-48, 0, 48]} color={upperColor} />
    </>
  );
}

export const PLANT_DRAWINGS = {
  old_leaves_yellow: <Plant lowerColor={palette.yellow} />,
  new_leaves_yellow: <Plant upperColor={palette.yellow} />,
  dead_heart: (
    <>
      {ground}
      <Stroke path="M32 38V19q1-12 12-8" color={palette.strawDark} width={3.5} />
      <Stroke path="M32 48V37" color={palette.leaf} width={6} />
      <LeafFan x={32} y={41} length={29} width={6} angles={[-70, -38, 38, 70]} />
      <Dots points="32,44" radius={1.6} color={palette.black} />
    </>
  ),
  wilted_plant: (
    <>
      <Path d={GROUND_PATH} fill={palette.brownDark} />
      <Stroke path="M25 49V23C25 8 44 8 45 21" />
      <LeafFan x={45} y={20} length={17} width={7} angles={[160, 200]} color={palette.leafLight} />
      <LeafFan x={25} y={20} length={16} width={6} angles={[150, 215]} color={palette.leafLight} />
      <LeafFan x={25} y={32} length={17} width={6} angles={[145, 215]} color={palette.straw} />
    </>
  ),
  curled_leaves: (
    <>
      {ground}
      <Stroke path="M32 49V22" />
      <Stroke
        path="M32 41q-17 2-17-6q1-6 7-2M32 41q17 2 17-6q-1-6-7-2M32 29q-14-1-13-8q2-5 6-1M32 29q14-1 13-8q-2-5-6-1M32 22q-6-9 0-12q5 0 3 4"
        color={palette.leaf}
        width={4}
      />
    </>
  ),
  bored_fruit: (
    <>
      {fruit}
      <Dots points="34,37" radius={5.5} color={palette.black} />
      <Dots
        points="35,38 39,40 43,41 47,44 49,48"
        radius={2.8}
        color={palette.leafLight}
        outline={palette.leafDark}
      />
    </>
  ),
  black_end: (
    <>
      {fruit}
      <Path d="M16 47Q32 35 48 47A20 20 0 0 1 16 47Z" fill={palette.black} />
    </>
  ),
};
