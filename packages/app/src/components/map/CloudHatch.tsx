import { Path, Pattern, Rect } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

/** The SVG pattern that fills zones under cloud. */
export function CloudHatch({ id }: { id: string }) {
  const { map } = useUnistyles().theme;
  return (
    <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
      <Rect width={8} height={8} fill={map.cloud} />
      <Path d="M-2 2L2 -2M0 8L8 0M6 10L10 6" stroke={map.cloudHatch} strokeWidth={1.5} />
    </Pattern>
  );
}
