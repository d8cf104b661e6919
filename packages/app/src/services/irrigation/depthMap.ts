import type { Schemas } from "@neerbhoomi/api";
import type { TextContext } from "./planView";
import { formatAmount } from "./amounts";
import { createDepthScale, getColorIndex, selectLabelledZones } from "./depthScale";
import { getKnownWaterLevel } from "./planDetails";

function describeDepths({ t, day, advice }: TextContext, fieldMm: number, isEven: boolean): string {
  const { dryRegion, uniformReason } = advice;
  if (fieldMm === 0) return t("zones.noNeed");
  if (uniformReason) return t("zones.uniform");
  if (isEven) return t("zones.even");
  if (!dryRegion || dryRegion === "scattered" || dryRegion === "most" || dryRegion === "whole")
    return t("zones.scattered");
  return t(day.watering ? "zones.giveMore" : "zones.drier", { region: t(`regions.${dryRegion}`) });
}

/** Returns the map of the water that each zone needs, with its texts. */
export function buildDepthMap(
  context: TextContext,
  depths: readonly Schemas["IrrigationZone"][],
  colors: readonly string[],
) {
  const { t, format, field, day, delivery } = context;
  const { dryRegion, uniformReason } = context.advice;
  // Differences within the noise of the image are not drawn.
  const isEven = !dryRegion;
  // A paddy is refilled only once its standing water is gone, whatever the crop has used.
  const fieldMm = day.watering?.netMm ?? (getKnownWaterLevel(day) ? 0 : day.netMm);
  const formatDepth = (factor: number) =>
    day.watering && delivery.amountUnit !== "litre"
      ? formatAmount(context, day.watering.amount * factor, delivery)
      : format.formatMm(fieldMm * factor);
  const zones = field.zones.map((zone) => ({
    ...zone,
    factor: isEven ? 1 : (depths[zone.zoneId]?.factor ?? 1),
    isCovered: depths[zone.zoneId]?.isCovered ?? false,
  }));
  const scale = createDepthScale(zones);
  const labelledZones = fieldMm > 0 ? selectLabelledZones(zones) : [];

  return {
    zones: zones.map((zone) => ({
      ...zone,
      color: colors[fieldMm > 0 ? getColorIndex(scale, zone.factor, colors.length) : 0],
      label: labelledZones.includes(zone) ? formatDepth(zone.factor) : undefined,
    })),
    title: describeDepths(context, fieldMm, isEven),
    /** The depths at the ends of the colour scale; empty when all zones get the same. */
    scaleLabels: !isEven && fieldMm > 0 ? [scale.lowFactor, scale.highFactor].map(formatDepth) : [],
    notes: [
      ...(uniformReason ? [t(`zones.reasons.${uniformReason}`)] : []),
      ...(zones.some((zone) => zone.isCovered) ? [t("zones.covered")] : []),
    ],
  };
}
