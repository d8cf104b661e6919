import { useValue } from "@legendapp/state/react";
import { playHaptic } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { isInView, listHandleIndices } from "../../services/drawing/handleLayout";
import { MIN_CORNER_COUNT } from "../../services/fields/boundaryRules";
import { measureDistance, type Point } from "../../services/geometry/plane";
import { interpolatePoint, listEdges, measureLength } from "../../services/geometry/polygon";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { MapLabel } from "../map/MapLabel";
import { CornerHandle } from "./CornerHandle";
import type { LayerProps } from "./MapLayer";

/** A shorter edge has no room for its label between the handles. */
const MIN_LABELLED_EDGE_LENGTH = 92;
const LABEL_MARGIN = 36;

/** The edge lengths and draggable corners of the tapped boundary. */
export function CornerLayer({ drawing, projection, size }: LayerProps & { drawing: DrawingStore }) {
  const { t } = useTranslation("drawing");
  const { formatNumber } = useFormatters();
  const corners = useValue(drawing.state$.corners);
  const isClosed = useValue(drawing.state$.isClosed);
  const selectedIndex = useValue(drawing.state$.selectedIndex);
  const { crossingEdgeIndices } = useValue(drawing.check$);
  const points = corners.map(projection.project);
  const isRing = corners.length >= MIN_CORNER_COUNT;
  const handleIndices = listHandleIndices(points, size, selectedIndex);

  function pressCorner(index: number) {
    playHaptic("selection");
    if (index === 0 && isRing && !isClosed) drawing.closeShape();
    else drawing.selectCorner(index === selectedIndex ? null : index);
  }

  function dragCorner(offset: Point) {
    drawing.dragSelectedCorner((corner) => {
      const { x, y } = projection.project(corner);
      return projection.unproject({ x: x + offset.x, y: y + offset.y });
    });
  }

  return (
    <>
      {listEdges(corners)
        .slice(0, isRing ? undefined : 1)
        .map(([start, end], index) => {
          const edge = [projection.project(start), projection.project(end)] as const;
          const midpoint = interpolatePoint(edge, 0.5);
          const hasRoom =
            measureLength(edge) >= MIN_LABELLED_EDGE_LENGTH &&
            isInView(midpoint, size, LABEL_MARGIN);
          if (!hasRoom || crossingEdgeIndices.includes(index)) return null;
          const text = t("metres", { value: formatNumber(measureDistance(start, end)) });
          return <MapLabel key={index} point={midpoint} text={text} />;
        })}
      {points.map(
        (point, index) =>
          handleIndices.includes(index) && (
            <CornerHandle
              key={index}
              point={point}
              label={t("corner", { number: index + 1 })}
              isSelected={index === selectedIndex}
              onPress={() => pressCorner(index)}
              onDragStart={() => drawing.startDrag(index)}
              onDrag={dragCorner}
              onDragEnd={drawing.finishDrag}
            />
          ),
      )}
    </>
  );
}
