"""Rules that explain an anomaly in the image by the other sources. The first that applies wins."""

from dataclasses import dataclass
from datetime import timedelta

from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.advice.insights.evidence import (
    Conclusion,
    build_crop_age_evidence,
    build_dry_check_evidence,
    build_image_evidence,
    build_moist_check_evidence,
    build_normal_leaf_evidence,
    build_sensor_evidence,
    build_shortage_evidence,
    build_wet_spell_evidence,
)
from neerbhoomi.advice.insights.findings import Amount, Diagnosis, Evidence, EvidenceKind
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.soil import RECENT_PERIOD, SoilAssessment
from neerbhoomi.agronomy.growth import EARLY_STAGES
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.field_checks.models import InspectionOutcome

DIAGNOSES_BY_OUTCOME = {
    InspectionOutcome.DRY: Diagnosis.WATER_STRESS,
    InspectionOutcome.WATERLOGGED: Diagnosis.WATERLOGGING,
    InspectionOutcome.PESTS: Diagnosis.NEEDS_SCOUTING,
    InspectionOutcome.YELLOW: Diagnosis.NITROGEN_SHORTAGE,
    InspectionOutcome.NOTHING_WRONG: Diagnosis.NOTHING_FOUND,
}


@dataclass(frozen=True)
class StandContext:
    observations: FieldObservations
    image: AssessedScene
    stand: Stand
    # At the end of the day before the image, which is taken in the morning.
    soil: SoilAssessment

    @property
    def is_patch(self) -> bool:
        return self.stand.is_patch

    @property
    def has_sensor(self) -> bool:
        sensor = self.observations.state.sensor
        return sensor is not None and (not self.is_patch or sensor.zone_id in self.stand.zone_ids)

    def build_index_evidence(self, kind: EvidenceKind) -> Evidence:
        return build_image_evidence(kind, self.image, self.stand)

    def build_normal_index_evidence(self, kind: EvidenceKind) -> Evidence | None:
        return build_normal_leaf_evidence(kind, self.image, self.stand)

    def build_low_ndvi_evidence(self) -> Evidence | None:
        kind = EvidenceKind.THIN_PATCH if self.is_patch else EvidenceKind.THIN_FIELD
        return self.build_index_evidence(kind) if self.stand.anomalies.is_thin else None

    def build_low_ndwi_evidence(self) -> Evidence | None:
        kind = EvidenceKind.DRY_PATCH if self.is_patch else EvidenceKind.DRY_FIELD
        return self.build_index_evidence(kind) if self.stand.anomalies.is_dry else None

    def build_low_ndre_evidence(self) -> Evidence | None:
        return (
            self.build_index_evidence(EvidenceKind.PALE_LEAVES)
            if self.stand.anomalies.is_pale
            else None
        )

    def build_trend_evidence(self) -> Evidence | None:
        if self.stand.greener_date:
            return Evidence(EvidenceKind.DECLINE, self.stand.greener_date)
        is_repeated = self.stand.first_seen_date < self.image.scene.date
        return Evidence(EvidenceKind.REPEATED, self.stand.first_seen_date) if is_repeated else None

    def build_local_sensor_evidence(self, kind: EvidenceKind) -> Evidence | None:
        return build_sensor_evidence(kind, self.soil.sensor) if self.has_sensor else None

    def build_moist_soil_evidence(self) -> Evidence | None:
        evidence = Evidence(EvidenceKind.SOIL_WAS_MOIST, self.image.scene.date)
        return evidence if self.soil.is_moist else None

    def build_low_soil_evidence(self) -> Evidence | None:
        today = self.observations.soil.balance
        if today and self.observations.lacks_water:
            return build_shortage_evidence(today)
        evidence = Evidence(EvidenceKind.SOIL_WAS_LOW, self.image.scene.date)
        return evidence if self.soil.is_low else None

    def build_later_water_evidence(self) -> Evidence | None:
        inputs = self.observations.water_inputs
        if self.observations.soil.is_moist and inputs and inputs[-1].date >= self.image.scene.date:
            return Evidence(EvidenceKind.WATERED_SINCE, inputs[-1].date)
        return None


