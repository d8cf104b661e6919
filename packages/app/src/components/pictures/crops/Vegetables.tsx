import { Ellipse, Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Leaf, LeafFan, listRadialAngles, Positioned, Stroke } from "../shapes";

export function Potato() {
  return (
    <>
      <Positioned x={39} y={24} angle={20}>
        <Ellipse cx={0} cy={0} rx={16} ry={11.5} fill={palette.brown} />
      </Positioned>
      <Positioned x={28} y={39} angle={-18}>
        <Ellipse cx={0} cy={0} rx={20} ry={14} fill={palette.tan} />
      </Positioned>
      <Dots points="19,40 28,33 37,37 28,46" radius={1.2} color={palette.brown} />
      <Dots points="43,21 49,28" radius={1.1} color={palette.brownDark} />
    </>
  );
}

export function Onion() {
  return (
    <>
      <LeafFan x={32} y={22} angles={[-24, 0, 24]} length={16} width={4} />
      <Stroke path="M28 53 26 57M32 53v5M36 53l2 4" color={palette.tan} width={1.4} />
      <Path
        d="M32 16C36 25 51 27 51 39 51 49 41 54 32 54S13 49 13 39C13 27 28 25 32 16"
        fill={palette.magenta}
      />
      <Stroke
        path="M31 23C20 34 19 46 28 52M33 23C44 34 45 46 36 52M32 27V52"
        color={palette.pink}
        width={1.1}
      />
    </>
  );
}

export function Tomato() {
  return (
    <>
      <Ellipse cx={32} cy={36} rx={21} ry={18} fill={palette.red} />
      <Stroke path="M17 34Q18 28 22 26" color={palette.backdropRose} width={2} />
      <LeafFan
        x={32}
        y={20}
        angles={[-95, -140, 180, 140, 95]}
        length={12}
        width={6}
        color={palette.leafDark}
      />
      <Stroke path="M32 20Q31 14 35 11" width={3} />
    </>
  );
}

export function Brinjal() {
  return (
    <>
      <Path
        d="M39 16C48 14 52 22 49 31 45 46 34 57 21 54S9 35 22 31C31 28 32 19 39 16"
        fill={palette.purple}
      />
      <Stroke path="M17 43Q18 37 24 36" color={palette.purpleLight} width={2.4} />
      <LeafFan x={45} y={15} angles={[165, 210, 255]} length={14} width={8} />
      <Stroke path="M45 15 50 9" width={3.4} />
    </>
  );
}

export function Chilli() {
  return (
    <>
      <Path d="M44 19C54 18 56 44 36 56 44 42 38 24 44 19" fill={palette.leaf} />
      <Stroke path="M46 20Q46 13 51 11" width={2.4} />
      <Path d="M27 17C36 12 41 22 36 33S20 52 8 51C24 42 20 24 27 17" fill={palette.red} />
      <Path d="M24 20Q30 10 38 19Q31 17 24 20" fill={palette.leafDark} />
      <Stroke path="M31 15Q31 9 36 8" width={2.4} />
    </>
  );
}

export function Cauliflower() {
  return (
    <>
      <LeafFan x={32} y={55} angles={[-36, 36]} length={41} width={22} color={palette.leafDark} />
      <Dots
        points="25,21 33,18 40,22 19,29 45,30 23,37 41,37 32,38 28,29 37,29"
        radius={7}
        color={palette.white}
        outline={palette.strawLight}
      />
      <LeafFan x={32} y={56} angles={[-54, 54]} length={28} width={16} />
      <Leaf x={32} y={57} length={16} width={12} color={palette.leafLight} />
    </>
  );
}

export function Cabbage() {
  return (
    <>
      <Dots points="19,39 45,39" radius={12} color={palette.leafDark} />
      <Dots points="32,31" radius={18} color={palette.leafPale} />
      <Path d="M49 24C54 40 44 53 30 52 22 40 32 24 49 24" fill={palette.leafLight} />
      <Path d="M14 26C28 28 40 40 38 53 20 56 11 42 14 26" fill={palette.leaf} />
      <Stroke path="M33 50Q27 39 19 33M28 43 20 42M26 40V35" color={palette.leafPale} width={1.2} />
      <Stroke path="M23 19Q31 20 34 27" color={palette.leafLight} width={1.2} />
    </>
  );
}

export function Cucumber() {
  return (
    <>
      <Stroke path="M15 42Q24 22 46 16" color={palette.leafDark} width={14} />
      <Stroke path="M16 38Q25 22 42 16" color={palette.leafLight} width={1.4} />
      <Dots points="24,35 31,27 40,22" radius={0.9} color={palette.leafLight} />
      <Dots points="43,44" radius={11.5} color={palette.leafDark} />
      <Dots points="43,44" radius={9.8} color={palette.leafPale} />
      <LeafFan
        x={43}
        y={44}
        angles={listRadialAngles(6)}
        length={6.5}
        width={2.4}
        color={palette.white}
      />
    </>
  );
}

export function Watermelon() {
  return (
    <>
      <Ellipse cx={36} cy={26} rx={19} ry={16} fill={palette.leafDark} />
      <Stroke
        path="M30 12Q20 26 28 38M37 11V38M43 12Q53 26 45 39"
        color={palette.leafLight}
        width={2.2}
      />
      <Path d="M7 33H51A22 22 0 0 1 7 33" fill={palette.leaf} />
      <Path d="M9.5 33H48.5A19.5 19.5 0 0 1 9.5 33" fill={palette.cream} />
      <Path d="M12 33H46A17 17 0 0 1 12 33" fill={palette.red} />
      <Dots points="19,38 29,38 39,38 24,44 34,44" radius={1.2} color={palette.black} />
    </>
  );
}
