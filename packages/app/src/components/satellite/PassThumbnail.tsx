import Svg, { Path } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";
import type { Field } from "../../services/fields/field";
import { createPadding, createProjection, fitCamera } from "../../services/geometry/mercator";
import { listCorners } from "../../services/geometry/plane";
import { createPolygonPath } from "../../services/geometry/svgPath";

export const THUMBNAIL_SIZE = { width: 48, height: 38 };

/** Returns the outline of each zone within a thumbnail. */
export function createThumbnailPaths({ boundary, zones }: Field): string[] {
  const camera = fitCamera(listCorners(boundary), THUMBNAIL_SIZE, createPadding(1));
  const projection = createProjection(camera, THUMBNAIL_SIZE);
  return zones.map((zone) => createPolygonPath(zone.polygon, projection));
}

interface PassThumbnailProps {
  zonePaths: readonly string[];
  levels: readonly (number | null)[];
}

/** One path per colour, since a season has dozens of thumbnails with dozens of zones each. */
export function PassThumbnail({ zonePaths, levels }: PassThumbnailProps) {
  const { scales, map } = useUnistyles().theme;
  return (
    <Svg {...THUMBNAIL_SIZE}>
      {[...new Set(levels)].map((level) => {
        const color = level === null ? map.cloud : scales.health[level];
        const path = zonePaths.filter((_, zoneId) => levels[zoneId] === level).join("");
        return <Path key={String(level)} d={path} fill={color} stroke={color} strokeWidth={0.4} />;
      })}
    </Svg>
  );
}
