import { Ellipse, Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Leaf, LeafFan, listRadialAngles, Positioned, Stroke } from "../shapes";

function MustardFlower() {
  return (
    <>
      <Dots points="0,-3.8 3.8,0 0,3.8 -3.8,0" radius={3} color={palette.yellow} />
      <Dots points="0,0" radius={1.5} color={palette.strawDark} />
    </>
  );
}

export function Mustard() {
  return (
    <>
      <Stroke path="M32 57V18M32 38 20 26M32 38 44 26" />
      <LeafFan x={32} y={55} angles={[-62, 62]} length={19} width={10} />
      <Positioned x={32} y={13}>
        <MustardFlower />
      </Positioned>
      <Positioned x={19} y={23}>
        <MustardFlower />
      </Positioned>
      <Positioned x={45} y={23}>
        <MustardFlower />
      </Positioned>
      <Positioned x={32} y={27}>
        <MustardFlower />
      </Positioned>
    </>
  );
}

export function Sunflower() {
  return (
    <>
      <Stroke path="M32 57V36" width={2.6} />
      <LeafFan x={32} y={56} angles={[-68, 68]} length={17} width={10} />
      <LeafFan
        x={32}
        y={27}
        angles={listRadialAngles(14)}
        length={21}
        width={8}
        color={palette.yellow}
      />
      <Dots points="32,27" radius={9.5} color={palette.brownDark} />
      <Dots points="32,27 28,24 36,24 28,30 36,30 32,21 32,33" radius={0.9} color={palette.tan} />
    </>
  );
}

export function Sesame() {
  return (
    <>
      <Stroke path="M26 57V12" />
      <LeafFan x={26} y={54} angles={[-65, 65]} length={17} width={6} />
      <LeafFan x={26} y={45} angles={[-32, 32]} length={13} width={8} color={palette.leafLight} />
      <LeafFan x={26} y={34} angles={[-32, 32]} length={13} width={8} color={palette.leafLight} />
      <Path d="M26 19 40 9Q47 16 42 25Z" fill={palette.pink} />
      <Path d="M26 19 15 11Q10 17 14 23Z" fill={palette.pink} />
      <Leaf x={26} y={15} length={9} width={5} />
      <Leaf x={46} y={44} angle={20} length={8} width={5} color={palette.tan} />
      <Leaf x={52} y={52} angle={-10} length={8} width={5} color={palette.black} />
      <Leaf x={44} y={55} angle={50} length={8} width={5} color={palette.tan} />
    </>
  );
}

export function Castor() {
  return (
    <>
      <Stroke path="M26 28 32 56 44 44" color={palette.redDark} />
      <LeafFan
        x={26}
        y={27}
        angles={[-140, -100, -58, -14, 30, 74, 118]}
        length={19}
        width={9}
        color={palette.leafDark}
      />
      <Dots points="26,27" radius={1.8} color={palette.redDark} />
      <LeafFan
        x={47}
        y={42}
        angles={listRadialAngles(12)}
        length={9}
        width={3.5}
        color={palette.red}
      />
      <LeafFan
        x={38}
        y={49}
        angles={listRadialAngles(12)}
        length={8}
        width={3.5}
        color={palette.red}
      />
      <Dots points="47,42 38,49" radius={4.5} color={palette.redDark} />
    </>
  );
}

export function Safflower() {
  return (
    <>
      <Stroke path="M32 57V38" width={2.4} />
      <LeafFan x={32} y={55} angles={[-66, 66]} length={19} width={9} />
      <LeafFan
        x={32}
        y={30}
        angles={[-80, -56, -32, -10, 10, 32, 56, 80]}
        length={22}
        width={5}
        color={palette.orange}
      />
      <LeafFan
        x={32}
        y={30}
        angles={[-66, -44, -21, 0, 21, 44, 66]}
        length={16}
        width={4}
        color={palette.red}
      />
      <Ellipse cx={32} cy={35} rx={8} ry={7.5} fill={palette.leaf} />
      <LeafFan
        x={32}
        y={42}
        angles={[-62, -22, 22, 62]}
        length={15}
        width={6}
        color={palette.leafDark}
      />
    </>
  );
}
