import { useValue } from "@legendapp/state/react";
import { useId } from "react";
import { Defs, G, Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import { computeGuidance, type Guidance } from "../../services/ar/guidance";
import { createPerspective } from "../../services/ar/perspective";
import type { Vector } from "../../services/ar/vector";
import type { Field } from "../../services/fields/field";
import type { Size } from "../../services/geometry/mercator";
import { createLocalPlane, listCorners, type Position } from "../../services/geometry/plane";
import { createRingPath } from "../../services/geometry/svgPath";
import type { PoseStore } from "../../state/ar/poseStore";
import { MapLayer } from "../drawing/MapLayer";
import { CloudHatch } from "../map/CloudHatch";
import type { MapZone } from "../../services/geometry/mapZone";
import { DestinationPin } from "./DestinationPin";

/** What lies on the ground, in metres from the phone. */
interface Ground {
  boundary: Vector[];
  /** Zones of one fill share a path, so that a frame updates a few views and not a hundred. */
  ringsByFill: Map<string, Vector[][]>;
  pin: { point: Vector; target: Guidance["target"] } | null;
}

interface GroundOverlayProps {
  field: Field;
  zones: readonly MapZone[];
  pose: PoseStore;
  size: Size;
}

/** The zones in perspective, to lay over the camera's picture. */
export function GroundOverlay({ field, zones, pose, size }: GroundOverlayProps) {
  const hatchId = `hatch${useId()}`;
  const fix = useValue(pose.fix$);
  if (!fix) return null;

  const plane = createLocalPlane(fix);
  const convertPosition = (position: Position) => ({ ...plane.project(position), z: 0 });
  const ringsByFill: Ground["ringsByFill"] = new Map();
  for (const { polygon, color = `url(#${hatchId})` } of zones) {
    const ring = listCorners(polygon).map(convertPosition);
    ringsByFill.set(color, [...(ringsByFill.get(color) ?? []), ring]);
  }
  const guidance = computeGuidance(field, fix);
  const ground = {
    boundary: listCorners(field.boundary).map(convertPosition),
    ringsByFill,
    pin:
      guidance && guidance.distanceM > 0
        ? { point: convertPosition(guidance.destination), target: guidance.target }
        : null,
  };
  return <ProjectedGround ground={ground} hatchId={hatchId} pose={pose} size={size} />;
}

interface ProjectedGroundProps extends Pick<GroundOverlayProps, "pose" | "size"> {
  ground: Ground;
  hatchId: string;
}

function ProjectedGround({ ground, hatchId, pose, size }: ProjectedGroundProps) {
  const { map } = useUnistyles().theme;
  const orientation = useValue(pose.orientation$);
  if (!orientation) return null;

  const { projectPoint, projectRing } = createPerspective(orientation, size);
  const createPath = (ring: Vector[]) => createRingPath(projectRing(ring));
  const { pin } = ground;
  const pinPoint = pin && projectPoint(pin.point);
  return (
    <>
      <MapLayer size={size}>
        <Defs>
          <CloudHatch id={hatchId} />
        </Defs>
        <G stroke={map.outline} strokeLinejoin="round">
          {[...ground.ringsByFill].map(([fill, rings]) => (
            <Path
              key={fill}
              d={rings.map(createPath).join("")}
              fill={fill}
              fillOpacity={0.6}
              strokeOpacity={0.6}
              strokeWidth={0.75}
            />
          ))}
          <Path d={createPath(ground.boundary)} fill="none" strokeWidth={2} />
        </G>
      </MapLayer>
      {pin && pinPoint && <DestinationPin point={pinPoint} target={pin.target} />}
    </>
  );
}
