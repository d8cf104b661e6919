import { Path } from "react-native-svg";
import { palette } from "../palette";
import { Dots, Leaf, LeafFan, Positioned, Stroke } from "../shapes";

function WheatEar() {
  return (
    <>
      <Stroke path="M0 0V-36" color={palette.strawDark} width={1.6} />

      <LeafFan x={0} y={-23} angles={[-34, 34]} length={10} width={5} color={palette.straw} />
      <LeafFan x={0} y={-29} angles={[-34, 34]} length={10} width={5} color={palette.straw} />
      <LeafFan x={0} y={-35} angles={[-34, 34]} length={10} width={5} color={palette.straw} />
      <Leaf x={0} y={-38} length={10} width={5} color={palette.strawDark} />
    </>
  );
}

export function Wheat() {
  return (
    <>
      <Positioned x={33} y={57} angle={-32} scale={0.88}>
        <WheatEar />
      </Positioned>
      <Positioned x={31} y={57} angle={32} scale={0.88}>
        <WheatEar />
      </Positioned>
      <Positioned x={32} y={56}>
        <WheatEar />
      </Positioned>
      <Stroke path="M29 51h6" color={palette.redDark} width={2.5} />
    </>
  );
}

export function Barley() {
  return (
    <Positioned x={20} y={57} angle={24}>
      <Leaf x={0} y={-3} angle={38} length={22} width={5} color={palette.leafLight} />
      <Stroke path="M0 0V-30" color={palette.strawDark} width={1.8} />
      <Stroke
        path="M-5-21-14-42M5-21 14-42M-5-27-10-48M5-27 10-48M-4-33-6-52M4-33 6-52M-1-36-2-54M1-36 2-54"
        color={palette.strawDark}
        width={0.8}
      />
      <LeafFan x={0} y={-13} angles={[-26, 26]} length={10} width={5.5} color={palette.tan} />
      <LeafFan x={0} y={-18.5} angles={[-26, 26]} length={10} width={5.5} color={palette.tan} />
      <LeafFan x={0} y={-24} angles={[-26, 26]} length={10} width={5.5} color={palette.tan} />
      <LeafFan x={0} y={-29.5} angles={[-26, 26]} length={10} width={5.5} color={palette.tan} />
    </Positioned>
  );
}

export function Rice() {
  return (
    <>
      <Leaf x={22} y={57} angle={-18} length={40} width={6} />
      <Leaf x={22} y={57} angle={36} length={30} width={5} color={palette.leafLight} />
      <Stroke path="M22 56C22 30 26 11 37 11S51 26 51 40" color={palette.leafDark} width={1.6} />
      <LeafFan x={29} y={15} angles={[-5, 120]} length={9} width={4.5} color={palette.straw} />
      <LeafFan x={36} y={11} angles={[55, 150]} length={9} width={4.5} color={palette.straw} />
      <LeafFan x={43} y={14} angles={[105, 180]} length={9} width={4.5} color={palette.straw} />
      <LeafFan x={48} y={21} angles={[130, 200]} length={9} width={4.5} color={palette.strawDark} />
      <LeafFan x={50} y={28} angles={[140, 210]} length={9} width={4.5} color={palette.straw} />
      <LeafFan x={51} y={35} angles={[145, 215]} length={9} width={4.5} color={palette.strawDark} />
      <Leaf x={51} y={40} angle={180} length={9} width={4.5} color={palette.straw} />
    </>
  );
}

export function Maize() {
  return (
    <Positioned x={30} y={56} angle={12}>
      <Path d="M0-49C10-49 11-20 8-8H-8C-11-20-10-49 0-49" fill={palette.yellow} />
      <Stroke
        path="M-3-47V-12M3-47V-12M-6-42H6M-7.5-36h15M-8.5-30h17M-9-24H9M-9-18H9"
        color={palette.strawDark}
        width={0.7}
      />
      <Path d="M0 0C-16-4-15-22-19-34-6-28 2-16 0 0" fill={palette.leafDark} />
      <Path d="M-3 0C14-1 14-18 19-30 4-26-5-14-3 0" fill={palette.leaf} />
    </Positioned>
  );
}

export function Sorghum() {
  return (
    <>
      <Stroke path="M32 57V36" width={2.6} />
      <LeafFan x={32} y={55} angles={[-58, 58]} length={24} width={7} />
      <Dots
        points="32,10 28,14 36,14 32,16 25,19 39,19 29,21 35,21 23,25 41,25 27,27 32,26 37,27 25,32 39,32 30,32 34,32 29,37 35,37"
        radius={3.3}
        color={palette.cream}
        outline={palette.strawDark}
      />
    </>
  );
}

export function PearlMillet() {
  return (
    <>
      <Stroke path="M28 57 24 36M35 57 41 40" width={2.2} />
      <LeafFan x={31} y={57} angles={[-60, 62]} length={24} width={6} />
      <Stroke path="M24 36 20 11M41 40 46 16" color={palette.brown} width={8.5} />
      <Dots
        points="19,12 22,15 19,18 23,21 21,25 25,28 22,31 25,35 46,16 44,20 47,23 42,26 45,29 41,33 43,36 40,39"
        radius={1}
        color={palette.strawLight}
      />
    </>
  );
}

export function FingerMillet() {
  return (
    <>
      <Stroke path="M32 57V36" width={2.4} />
      <LeafFan x={32} y={56} angles={[-62, 62]} length={20} width={5} />
      <Stroke
        path="M32 37Q10 33 14 19M32 37Q54 33 50 19M32 37Q18 22 24 11M32 37Q46 22 40 11M32 37V14"
        color={palette.brown}
        width={5}
      />
      <Dots
        points="14,22 17,29 23,34 50,22 47,29 41,34 23,14 24,21 27,28 41,14 40,21 37,28 32,17 32,24"
        radius={1.1}
        color={palette.tan}
      />
    </>
  );
}
