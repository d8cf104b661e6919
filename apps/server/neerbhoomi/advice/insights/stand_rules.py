"""Rules that explain a sign in the image by the other sources. The first that applies wins."""

from dataclasses import dataclass
from datetime import timedelta

from neerbhoomi.advice.insights.canopy import Canopy, Stand
from neerbhoomi.advice.insights.evidence import (
    Conclusion,
    cite_crop_age,
    cite_image,
    cite_normal_leaves,
    cite_sensor,
    cite_shortage,
    cite_wet_spell,
)
from neerbhoomi.advice.insights.findings import Amount, Diagnosis, Evidence, EvidenceKind
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.soil import SoilWater
from neerbhoomi.agronomy.growth import EARLY_STAGES
from neerbhoomi.agronomy.kinds import IrrigationType


@dataclass(frozen=True)
class StandContext:
    observations: FieldObservations
    canopy: Canopy
    stand: Stand
    # On the eve of the image, which is taken in the morning.
    soil: SoilWater

    @property
    def is_patch(self) -> bool:
        return bool(self.stand.zone_ids)

    @property
    def has_sensor(self) -> bool:
        sensor = self.observations.state.sensor
        return sensor is not None and (not self.is_patch or sensor.zone_id in self.stand.zone_ids)

    def cite_indices(self, kind: EvidenceKind) -> Evidence:
        return cite_image(kind, self.canopy, self.stand)

    def cite_normality(self, kind: EvidenceKind) -> Evidence | None:
        return cite_normal_leaves(kind, self.canopy, self.stand)

    def cite_thinness(self) -> Evidence | None:
        kind = EvidenceKind.THIN_PATCH if self.is_patch else EvidenceKind.THIN_FIELD
        return self.cite_indices(kind) if self.stand.signs.is_thin else None

    def cite_dryness(self) -> Evidence | None:
        kind = EvidenceKind.DRY_PATCH if self.is_patch else EvidenceKind.DRY_FIELD
        return self.cite_indices(kind) if self.stand.signs.is_dry else None

    def build_low_ndre_evidence(self) -> Evidence | None:
        return self.cite_indices(EvidenceKind.PALE_LEAVES) if self.stand.signs.is_pale else None

    def cite_trend(self) -> Evidence | None:
        if self.stand.greener_date:
            return Evidence(EvidenceKind.DECLINE, self.stand.greener_date)
        is_repeated = self.stand.first_seen_date < self.canopy.scene.date
        return Evidence(EvidenceKind.REPEATED, self.stand.first_seen_date) if is_repeated else None

    def cite_local_sensor(self, kind: EvidenceKind) -> Evidence | None:
        return cite_sensor(kind, self.soil.sensor) if self.has_sensor else None

    def cite_moist_soil(self) -> Evidence | None:
        evidence = Evidence(EvidenceKind.SOIL_WAS_MOIST, self.canopy.scene.date)
        return evidence if self.soil.is_moist else None

    def cite_low_soil(self) -> Evidence | None:
        today = self.observations.soil.balance
        if today and self.observations.lacks_water:
            return cite_shortage(today)
        evidence = Evidence(EvidenceKind.SOIL_WAS_LOW, self.canopy.scene.date)
        return evidence if self.soil.is_low else None

    def cite_later_water(self) -> Evidence | None:
        inputs = self.observations.water_inputs
        if self.observations.soil.is_moist and inputs and inputs[-1].date >= self.canopy.scene.date:
            return Evidence(EvidenceKind.WATERED_SINCE, inputs[-1].date)
        return None


def diagnose_waterlogging(context: StandContext) -> Conclusion | None:
    """A stand that thinned or paled after too much water, and whose leaves are not dry."""
    observations, stand, soil = context.observations, context.stand, context.soil
    if observations.state.calendar.crop.is_paddy or stand.signs.is_dry:
        return None
    causes = [context.cite_local_sensor(EvidenceKind.SENSOR_SATURATED)]
    if (spell := soil.wet_spell) and spell.end_date < stand.first_seen_date:
        causes.append(cite_wet_spell(spell))
    if not any(causes):
        return None
    wet_ground = context.cite_indices(EvidenceKind.WET_PATCH) if stand.signs.is_wet else None
    today = observations.soil
    is_recent = bool(today.wet_spell or cite_sensor(EvidenceKind.SENSOR_SATURATED, today.sensor))
    return Conclusion(
        Diagnosis.WATERLOGGING,
        [
            context.cite_thinness() or context.build_low_ndre_evidence(),
            *causes,
            wet_ground,
            context.cite_trend(),
        ],
        is_current=is_recent and observations.can_be_waterlogged,
    )


def diagnose_weak_every_season(context: StandContext) -> Conclusion | None:
    """A thin patch that was thin under earlier crops too, and has not got worse."""
    stand = context.stand
    if not stand.signs.is_thin or not stand.weak_season_count or stand.greener_date:
        return None
    is_one_season = stand.weak_season_count == 1
    kind = EvidenceKind.WEAK_LAST_SEASON if is_one_season else EvidenceKind.WEAK_PAST_SEASONS
    past_seasons = Evidence(kind, amounts={Amount.COUNT: stand.weak_season_count})
    return Conclusion(Diagnosis.WEAK_EVERY_SEASON, [context.cite_thinness(), past_seasons])


