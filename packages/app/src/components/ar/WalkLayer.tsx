import { useValue } from "@legendapp/state/react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { computeGuidance } from "../../services/ar/guidance";
import type { Field } from "../../services/fields/field";
import type { Point } from "../../services/geometry/plane";
import { createLinePath } from "../../services/geometry/svgPath";
import type { PoseStore } from "../../state/ar/poseStore";
import { MapLayer, type LayerProps } from "../drawing/MapLayer";
import { PositionLayer } from "../drawing/PositionLayer";
import { DestinationPin } from "./DestinationPin";

interface WalkLayerProps extends LayerProps {
  field: Field;
  pose: PoseStore;
  isCompact: boolean;
}

/** The phone's position and heading on a map, with a dotted line to the destination. */
export function WalkLayer({ field, pose, projection, size, isCompact }: WalkLayerProps) {
  const { map } = useUnistyles().theme;
  const fix = useValue(pose.fix$);
  if (!fix) return null;

  const guidance = computeGuidance(field, fix);
  const isApproaching = guidance !== null && guidance.distanceM > 0;
  return (
    <>
      {isApproaching && (
        <MapLayer size={size}>
          <Path
            d={createLinePath([fix, guidance.destination].map(projection.project))}
            stroke={map.outline}
            strokeWidth={isCompact ? 2 : 4}
            strokeDasharray={isCompact ? "0.5 5" : "0.5 9"}
            strokeLinecap="round"
          />
        </MapLayer>
      )}
      {isApproaching && !isCompact && (
        <DestinationPin point={projection.project(guidance.destination)} target={guidance.target} />
      )}
      <HeadingCone pose={pose} center={projection.project(fix)} radius={isCompact ? 34 : 60} />
      <PositionLayer fix$={pose.fix$} projection={projection} size={size} />
    </>
  );
}

function HeadingCone({ pose, center, radius }: { pose: PoseStore; center: Point; radius: number }) {
  const { map } = useUnistyles().theme;
  const headingDeg = useValue(pose.headingDeg$);
  if (headingDeg === null) return null;
  const transform = [{ rotate: `${headingDeg}deg` }];
  return (
    <View style={[styles.cone, { left: center.x - radius, top: center.y - radius, transform }]}>
      <Svg width={2 * radius} height={2 * radius} viewBox="-50 -50 100 100">
        <Path d="M0 0L-21 -45A50 50 0 0 1 21 -45Z" fill={map.outline} fillOpacity={0.55} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cone: { position: "absolute", pointerEvents: "none" },
});
