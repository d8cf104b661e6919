"""Rules about the whole field that need no anomaly in the image."""

from neerbhoomi.advice.imagery.scenes import AssessedScene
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
    is_mostly_clouded,
)
from neerbhoomi.advice.insights.findings import Diagnosis, Evidence, EvidenceKind
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.soil import WET_SPELL_DURATION
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.satellite.canopy import CanopyPhase, get_canopy_phase
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value
from neerbhoomi.satellite.models import SceneStatus

# A watering that has just fallen due is routine, and no finding.
MAX_STRESSED_KS = 0.95


def is_green(observations: FieldObservations) -> bool:
    image = observations.image
    ndvi = image.whole_field.values.ndvi if image else 0
    return classify_value(IndexName.NDVI, ndvi) is ZoneClass.HEALTHY


def conclude_ripening(observations: FieldObservations) -> Conclusion:
    state, image = observations.state, observations.image
    is_mature = state.calendar.get_crop_day(state.today).stage is GrowthStage.MATURE
    diagnosis = Diagnosis.HARVEST if is_mature else Diagnosis.RIPENING
    harvest = Evidence(EvidenceKind.HARVEST_DATE, state.calendar.harvest_date)
    if image is None:
        return Conclusion(diagnosis, [harvest])
    if not is_green(observations):
        return Conclusion(
            diagnosis, [build_image_evidence(EvidenceKind.FADING_CANOPY, image), harvest]
        )
    green_canopy = build_image_evidence(EvidenceKind.GREEN_CANOPY, image)
    # Water advice has stopped by now, which harms a variety that needs longer.
    is_drying = state.calendar.has_irrigation_ended_by(state.today)
    if is_drying and not observations.is_image_old and not state.calendar.crop.is_picked_green:
        return Conclusion(diagnosis, [harvest], disagreeing=[green_canopy])
    return Conclusion(diagnosis, [harvest], context=[green_canopy])


def diagnose_off_season(observations: FieldObservations) -> Conclusion | None:
    """Before sowing and after the last watering, no stress calls for action."""
    state = observations.state
    if state.season.end_date:
        harvest = Evidence(EvidenceKind.HARVESTED, state.season.end_date)
        return Conclusion(Diagnosis.NOT_SOWN, [harvest])
    if state.today < state.season.sowing_date:
        sowing = Evidence(EvidenceKind.SOWING_DATE, state.season.sowing_date)
        return Conclusion(Diagnosis.NOT_SOWN, [sowing])
    is_drying = state.calendar.has_irrigation_ended_by(state.today)
    return conclude_ripening(observations) if is_drying else None


def build_normal_canopy_evidence(observations: FieldObservations) -> Evidence | None:
    """Return the image, if it shows no anomaly although the balance was deeply short by then."""
    image = observations.image
    if image is None or observations.is_image_old or any(image.whole_field.anomalies):
        return None
    if not observations.assess_past_soil(image.scene.date).is_wilting:
        return None
    return build_normal_leaf_evidence(EvidenceKind.NORMAL_LEAF_WATER, image, image.whole_field)


def build_undamaged_canopy_evidence(observations: FieldObservations) -> Evidence | None:
    """Return why the map marks nothing beside a finding about the soil."""
    image = observations.image
    return (
        build_image_evidence(EvidenceKind.NO_DAMAGE, image)
        if image and not image.anomalous_stands
        else None
    )


def diagnose_dry_soil(observations: FieldObservations) -> Conclusion | None:
    soil = observations.soil
    if not observations.lacks_water or soil.balance is None or soil.balance.ks > MAX_STRESSED_KS:
        return None
    return Conclusion(
        Diagnosis.WATER_STRESS,
        [
            build_shortage_evidence(soil.balance),
            build_dry_check_evidence(soil.check),
            build_sensor_evidence(EvidenceKind.SENSOR_DRY, soil.sensor),
        ],
        [
            build_sensor_evidence(EvidenceKind.SENSOR_MOIST, soil.sensor),
            build_moist_check_evidence(soil.check),
            build_normal_canopy_evidence(observations),
        ],
        [build_undamaged_canopy_evidence(observations)],
    )


