import { themes } from "@neerbhoomi/ui";
import type { MapZone } from "../geometry/mapZone";
import type { ReportContext } from "./reportContext";
import { i18n } from "../../i18n";
import { createProjection, fitCamera, type Size } from "../geometry/mercator";
import { listCorners, measureDistance, type Point, type Projection } from "../geometry/plane";
import { createPolygonPath } from "../geometry/svgPath";
import { html, type Markup } from "./html";

const { colors, map } = themes.light;
/** The bottom has room for the scale bar. */
const PADDING = { top: 8, right: 10, bottom: 22, left: 10 };
const LABEL_CHARACTER_WIDTH = 6.5;
const MAX_SCALE_BAR_WIDTH = 64;
const SCALE_BAR_LENGTHS_M = [2_000, 1_000, 500, 200, 100, 50, 20, 10, 5];

/** Defines the fill of zones under cloud. The document includes it once. */
export const CLOUD_PATTERN = html`<svg class="definitions">
  <pattern
    id="cloud"
    width="5"
    height="5"
    patternUnits="userSpaceOnUse"
    patternTransform="rotate(45)"
  >
    <rect width="5" height="5" fill="${map.cloud}" />
    <rect width="1.5" height="5" fill="${map.cloudHatch}" />
  </pattern>
</svg>`;

function renderScaleBar({ language, format }: ReportContext, projection: Projection, size: Size) {
  const t = i18n.getFixedT(language, ["report", "drawing"]);
  const maxLengthM = measureDistance(
    projection.unproject({ x: 0, y: 0 }),
    projection.unproject({ x: MAX_SCALE_BAR_WIDTH, y: 0 }),
  );
  const lengthM = SCALE_BAR_LENGTHS_M.find((length) => length <= maxLengthM) ?? maxLengthM;
  const width = (MAX_SCALE_BAR_WIDTH * lengthM) / maxLengthM;
  const y = size.height - 7;
  const arrowX = size.width - 12;
  return html`<path
      d="M10 ${y - 4}v4h${width}v-4M${arrowX} ${y}v-9m-3 3l3 -3l3 3"
      fill="none"
      stroke="${colors.textSecondary}"
    />
    <text x="${width + 15}" y="${y}"
      >${t("drawing:metres", { value: format.formatNumber(lengthM) })}</text
    >
    <text x="${arrowX - 6}" y="${y}" text-anchor="end">${t("maps.north")}</text>`;
}

function renderLabel(text: string, { x, y }: Point) {
  const width = LABEL_CHARACTER_WIDTH * (text.length + 1);
  return html`<rect
      x="${x - width / 2}"
      y="${y - 6.5}"
      width="${width}"
      height="13"
      rx="6.5"
      fill="${map.label}"
    />
    <text class="label" x="${x}" y="${y + 3.5}">${text}</text>`;
}

/** A north-up drawing of the field. It has no imagery, which is unavailable offline. */
export function renderFieldMap(
  context: ReportContext,
  zones: readonly MapZone[],
  size: Size,
): Markup {
  const { boundary } = context.field;
  const projection = createProjection(fitCamera(listCorners(boundary), size, PADDING), size);
  const cells = zones.map(({ polygon, color, isCovered }) => {
    const fill = isCovered ? "url(#cloud)" : color;
    return html`<path class="zone" d="${createPolygonPath(polygon, projection)}" fill="${fill}" />`;
  });
  const labels = zones.map(
    (zone) => zone.label && renderLabel(zone.label, projection.project(zone)),
  );
  return html`<svg class="map" viewBox="0 0 ${size.width} ${size.height}">
    ${cells}
    <path class="boundary" d="${createPolygonPath(boundary, projection)}" fill="none" />
    ${labels} ${renderScaleBar(context, projection, size)}
  </svg>`;
}
