import type { Schemas } from "@neerbhoomi/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { palette } from "../pictures/palette";

type SoilFeel = Schemas["SoilFeel"];

const SKIN = "#DBA574";
const SKIN_SHADE = "#C08553";
const DROP_PATH = "q-6 9-3.5 12.5a4.2 4.2 0 0 0 7 0q2.5-3.5-3.5-12.5Z";
const BACKDROPS: Record<SoilFeel, string> = {
  dry: palette.backdropStraw,
  drying: palette.backdropRose,
  moist: palette.backdropGreen,
  wet: palette.backdropBlue,
};
/** The x, y and radius of each. */
const FALLING_GRAINS = [
  [128, 71, 2.2],
  [134, 79, 1.6],
  [126, 84, 1.8],
  [133, 91, 2.2],
  [141, 87, 1.3],
  [72, 36, 2],
  [86, 29, 2.6],
  [99, 37, 1.8],
] as const;

const SOILS: Record<SoilFeel, ReactNode> = {
  dry: (
    <G fill={palette.silt}>
      <Path d="M52 70C62 60 72 43 85 43S106 56 114 64L84 78Z" />
      {FALLING_GRAINS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} />
      ))}
      <Path
        d="M76 56h.1M86 51h.1M94 58h.1M83 62h.1M69 63h.1"
        stroke={palette.cream}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </G>
  ),
  drying: (
    <G fill={palette.brown}>
      <Circle cx={85} cy={48} r={23} />
      <Path
        d="M83 25l3 11-6 8 7 9-3 15M80 44l-10-2-7 5M87 53l10-5 10 4"
        fill="none"
        stroke={palette.backdropRose}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Circle cx={129} cy={76} r={3} />
      <Circle cx={134} cy={88} r={2} />
    </G>
  ),
  moist: (
    <G>
      <Ellipse cx={85} cy={49} rx={25} ry={22} fill={palette.brown} />
      <Path
        d="M71 37q-5 10 0 21M81 33q-5 13 0 27M91 33q-5 13 0 27M101 38q-4 9 0 18"
        fill="none"
        stroke={palette.brownDark}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  ),
  wet: (
    <G>
      <Ellipse cx={85} cy={53} rx={28} ry={19} fill={palette.brownDark} />
      <Path
        d="M68 48q6-8 17-8"
        fill="none"
        stroke={palette.white}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d={`M129 72${DROP_PATH}M143 61${DROP_PATH}`} fill={palette.water} />
    </G>
  ),
};

/** An open hand with the fistful of soil that it has squeezed. */
export function SoilFeelPicture({ feel }: { feel: SoilFeel }) {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: BACKDROPS[feel] }]}>
      <Svg width="100%" height="100%" viewBox="0 12 160 88" preserveAspectRatio="xMinYMax slice">
        <Path
          d="M98 70L122 39M100 74L133 43"
          stroke={SKIN_SHADE}
          strokeWidth={11}
          strokeLinecap="round"
        />
        {SOILS[feel]}
        <Path
          d="M0 68C14 68 24 66 30 61L44 39C49 32 59 37 56 45L51 61C66 72 88 73 105 66L133 49C141 45 146 54 140 59L114 80C104 88 90 92 74 92C52 92 30 90 0 95Z"
          fill={SKIN}
        />
        <Path
          d="M50 63q-1 10-11 15M107 69l4 7M122 60l4 6"
          fill="none"
          stroke={SKIN_SHADE}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the tile's top padding beyond its side padding.
  frame: {
    width: "100%",
    aspectRatio: 160 / 88,
    marginTop: -6,
    overflow: "hidden",
    borderRadius: 11,
  },
});
