import { Path } from "react-native-svg";
import { palette } from "./palette";
import { Dots, GROUND_PATH, LeafFan, PictureFrame, Positioned, Stroke } from "./shapes";

const LEAF_SPACING = 7;
const DROP_PATH = "M0-12C9 0 7 8 0 8S-9 0 0-12";
const DROP_POSITIONS = [14, 32, 50];

/** A plant with `leafPairCount` pairs of leaves. Without any, it is seed in the ground. */
export function GrowthPicture({ leafPairCount, size }: { leafPairCount: number; size: number }) {
  return (
    <PictureFrame size={size} backdrop={palette.backdropGreen}>
      <Path d={GROUND_PATH} fill={palette.brown} />
      {leafPairCount === 0 ? (
        <Dots points="20,54 32,54 44,54 27,24 36,32 30,40" radius={2.8} color={palette.straw} />
      ) : (
        <Stroke path={`M32 48v${-LEAF_SPACING * leafPairCount}`} />
      )}
      {Array.from({ length: leafPairCount }, (_, index) => (
        <LeafFan
          key={index}
          x={32}
          y={48 - LEAF_SPACING * (index + 1)}
          angles={[-58, 58]}
          length={10 + 3.5 * (leafPairCount - index)}
          width={7}
          color={index % 2 === 0 ? palette.leaf : palette.leafDark}
        />
      ))}
    </PictureFrame>
  );
}

/** Soil under three drops, of which `dropCount` are full. */
export function MoisturePicture({ dropCount, size }: { dropCount: number; size: number }) {
  const soilColors = [palette.tan, palette.silt, palette.brown, palette.brownDark];
  return (
    <PictureFrame
      size={size}
      backdrop={dropCount > 1 ? palette.backdropBlue : palette.backdropStraw}
    >
      <Path d={GROUND_PATH} fill={soilColors[dropCount]} />
      {DROP_POSITIONS.map((x, index) => (
        <Positioned key={x} x={x} y={27}>
          <Path
            d={DROP_PATH}
            fill={index < dropCount ? palette.water : palette.white}
            stroke={palette.water}
          />
        </Positioned>
      ))}
    </PictureFrame>
  );
}