def diagnose_inspected_stand(context: StandContext) -> Conclusion | None:
    """What the farmer saw outranks every other source."""
    observations, inspection = context.observations, context.stand.inspection
    if inspection is None:
        return None
    diagnosis, is_current = DIAGNOSES_BY_OUTCOME[inspection.outcome], True
    if diagnosis is Diagnosis.WATERLOGGING:
        is_recent = observations.state.today - inspection.date <= RECENT_PERIOD
        is_current = is_recent and observations.can_be_waterlogged
    elif diagnosis is Diagnosis.WATER_STRESS and not observations.lacks_water:
        is_rainfed = observations.state.field.irrigation_type is IrrigationType.RAINFED
        is_watered = any(item.date >= inspection.date for item in observations.water_inputs)
        # A patch that is dry while the field has water does not get its part of a watering.
        is_current = context.is_patch and not is_rainfed and not is_watered
        diagnosis = Diagnosis.UNEVEN_WATERING if is_current else diagnosis
    supporting = [
        Evidence(EvidenceKind(f"farmer.saw_{inspection.outcome}"), inspection.date),
        context.build_low_ndwi_evidence()
        or context.build_low_ndre_evidence()
        or context.build_low_ndvi_evidence(),
    ]
    return Conclusion(diagnosis, supporting, is_current=is_current)


def diagnose_waterlogging(context: StandContext) -> Conclusion | None:
    """A stand that thinned or paled after too much water, and whose leaves are not dry."""
    observations, stand, soil = context.observations, context.stand, context.soil
    if observations.state.calendar.crop.is_paddy or stand.anomalies.is_dry:
        return None
    causes = [context.build_local_sensor_evidence(EvidenceKind.SENSOR_SATURATED)]
    if (spell := soil.wet_spell) and spell.end_date < stand.first_seen_date:
        causes.append(build_wet_spell_evidence(spell))
    if not any(causes):
        return None
    wet_ground = (
        context.build_index_evidence(EvidenceKind.WET_PATCH) if stand.has_wet_ground else None
    )
    today = observations.soil
    is_recent = bool(
        today.wet_spell or build_sensor_evidence(EvidenceKind.SENSOR_SATURATED, today.sensor)
    )
    return Conclusion(
        Diagnosis.WATERLOGGING,
        [
            context.build_low_ndvi_evidence() or context.build_low_ndre_evidence(),
            *causes,
            wet_ground,
            context.build_trend_evidence(),
        ],
        is_current=is_recent and observations.can_be_waterlogged,
    )


def diagnose_weak_every_season(context: StandContext) -> Conclusion | None:
    """A thin patch that was thin under earlier crops too, and has not got worse."""
    stand = context.stand
    thin_scores = [
        peak.scores[zone_ids, 0].mean()
        for peak in context.observations.past_peaks
        if (zone_ids := sorted(peak.visible_ids.intersection(stand.zone_ids)))
    ]
    is_always_thin = stand.anomalies.is_thin and min(thin_scores, default=0) >= 1
    if not context.is_patch or not is_always_thin or stand.greener_date:
        return None
    is_one_season = len(thin_scores) == 1
    kind = EvidenceKind.WEAK_LAST_SEASON if is_one_season else EvidenceKind.WEAK_PAST_SEASONS
    past_seasons = Evidence(kind, amounts={Amount.COUNT: len(thin_scores)})
    return Conclusion(
        Diagnosis.WEAK_EVERY_SEASON, [context.build_low_ndvi_evidence(), past_seasons]
    )


def diagnose_poor_emergence(context: StandContext) -> Conclusion | None:
    """A stand that has been thin since it was young, and has never been greener."""
    calendar, stand = context.observations.state.calendar, context.stand
    is_young = calendar.get_crop_day(stand.first_seen_date).stage in EARLY_STAGES
    if (
        calendar.crop.is_perennial
        or not is_young
        or not stand.anomalies.is_thin
        or stand.greener_date
    ):
        return None
    return Conclusion(
        Diagnosis.POOR_EMERGENCE,
        [context.build_low_ndvi_evidence(), context.build_trend_evidence()],
        context=[build_crop_age_evidence(context.observations.state)],
    )


def diagnose_root_damage(context: StandContext) -> Conclusion | None:
    """Dry leaves over soil that the sensor found moist: more water would not help."""
    moist_soil = context.build_local_sensor_evidence(EvidenceKind.SENSOR_MOIST)
    if not context.stand.anomalies.is_dry or moist_soil is None or context.soil.is_low:
        return None
    return Conclusion(
        Diagnosis.NEEDS_SCOUTING,
        [context.build_low_ndwi_evidence(), context.build_trend_evidence()],
        [moist_soil],
    )


