import { Icon, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useWaterTurn } from "../../hooks/farm/useWaterTurn";
import { listNeighbours } from "../../services/farm/farmPlan";
import { LABEL_SIZE, placeLabels } from "../../services/farm/mapLabels";
import type { Field } from "../../services/fields/field";
import { createProjection, fitCamera, type MapCamera } from "../../services/geometry/mercator";
import { listCorners, measureDistance, type Point } from "../../services/geometry/plane";
import { createPolygonPath } from "../../services/geometry/svgPath";
import { colorOverviewZones } from "../../services/satellite/overviewZones";
import { FixedImagery } from "../map/FixedImagery";
import { ZoneLayer } from "../map/ZoneLayer";

const HEIGHT = 228;
/** Leaves room for the labels below and beside the outermost fields. */
const PADDING = { top: 20, right: 32, bottom: 44, left: 32 };
/** More fields than this are too small to tell apart. */
const MAX_FIELD_COUNT = 12;

interface FarmMapProps {
  /** In the order of the farm plan. */
  fields: readonly Field[];
  onPress: (fieldId: string) => void;
}

/** The first field that has neighbours, with those neighbours and the turn of each. */
export function FarmMap({ fields, onPress }: FarmMapProps) {
  const firstField = fields.find((field) => listNeighbours(fields, field).length > 0);
  if (!firstField) return null;
  const shownFields = [firstField, ...listNeighbours(fields, firstField)];
  return <LabelledMap fields={shownFields.slice(0, MAX_FIELD_COUNT)} onPress={onPress} />;
}

function LabelledMap({ fields, onPress }: FarmMapProps) {
  const { t } = useTranslation("farm");
  const { map, scales, spacing } = useUnistyles().theme;
  const size = { width: useWindowDimensions().width - 2 * spacing.screen, height: HEIGHT };
  const outlines = fields.map(({ boundary }) => listCorners(boundary));
  const camera = fitCamera(outlines.flat(), size, PADDING);
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  const projection = createProjection(reportedCamera ?? camera, size);
  const labelPoints = placeLabels(
    outlines.map((corners) => corners.map(projection.project)),
    size,
  );

  function openNearestField(point: Point) {
    const position = projection.unproject(point);
    const distances = fields.map(({ centroid }) => measureDistance(position, centroid));
    const field = fields[distances.indexOf(Math.min(...distances))];
    if (field) onPress(field.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("mapLabel")}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        openNearestField({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
      style={styles.map}
    >
      <View style={styles.layer}>
        <FixedImagery
          {...camera}
          size={size}
          coveredHeight={0}
          onCameraChange={setReportedCamera}
        />
      </View>
      <View style={styles.layer}>
        <Svg {...size}>
          {fields.map((field) => {
            const zones = colorOverviewZones(field, scales.health);
            return (
              <G key={field.id}>
                <ZoneLayer zones={zones} projection={projection} />
                <Path
                  d={createPolygonPath(field.boundary, projection)}
                  fill={zones.length > 0 ? "none" : map.fill}
                  stroke={map.outline}
                  strokeWidth={2}
                  strokeLinejoin="round"
                />
              </G>
            );
          })}
        </Svg>
        {fields.map((field, index) => {
          const point = labelPoints[index];
          return point && <TurnLabel key={field.id} field={field} point={point} />;
        })}
      </View>
    </View>
  );
}

function TurnLabel({ field, point }: { field: Field; point: Point }) {
  const { label, tone } = useWaterTurn(field);
  const color = tone === "water" ? "waterGradientAction" : "cropGradientAction";
  return (
    <View style={styles.labelBox(point.x, point.y)}>
      <View style={styles.label}>
        {tone === "water" && <Icon name="water" size={14} color={color} />}
        <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  map: {
    height: HEIGHT,
    marginTop: 8,
    marginBottom: 4,
    overflow: "hidden",
    borderRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.map.ground[0],
  },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  labelBox: (x: number, y: number) => ({
    position: "absolute",
    left: x - LABEL_SIZE.width,
    top: y - LABEL_SIZE.height / 2,
    width: 2 * LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    alignItems: "center",
    justifyContent: "center",
  }),
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingVertical: 3,
    paddingHorizontal: 8,
    borderRadius: theme.radii.full,
    backgroundColor: theme.map.label,
  },
}));
