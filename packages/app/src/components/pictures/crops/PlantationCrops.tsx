import { Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Leaf, LeafFan, listRadialAngles, Stroke } from "../shapes";

export function Cotton() {
  return (
    <>
      <Stroke path="M32 44Q32 52 36 57" color={palette.brownDark} width={2.6} />
      <LeafFan x={32} y={45} angles={[-80, 80]} length={22} width={10} color={palette.brown} />
      <Dots
        points="20,31 44,31 32,20 32,33"
        radius={10.5}
        color={palette.white}
        outline={palette.grey}
      />
      <LeafFan
        x={32}
        y={47}
        angles={[-48, 0, 48]}
        length={14}
        width={7}
        color={palette.brownDark}
      />
    </>
  );
}

export function Sugarcane() {
  return (
    <>
      <LeafFan x={25} y={24} angles={[-70, -35, 5]} length={19} width={5} />
      <LeafFan x={40} y={24} angles={[-5, 35, 70]} length={19} width={5} color={palette.leafDark} />
      <Stroke path="M25 25 27 54" color={palette.magenta} width={7} />
      <Stroke path="M40 25 37 54" color={palette.leafLight} width={7} />
      <Stroke path="M22 31h7M22.5 39h7M23 47h7" color={palette.cream} width={1.4} />
      <Stroke path="M36 33h7M35 41h7M34 49h7" color={palette.leafDark} width={1.4} />
    </>
  );
}

export function Turmeric() {
  return (
    <>
      <LeafFan x={27} y={35} angles={[-26, 18]} length={28} width={13} />
      <Stroke
        path="M13 43Q25 35 38 39M22 40 19 51M30 38 31 49M36 39 43 33"
        color={palette.tan}
        width={8}
      />
      <Stroke path="M16 38l2 5M26 35v5M17 47l5 1M29 45h5" color={palette.brown} width={0.9} />
      <Dots points="47,48" radius={7.5} color={palette.orange} outline={palette.brown} />
      <Dots points="47,48" radius={4.2} color={palette.yellow} />
    </>
  );
}

export function Banana() {
  return (
    <>
      <Path d="M42 15C36 30 22 32 8 29 14 44 42 42 46 17" fill={palette.straw} />
      <Path d="M43 16C42 34 30 43 13 44 26 56 52 44 47 16" fill={palette.yellow} />
      <Path d="M46 16C52 32 46 47 32 55 52 56 62 32 49 15" fill={palette.straw} />
      <Stroke path="M45 17 46 9" color={palette.brown} width={5} />
      <Dots points="9,29.5 14,44.5 33,54.5" radius={1.4} color={palette.brownDark} />
    </>
  );
}

export function Grapes() {
  return (
    <>
      <Stroke path="M32 22Q31 13 26 9" color={palette.brown} width={2.4} />
      <LeafFan x={33} y={17} angles={[50, 85]} length={17} width={11} />
      <Dots
        points="19,26 45,26 28,25 37,25 23,35 41,35 32,34 27,43 37,43 32,51"
        radius={5.8}
        color={palette.purple}
        outline={palette.purpleLight}
      />
    </>
  );
}

export function Citrus() {
  return (
    <>
      <Leaf x={29} y={17} angle={62} length={20} width={11} color={palette.leafDark} />
      <Dots points="27,33" radius={17} color={palette.orange} />
      <Dots points="28,17" radius={1.8} color={palette.leafDark} />
      <Dots points="44,44" radius={12} color={palette.orange} />
      <Dots points="44,44" radius={10.4} color={palette.cream} />
      <LeafFan
        x={44}
        y={44}
        angles={listRadialAngles(8)}
        length={9.6}
        width={4.6}
        color={palette.orange}
      />
    </>
  );
}

export function Coconut() {
  return (
    <>
      <Stroke path="M28 56Q35 42 32 24" color={palette.brown} width={4.5} />
      <Stroke path="M18 56H42" color={palette.tan} width={2.5} />
      <Path
        d="M32 22C22 14 9 19 7 32 14 25 23 22 32 22M32 22C42 14 55 19 57 32 50 25 41 22 32 22"
        fill={palette.leafDark}
      />
      <Path
        d="M32 22C30 9 18 7 11 14 20 14 26 17 32 22M32 22C34 9 46 7 53 14 44 14 38 17 32 22"
        fill={palette.leaf}
      />
      <LeafFan x={32} y={22} angles={[-130, 0, 130]} length={17} width={6} />
      <Dots points="28,27 37,27 32.5,31" radius={3.8} color={palette.brownDark} />
    </>
  );
}

export function Tea() {
  return (
    <>
      <Stroke path="M28 56Q32 44 32 28" width={2.2} />
      <Leaf x={31} y={47} angle={-52} length={30} width={19} color={palette.leafDark} />
      <Leaf x={32} y={39} angle={48} length={30} width={18} />
      <Leaf x={32} y={31} angle={-4} length={24} width={9} color={palette.leafLight} />
      <Stroke path="M30 46 13 33M33 38 49 24" color={palette.leafPale} width={1} />
    </>
  );
}

export function Mango() {
  return (
    <>
      <Path
        d="M33 16C48 14 55 28 49 41 44 52 28 58 18 53 13 50 19 45 19 36 19 25 24 18 33 16"
        fill={palette.yellow}
      />
      <Path d="M33 16C48 14 55 28 49 41 46 30 40 22 27 18Z" fill={palette.orange} />
      <Stroke path="M35 17 36 10" color={palette.brown} width={2.4} />
      <Leaf x={36} y={12} angle={-104} length={26} width={10} color={palette.leafDark} />
    </>
  );
}

export function Cassava() {
  return (
    <>
      <Stroke path="M32 19V33" color={palette.redDark} width={2.4} />
      <LeafFan x={32} y={19} angles={[-112, -75, -38, 0, 38, 75, 112]} length={14} width={4.5} />
      <LeafFan x={32} y={31} angles={[125, 235]} length={29} width={9} color={palette.tan} />
      <LeafFan x={32} y={31} angles={[162, 198]} length={29} width={9} color={palette.brown} />
    </>
  );
}
