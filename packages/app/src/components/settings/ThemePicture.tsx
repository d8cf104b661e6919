import type { Schemas } from "@neerbhoomi/api";
import { themes, type Theme } from "@neerbhoomi/ui";
import { useId } from "react";
import Svg, { ClipPath, Defs, G, Polygon, Rect } from "react-native-svg";

function MiniatureScreen({ theme: { colors, gradients } }: { theme: Theme }) {
  return (
    <>
      <Rect
        x={1}
        y={1}
        width={46}
        height={62}
        rx={10}
        fill={colors.background}
        stroke={colors.outline}
      />
      <Rect x={7} y={9} width={18} height={4} rx={2} fill={colors.text} />
      <Rect x={7} y={17} width={34} height={18} rx={5} fill={gradients.water[0]} />
      <Rect x={7} y={39} width={34} height={7} rx={3.5} fill={colors.border} />
      <Rect x={7} y={50} width={34} height={7} rx={3.5} fill={colors.primary} />
    </>
  );
}

/** A small screen in the colours of `preference`. "system" is half light and half dark. */
export function ThemePicture({ preference }: { preference: Schemas["Theme"] }) {
  const clipId = useId();
  return (
    <Svg width={48} height={64}>
      <MiniatureScreen theme={preference === "dark" ? themes.dark : themes.light} />
      <Defs>
        <ClipPath id={clipId}>
          <Polygon points="48,0 48,64 0,64" />
        </ClipPath>
      </Defs>
      {preference === "system" && (
        <G clipPath={`url(#${clipId})`}>
          <MiniatureScreen theme={themes.dark} />
        </G>
      )}
    </Svg>
  );
}
