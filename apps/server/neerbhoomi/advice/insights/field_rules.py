"""Rules about the whole field that need no sign in the image."""

from neerbhoomi.advice.cloud_guidance import ImageConfidence
from neerbhoomi.advice.insights.evidence import (
    Conclusion,
    cite_crop_age,
    cite_image,
    cite_normal_leaves,
    cite_sensor,
    cite_shortage,
    cite_wet_spell,
)
from neerbhoomi.advice.insights.findings import Diagnosis, Evidence, EvidenceKind
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.soil import WET_SPELL_DURATION
from neerbhoomi.agronomy.canopy import RIPENING_STAGES
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.satellite.canopy import CanopyPhase, get_canopy_phase
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value

# A watering that has just fallen due is routine, and no finding.
MAX_STRESSED_KS = 0.95


def is_green(observations: FieldObservations) -> bool:
    canopy = observations.canopy
    ndvi = canopy.whole_field.values.ndvi if canopy else 0
    return classify_value(IndexName.NDVI, ndvi) is ZoneClass.HEALTHY


def conclude_ripening(observations: FieldObservations) -> Conclusion:
    state, canopy = observations.state, observations.canopy
    is_mature = state.calendar.get_crop_day(state.today).stage is GrowthStage.MATURE
    diagnosis = Diagnosis.HARVEST if is_mature else Diagnosis.RIPENING
    harvest = Evidence(EvidenceKind.HARVEST_DATE, state.calendar.harvest_date)
    if canopy is None:
        return Conclusion(diagnosis, [harvest])
    if not is_green(observations):
        return Conclusion(diagnosis, [cite_image(EvidenceKind.FADING_CANOPY, canopy), harvest])
    green_canopy = cite_image(EvidenceKind.GREEN_CANOPY, canopy)
    is_fresh = canopy.confidence is not ImageConfidence.LOW
    # Water advice has stopped by now, which harms a variety that needs longer.
    if is_fresh and is_past_watering(observations) and not state.calendar.crop.is_picked_green:
        return Conclusion(diagnosis, [harvest], disagreeing=[green_canopy])
    return Conclusion(diagnosis, [harvest], context=[green_canopy])


def is_past_watering(observations: FieldObservations) -> bool:
    end_date = observations.state.calendar.irrigation_end_date
    return end_date is not None and observations.state.today >= end_date


def diagnose_off_season(observations: FieldObservations) -> Conclusion | None:
    """Before sowing and after the last watering, no sign of stress calls for action."""
    state = observations.state
    if state.today < state.season.sowing_date:
        sowing = Evidence(EvidenceKind.SOWING_DATE, state.season.sowing_date)
        return Conclusion(Diagnosis.NOT_SOWN, [sowing])
    return conclude_ripening(observations) if is_past_watering(observations) else None


def build_normal_canopy_evidence(observations: FieldObservations) -> Evidence | None:
    """Return the image, if it shows no sign although the balance was deeply short by then."""
    canopy = observations.canopy
    if canopy is None or canopy.confidence is ImageConfidence.LOW or any(canopy.whole_field.signs):
        return None
    if not observations.assess_past_soil(canopy.scene.date).is_wilting:
        return None
    return cite_normal_leaves(EvidenceKind.NORMAL_LEAF_WATER, canopy, canopy.whole_field)


def diagnose_dry_soil(observations: FieldObservations) -> Conclusion | None:
    soil = observations.soil
    if not observations.lacks_water or soil.balance is None or soil.balance.ks > MAX_STRESSED_KS:
        return None
    return Conclusion(
        Diagnosis.WATER_STRESS,
        [cite_shortage(soil.balance), cite_sensor(EvidenceKind.SENSOR_DRY, soil.sensor)],
        [
            cite_sensor(EvidenceKind.SENSOR_MOIST, soil.sensor),
            build_normal_canopy_evidence(observations),
        ],
    )


def diagnose_saturated_soil(observations: FieldObservations) -> Conclusion | None:
    soil = observations.soil
    causes = [cite_sensor(EvidenceKind.SENSOR_SATURATED, soil.sensor)]
    if soil.wet_spell and observations.state.today - soil.wet_spell.end_date < WET_SPELL_DURATION:
        causes.append(cite_wet_spell(soil.wet_spell))
    if not observations.can_be_waterlogged or not any(causes):
        return None
    return Conclusion(
        Diagnosis.WATERLOGGING, causes, [cite_sensor(EvidenceKind.SENSOR_DRY, soil.sensor)]
    )


def list_soil_disagreement(observations: FieldObservations) -> list[Evidence]:
    """Return the sensor's and the balance's view of today, if they are opposed."""
    plan, soil = observations.plan, observations.soil
    if plan is None:
        return []
    if plan.today.is_due and (moist := cite_sensor(EvidenceKind.SENSOR_MOIST, soil.sensor)):
        return [moist, cite_shortage(plan.history[-1])] if soil.is_low else []
    dry = cite_sensor(EvidenceKind.SENSOR_DRY, soil.sensor)
    if dry is None or not soil.is_moist:
        return []
    return [dry, Evidence(EvidenceKind.SOIL_MOIST, observations.state.today)]


def conclude_without_problem(observations: FieldObservations) -> Conclusion:
    """Describe a field in which no other rule has found anything."""
    state, canopy, soil = observations.state, observations.canopy, observations.soil
    is_annual = not state.calendar.crop.is_perennial
    is_late = is_annual and state.calendar.get_crop_day(state.today).stage in RIPENING_STAGES
    phase = get_canopy_phase(state.calendar, state.today)
    if phase is CanopyPhase.RIPENING or (is_late and canopy and not is_green(observations)):
        return conclude_ripening(observations)

    disagreeing = list_soil_disagreement(observations)
    moist_soil = [
        cite_sensor(EvidenceKind.SENSOR_MOIST, soil.sensor),
        Evidence(EvidenceKind.SOIL_MOIST, state.today) if soil.is_moist else None,
    ]
    if disagreeing:
        moist_soil = []
    elif observations.needs_water:
        # Drip falls due while the soil is moist, where SOIL_MOIST would contradict the plan.
        moist_soil = [Evidence(EvidenceKind.NO_SHORTAGE, state.today) if soil.is_moist else None]
    if canopy is None or canopy.scene is not state.scenes.latest_scene:
        return Conclusion(Diagnosis.NOT_ENOUGH_EVIDENCE, [], disagreeing, moist_soil)
    if not is_green(observations) and (is_annual or canopy.phase is CanopyPhase.SMALL):
        supporting = [cite_crop_age(state), cite_image(EvidenceKind.YOUNG_CANOPY, canopy)]
        return Conclusion(Diagnosis.EARLY_GROWTH, supporting, disagreeing, moist_soil)
    even_canopy = cite_image(EvidenceKind.EVEN_CANOPY, canopy)
    leaves = [
        cite_normal_leaves(kind, canopy, canopy.whole_field)
        for kind in (EvidenceKind.NORMAL_NITROGEN, EvidenceKind.NORMAL_LEAF_WATER)
    ]
    return Conclusion(Diagnosis.HEALTHY, [even_canopy, *moist_soil], disagreeing, leaves)
