import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

const LEAVES =
  "M0 0V-44M0-12C-4-28-16-33-27-31C-24-18-12-11 0-12M0-22C4-38 16-43 27-41C24-28 12-21 0-22M0-40C-9-48-8-60 0-68C8-60 9-48 0-40";
const ROOTS = "M0 0V62M0 10C-10 14-19 24-22 40M0 16C10 21 17 31 19 48M0 34C-6 40-9 46-10 54";
const DROP = "M0-8C4-3 6 0 6 3A6 6 0 0 1-6 3C-6 0-4-3 0-8Z";
const PLANT_TRANSFORMS = ["translate(44 104) scale(0.8)", "translate(104 104)"];
const DROP_TRANSFORMS = [
  "translate(142 152)",
  "translate(192 140) scale(0.8)",
  "translate(198 164)",
];

/** A probe among the roots that sends its reading to a phone. */
export function SensorPicture() {
  const { colors, map, scales } = useUnistyles().theme;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 328 184" preserveAspectRatio="xMidYMid slice">
        <Rect y={104} width={328} height={80} fill={map.ground[5]} />
        <Path d="M0 104H328V122C270 132 230 116 170 123S60 132 0 121Z" fill={map.track} />
        {PLANT_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform} strokeLinecap="round" strokeLinejoin="round">
            <Path d={ROOTS} fill="none" stroke={scales.health[2]} strokeWidth={2} />
            <Path d={LEAVES} fill={scales.health[4]} stroke={scales.health[4]} strokeWidth={3} />
          </G>
        ))}
        {DROP_TRANSFORMS.map((transform) => (
          <Path key={transform} d={DROP} transform={transform} fill={scales.depth[1]} />
        ))}
        <Path d="M162 92V162M174 92V162" stroke={map.cloud} strokeWidth={5} strokeLinecap="round" />
        <Rect x={152} y={54} width={32} height={44} rx={11} fill={map.label} />
        <Circle cx={168} cy={70} r={5} fill={scales.depth[2]} />
        <Path
          d="M195 60A15 15 0 0 1 195 80M206 53A26 26 0 0 1 206 87M217 46A37 37 0 0 1 217 94"
          fill="none"
          stroke={colors.water}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <G transform="translate(276 62) rotate(8)">
          <Rect x={-27} y={-46} width={54} height={92} rx={11} fill={map.onLabel} />
          <Rect x={-23} y={-42} width={46} height={84} rx={8} fill={map.label} />
          <Path d={DROP} transform="translate(0 -12) scale(2)" fill={scales.depth[2]} />
          <Path
            d="M-13 18H13M-13 28H4"
            stroke={scales.depth[0]}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    aspectRatio: 328 / 184,
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.waterContainer,
  },
}));