def diagnose_poor_emergence(context: StandContext) -> Conclusion | None:
    """A young stand that is thin and has never been greener."""
    calendar, stand = context.observations.state.calendar, context.stand
    is_young = calendar.get_crop_day(context.canopy.scene.date).stage in EARLY_STAGES
    if calendar.crop.is_perennial or not is_young or not stand.signs.is_thin or stand.greener_date:
        return None
    return Conclusion(
        Diagnosis.POOR_EMERGENCE,
        [context.cite_thinness(), context.cite_trend()],
        context=[cite_crop_age(context.observations.state)],
    )


def diagnose_root_damage(context: StandContext) -> Conclusion | None:
    """Dry leaves over soil that the sensor found moist: more water would not help."""
    moist_soil = context.cite_local_sensor(EvidenceKind.SENSOR_MOIST)
    if not context.stand.signs.is_dry or moist_soil is None or context.soil.is_low:
        return None
    return Conclusion(
        Diagnosis.NEEDS_SCOUTING, [context.cite_dryness(), context.cite_trend()], [moist_soil]
    )


def diagnose_uneven_watering(context: StandContext) -> Conclusion | None:
    """A patch that was dry soon after a watering that left the rest of the field moist."""
    soil = context.soil
    is_rainfed = context.observations.state.field.irrigation_type is IrrigationType.RAINFED
    is_dry_patch = context.is_patch and context.stand.signs.is_dry
    if is_rainfed or not is_dry_patch or soil.watering_date is None or not soil.is_moist:
        return None
    supporting = [
        context.cite_dryness(),
        Evidence(EvidenceKind.WATERED_BEFORE, soil.watering_date),
        context.cite_local_sensor(EvidenceKind.SENSOR_DRY),
        context.cite_trend(),
    ]
    return Conclusion(Diagnosis.UNEVEN_WATERING, supporting)


def diagnose_water_stress(context: StandContext) -> Conclusion | None:
    """Dry leaves, or a stand that thinned during a deep shortage."""
    observations, stand, soil = context.observations, context.stand, context.soil
    if not stand.signs.is_dry and not (stand.greener_date and soil.is_wilting):
        return None
    # The patch is the driest part of the field, so a dry reading from anywhere supports it.
    sensor = observations.soil.sensor if observations.lacks_water else soil.sensor
    return Conclusion(
        Diagnosis.WATER_STRESS,
        supporting=[
            context.cite_dryness() or context.cite_thinness(),
            cite_sensor(EvidenceKind.SENSOR_DRY, sensor),
            context.cite_low_soil(),
            context.cite_trend(),
        ],
        disagreeing=[
            context.cite_local_sensor(EvidenceKind.SENSOR_MOIST),
            None if observations.lacks_water else context.cite_moist_soil(),
        ],
        context=[
            context.cite_later_water(),
            context.build_low_ndre_evidence()
            or context.cite_normality(EvidenceKind.NORMAL_NITROGEN),
        ],
        is_current=observations.lacks_water,
    )


def diagnose_nitrogen_shortage(context: StandContext) -> Conclusion | None:
    """Pale leaves with their water. A pale stand that also collapses suggests a disease."""
    if not context.stand.signs.is_pale or context.stand.greener_date:
        return None
    supporting = [
        context.build_low_ndre_evidence(),
        context.cite_normality(EvidenceKind.NORMAL_LEAF_WATER),
        context.cite_trend(),
        context.cite_local_sensor(EvidenceKind.SENSOR_MOIST) or context.cite_moist_soil(),
    ]
    return Conclusion(Diagnosis.NITROGEN_SHORTAGE, supporting)


def conclude_unknown_cause(context: StandContext) -> Conclusion:
    supporting = [
        context.cite_thinness(),
        context.cite_trend(),
        context.build_low_ndre_evidence(),
        context.cite_normality(EvidenceKind.NORMAL_LEAF_WATER),
        context.cite_local_sensor(EvidenceKind.SENSOR_MOIST) or context.cite_moist_soil(),
    ]
    return Conclusion(Diagnosis.NEEDS_SCOUTING, supporting)


STAND_RULES = (
    diagnose_waterlogging,
    diagnose_weak_every_season,
    diagnose_root_damage,
    diagnose_uneven_watering,
    diagnose_water_stress,
    diagnose_nitrogen_shortage,
    diagnose_poor_emergence,
)


def diagnose_stand(observations: FieldObservations, canopy: Canopy, stand: Stand) -> Conclusion:
    soil = observations.assess_past_soil(canopy.scene.date - timedelta(days=1))
    context = StandContext(observations, canopy, stand, soil)
    conclusions = (apply_rule(context) for apply_rule in STAND_RULES)
    return next(filter(None, conclusions), None) or conclude_unknown_cause(context)