def diagnose_uneven_watering(context: StandContext) -> Conclusion | None:
    """A patch that was dry soon after a watering that left the rest of the field moist."""
    soil = context.soil
    is_rainfed = context.observations.state.field.irrigation_type is IrrigationType.RAINFED
    is_dry_patch = context.is_patch and context.stand.anomalies.is_dry
    if is_rainfed or not is_dry_patch or soil.watering_date is None or not soil.is_moist:
        return None
    supporting = [
        context.build_low_ndwi_evidence(),
        Evidence(EvidenceKind.WATERED_BEFORE, soil.watering_date),
        context.build_local_sensor_evidence(EvidenceKind.SENSOR_DRY),
        context.build_trend_evidence(),
    ]
    return Conclusion(Diagnosis.UNEVEN_WATERING, supporting)


def diagnose_water_stress(context: StandContext) -> Conclusion | None:
    """Dry leaves, or a stand that thinned during a deep shortage."""
    observations, stand, soil = context.observations, context.stand, context.soil
    if not stand.anomalies.is_dry and not (stand.greener_date and soil.is_wilting):
        return None
    # The patch is the driest part of the field, so a dry reading from anywhere supports it.
    sensor = observations.soil.sensor if observations.lacks_water else soil.sensor
    return Conclusion(
        Diagnosis.WATER_STRESS,
        supporting=[
            context.build_low_ndwi_evidence() or context.build_low_ndvi_evidence(),
            build_dry_check_evidence(observations.soil.check),
            build_sensor_evidence(EvidenceKind.SENSOR_DRY, sensor),
            context.build_low_soil_evidence(),
            context.build_trend_evidence(),
        ],
        disagreeing=[
            None if context.is_patch else build_moist_check_evidence(observations.soil.check),
            context.build_local_sensor_evidence(EvidenceKind.SENSOR_MOIST),
            None if observations.lacks_water else context.build_moist_soil_evidence(),
        ],
        context=[
            context.build_later_water_evidence(),
            context.build_low_ndre_evidence()
            or context.build_normal_index_evidence(EvidenceKind.NORMAL_NITROGEN),
        ],
        is_current=observations.lacks_water,
    )


def diagnose_nitrogen_shortage(context: StandContext) -> Conclusion | None:
    """Pale leaves with their water. A pale stand that also collapses suggests a disease."""
    if not context.stand.anomalies.is_pale or context.stand.greener_date:
        return None
    supporting = [
        context.build_low_ndre_evidence(),
        context.build_normal_index_evidence(EvidenceKind.NORMAL_LEAF_WATER),
        context.build_trend_evidence(),
        context.build_local_sensor_evidence(EvidenceKind.SENSOR_MOIST)
        or context.build_moist_soil_evidence(),
    ]
    return Conclusion(Diagnosis.NITROGEN_SHORTAGE, supporting)


def conclude_unknown_cause(context: StandContext) -> Conclusion:
    supporting = [
        context.build_low_ndvi_evidence(),
        context.build_trend_evidence(),
        context.build_low_ndre_evidence(),
        context.build_normal_index_evidence(EvidenceKind.NORMAL_LEAF_WATER),
        context.build_local_sensor_evidence(EvidenceKind.SENSOR_MOIST)
        or context.build_moist_soil_evidence(),
    ]
    return Conclusion(Diagnosis.NEEDS_SCOUTING, supporting)


STAND_RULES = (
    diagnose_inspected_stand,
    diagnose_waterlogging,
    diagnose_weak_every_season,
    diagnose_root_damage,
    diagnose_uneven_watering,
    diagnose_water_stress,
    diagnose_nitrogen_shortage,
    diagnose_poor_emergence,
)


def diagnose_stand(
    observations: FieldObservations, image: AssessedScene, stand: Stand
) -> Conclusion:
    soil = observations.assess_past_soil(image.scene.date - timedelta(days=1))
    context = StandContext(observations, image, stand, soil)
    conclusions = (apply_rule(context) for apply_rule in STAND_RULES)
    return next(filter(None, conclusions), None) or conclude_unknown_cause(context)