def diagnose_saturated_soil(observations: FieldObservations) -> Conclusion | None:
    soil = observations.soil
    causes = [build_sensor_evidence(EvidenceKind.SENSOR_SATURATED, soil.sensor)]
    if soil.wet_spell and observations.state.today - soil.wet_spell.end_date < WET_SPELL_DURATION:
        causes.append(build_wet_spell_evidence(soil.wet_spell))
    if not observations.can_be_waterlogged or not any(causes):
        return None
    return Conclusion(
        Diagnosis.WATERLOGGING,
        causes,
        [
            build_sensor_evidence(EvidenceKind.SENSOR_DRY, soil.sensor),
            build_dry_check_evidence(soil.check),
        ],
        [build_undamaged_canopy_evidence(observations)],
    )


def list_soil_disagreement(observations: FieldObservations) -> list[Evidence]:
    """Return the sensor's and the balance's view of today, if they are opposed."""
    plan, soil = observations.plan, observations.soil
    if plan is None:
        return []
    if plan.today.is_due and (
        moist := build_sensor_evidence(EvidenceKind.SENSOR_MOIST, soil.sensor)
    ):
        return [moist, build_shortage_evidence(plan.history[-1])] if soil.is_low else []
    dry = build_sensor_evidence(EvidenceKind.SENSOR_DRY, soil.sensor)
    if dry is None or not soil.is_moist:
        return []
    return [dry, Evidence(EvidenceKind.SOIL_MOIST, observations.state.today)]


def is_even(image: AssessedScene) -> bool:
    """Return whether every map shows each visible zone as healthy."""
    return not image.anomalous_stands and not image.zones.has_watch_class


def conclude_without_problem(observations: FieldObservations) -> Conclusion:
    """Describe a field in which no other rule has found anything."""
    state, image, soil = observations.state, observations.image, observations.soil
    phase = image.phase if image else get_canopy_phase(state.calendar, state.today)
    if phase is CanopyPhase.RIPENING:
        return conclude_ripening(observations)

    disagreeing = list_soil_disagreement(observations)
    moist_soil = [
        build_moist_check_evidence(soil.check),
        build_sensor_evidence(EvidenceKind.SENSOR_MOIST, soil.sensor),
        Evidence(EvidenceKind.SOIL_MOIST, state.today) if soil.is_moist else None,
    ]
    if disagreeing:
        moist_soil = []
    elif observations.needs_water:
        # Drip falls due while the soil is moist, where SOIL_MOIST would contradict the plan.
        moist_soil = [Evidence(EvidenceKind.NO_SHORTAGE, state.today) if soil.is_moist else None]
    if image is None or image.scene is not state.scenes.latest_scene:
        return Conclusion(Diagnosis.NOT_ENOUGH_EVIDENCE, [], disagreeing, moist_soil)
    if phase is CanopyPhase.SMALL:
        supporting = [
            build_crop_age_evidence(state),
            build_image_evidence(EvidenceKind.YOUNG_CANOPY, image),
        ]
        return Conclusion(Diagnosis.EARLY_GROWTH, supporting, disagreeing, moist_soil)
    if is_mostly_clouded(image):
        return Conclusion(Diagnosis.MOSTLY_CLOUDED, [], disagreeing, moist_soil)
    canopy_kind = EvidenceKind.EVEN_CANOPY if is_even(image) else EvidenceKind.ADEQUATE_CANOPY
    leaves = [
        build_normal_leaf_evidence(kind, image, image.whole_field)
        for kind in (EvidenceKind.NORMAL_NITROGEN, EvidenceKind.NORMAL_LEAF_WATER)
    ]
    reasons = [build_image_evidence(canopy_kind, image), *moist_soil]
    is_current = state.scenes.status is not SceneStatus.CLOUDY and not observations.is_image_old
    return Conclusion(Diagnosis.HEALTHY, reasons, disagreeing, leaves, is_current)
