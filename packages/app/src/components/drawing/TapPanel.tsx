import { useValue } from "@legendapp/state/react";
import { Button } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useUser } from "../../hooks/session/useUser";
import { formatAreaNearLimit } from "../../services/drawing/areaText";
import { MAX_AREA_HA, MAX_CORNER_COUNT, MIN_AREA_HA } from "../../services/fields/boundaryRules";
import type { DrawingStore } from "../../state/drawing/drawingStore";
import { PanelHeading } from "./PanelHeading";

interface TapPanelProps {
  drawing: DrawingStore;
  isNewField: boolean;
  onDone: () => void;
}

/** The live area or the boundary's error, and the button that only a valid boundary enables. */
export function TapPanel({ drawing, isNewField, onDone }: TapPanelProps) {
  const { t } = useTranslation("drawing");
  const { formatHectares, formatLocalArea } = useFormatters();
  const { areaUnit } = useUser();
  const { error, areaHa } = useValue(drawing.check$);
  const cornerCount = useValue(() => drawing.state$.corners.get().length);
  const limitHa = error === "boundary_too_small" ? MIN_AREA_HA : MAX_AREA_HA;
  const cornerText = t("cornerCount", { count: cornerCount });

  function finishShape() {
    if (!drawing.state$.isClosed.peek()) drawing.closeShape();
    onDone();
  }

  return (
    <>
      {error === null && (
        <PanelHeading
          isFigure
          title={formatLocalArea(areaHa)}
          message={
            areaUnit === "hectare" ? cornerText : `${formatHectares(areaHa)} · ${cornerText}`
          }
        />
      )}
      {error === "boundary_too_few_corners" && (
        <PanelHeading
          title={t(cornerCount === 0 ? "tap.first" : "tap.next")}
          message={t("tap.instruction")}
        />
      )}
      {error !== null && error !== "boundary_too_few_corners" && (
        <PanelHeading
          icon="alert-circle"
          color="danger"
          title={t(`invalid.${error}.title`)}
          message={t(`invalid.${error}.message`, {
            area: formatAreaNearLimit(areaHa, limitHa, formatLocalArea),
            minArea: formatLocalArea(MIN_AREA_HA),
            maxArea: formatLocalArea(MAX_AREA_HA),
            maxCount: MAX_CORNER_COUNT,
          })}
        />
      )}
      <Button
        label={t(isNewField ? "next" : "useBoundary")}
        isDisabled={error !== null}
        onPress={finishShape}
      />
    </>
  );
}
