import { Ellipse, Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Leaf, LeafFan, Positioned, Stroke } from "../shapes";

function SeedBowl({ color, outline }: { color: string; outline: string }) {
  return (
    <>
      <Dots
        points="16,33 23,33 30,33 37,33 44,33 49,33 20,28 27,27 34,27 41,27 45,29 25,22 32,21 38,22 31,16"
        radius={3.8}
        color={color}
        outline={outline}
      />
      <Path d="M9 34H55C55 46 46 53 32 53S9 46 9 34" fill={palette.brown} />
      <Stroke path="M9 35H55" color={palette.tan} width={3} />
    </>
  );
}

export function Soybean() {
  return (
    <>
      <LeafFan x={24} y={20} angles={[-75, -15]} length={14} width={10} />
      <Positioned x={22} y={17} angle={138}>
        <Leaf x={0} y={0} length={46} width={20} color={palette.leafLight} />
        <Dots points="0,-13 0,-23 0,-33" radius={4.3} color={palette.strawLight} />
      </Positioned>
      <Dots
        points="15,45 24,51"
        radius={4.8}
        color={palette.strawLight}
        outline={palette.strawDark}
      />
      <Stroke path="M14 45h2M23 51h2" color={palette.brown} width={1.2} />
    </>
  );
}

function GroundnutPod() {
  return (
    <>
      <Path
        d="M0-19C10-19 10-8 7-2Q6 0 7 3C11 10 9 19 0 19S-11 10-7 3Q-6 0-7-2C-10-8-10-19 0-19"
        fill={palette.tan}
      />
      <Dots
        points="-3,-12 3,-13 0,-8 -3,-4 3,-4 -3,7 3,6 0,11 -4,13 4,13"
        radius={0.9}
        color={palette.brown}
      />
    </>
  );
}

export function Groundnut() {
  return (
    <>
      <Positioned x={22} y={30} angle={22}>
        <GroundnutPod />
      </Positioned>
      <Positioned x={43} y={35} angle={-14} scale={0.92}>
        <GroundnutPod />
      </Positioned>
      <Ellipse cx={27} cy={52} rx={4.6} ry={3.2} fill={palette.redDark} />
    </>
  );
}

function ChickpeaSeed() {
  return (
    <>
      <Path d="M0-11C3-7 9-6 9 1A9 8.5 0 0 1-9 1C-9-5-3-6 0-11" fill={palette.tan} />
      <Stroke path="M0-6Q3 0 0 6" color={palette.brown} width={1} />
    </>
  );
}

export function Chickpea() {
  return (
    <>
      <Stroke path="M14 24Q28 10 50 13" width={1.4} />
      <LeafFan x={21} y={18} angles={[10, 110]} length={8} width={5} />
      <LeafFan x={29} y={14} angles={[25, 125]} length={8} width={5} />
      <LeafFan x={37} y={13} angles={[38, 138]} length={8} width={5} />
      <LeafFan x={45} y={12.5} angles={[45, 145]} length={8} width={5} />
      <Positioned x={19} y={44} angle={-25}>
        <ChickpeaSeed />
      </Positioned>
      <Positioned x={46} y={45} angle={30}>
        <ChickpeaSeed />
      </Positioned>
      <Positioned x={33} y={34} scale={0.9}>
        <ChickpeaSeed />
      </Positioned>
    </>
  );
}

export function PigeonPea() {
  return (
    <>
      <Positioned x={30} y={14} angle={205}>
        <Leaf x={0} y={0} length={42} width={12} color={palette.leafDark} />
        <Dots points="0,-12 0,-19 0,-26 0,-33" radius={2} color={palette.orange} />
      </Positioned>
      <Positioned x={33} y={14} angle={172}>
        <Leaf x={0} y={0} length={44} width={12} color={palette.leaf} />
        <Dots points="0,-12 0,-19 0,-26 0,-33" radius={2.2} color={palette.brown} />
      </Positioned>
      <LeafFan
        x={33}
        y={15}
        angles={[70, 105, 135]}
        length={21}
        width={7}
        color={palette.leafLight}
      />
      <LeafFan
        x={27}
        y={14}
        angles={[-110, -60, -10]}
        length={9}
        width={8}
        color={palette.yellow}
      />
      <Dots points="27,14" radius={2} color={palette.red} />
    </>
  );
}

export function GreenGram() {
  return <SeedBowl color={palette.leaf} outline={palette.leafDark} />;
}

export function BlackGram() {
  return <SeedBowl color={palette.black} outline={palette.grey} />;
}

export function Lentil() {
  return <SeedBowl color={palette.orange} outline={palette.red} />;
}

export function Pea() {
  return (
    <>
      <Stroke path="M12 22Q8 12 16 11T19 17" width={1.5} />
      <Path d="M11 21C26 20 48 26 56 46 34 54 12 44 11 21" fill={palette.leafDark} />
      <Dots points="20,29 29,33 38,37 46,41" radius={4.8} color={palette.leafLight} />
      <Path d="M11 21C16 40 36 46 56 46 34 58 9 47 11 21" fill={palette.leaf} />
    </>
  );
}
