"""Observations as evidence, and the confidence that follows from it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from uuid import uuid5

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.imagery.scenes import AssessedScene
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.advice.insights.findings import (
    Amount,
    Diagnosis,
    Evidence,
    EvidenceKind,
    EvidenceSource,
    EvidenceStance,
    Finding,
    IndexFigure,
    InsightConfidence,
)
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.insights.soil import DatedCheck, WetSpell
from neerbhoomi.advice.soil_moisture import MoistureClass, SensorAssessment
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.knowledge_base.models.problems import IndexSignal
from neerbhoomi.satellite.indices import IndexName, ZoneClass
from neerbhoomi.satellite.models import SceneStatus
from neerbhoomi.satellite.regions import FieldRegion, locate_zones

WATER_INDICES = (IndexName.NDWI, IndexName.MSI)
COVER_INDICES = (IndexName.NDVI, IndexName.SAVI)
INDICES_BY_KIND = {
    EvidenceKind.DRY_PATCH: WATER_INDICES,
    EvidenceKind.DRY_FIELD: WATER_INDICES,
    EvidenceKind.WET_PATCH: WATER_INDICES,
    EvidenceKind.NORMAL_LEAF_WATER: WATER_INDICES,
    EvidenceKind.PALE_LEAVES: (IndexName.NDRE,),
    EvidenceKind.NORMAL_NITROGEN: (IndexName.NDRE,),
}
# No source can see the cause of these; only the farmer can.
UNCONFIRMABLE_DIAGNOSES = frozenset({Diagnosis.NITROGEN_SHORTAGE, Diagnosis.NEEDS_SCOUTING})
MAX_ASSESSED_COVERED_FRACTION = 0.5
MIN_MEDIUM_CONFIDENCE_SCORE = 2
MIN_HIGH_CONFIDENCE_SCORE = 3


@dataclass(frozen=True)
class Conclusion:
    """The result of one rule. None in a sequence stands for evidence that is absent."""

    diagnosis: Diagnosis
    supporting: Sequence[Evidence | None]
    disagreeing: Sequence[Evidence | None] = ()
    context: Sequence[Evidence | None] = ()
    is_current: bool = True


def build_image_evidence(
    kind: EvidenceKind, image: AssessedScene, stand: Stand | None = None
) -> Evidence:
    """Return kind with the index values of stand, by default the whole field."""
    stand = stand or image.whole_field
    figures = tuple(
        IndexFigure(name, getattr(stand.values, name), getattr(stand.reference, name, None))
        for name in INDICES_BY_KIND.get(kind, COVER_INDICES)
    )
    return Evidence(kind, image.scene.date, figures=figures)


def build_normal_leaf_evidence(
    kind: EvidenceKind, image: AssessedScene, stand: Stand
) -> Evidence | None:
    """Return kind, unless its index cannot tell or the map shows that index as stressed."""
    index_name = INDICES_BY_KIND[kind][0]
    zone_classes = image.scene.classify_zones(index_name)
    is_stressed = any(zone_classes[zone_id] is ZoneClass.STRESSED for zone_id in stand.zone_ids)
    if not stand.has_readable_leaves or is_stressed:
        return None
    # The value is normal for the stand's own density, whatever the rest of the field has.
    return build_image_evidence(kind, image, replace(stand, reference=None))


def build_sensor_evidence(kind: EvidenceKind, sensor: SensorAssessment | None) -> Evidence | None:
    """Return kind with the reading, if sensor says what kind says."""
    if sensor is None:
        return None
    is_matching = {
        EvidenceKind.SENSOR_DRY: sensor.moisture_class is MoistureClass.DRY,
        EvidenceKind.SENSOR_MOIST: sensor.moisture_class.has_enough_water,
        EvidenceKind.SENSOR_SATURATED: sensor.moisture_class is MoistureClass.SATURATED,
    }[kind]
    amounts = {Amount.PERCENTAGE: sensor.moisture_pct}
    return Evidence(kind, sensor.date, amounts) if is_matching else None


def build_dry_check_evidence(check: DatedCheck | None) -> Evidence | None:
    return (
        Evidence(EvidenceKind.FELT_DRY, check.date)
        if check and check.feel is SoilFeel.DRY
        else None
    )


def build_moist_check_evidence(check: DatedCheck | None) -> Evidence | None:
    return (
        Evidence(EvidenceKind.FELT_MOIST, check.date)
        if check and check.feel.has_enough_water
        else None
    )


def is_mostly_clouded(image: AssessedScene) -> bool:
    return image.zones.covered_fraction > MAX_ASSESSED_COVERED_FRACTION


def build_shortage_evidence(day: BalanceDay) -> Evidence:
    if day.water_level_mm is not None:
        return Evidence(EvidenceKind.PADDY_DRAINED, day.date)
    return Evidence(EvidenceKind.SOIL_LOW, day.date, {Amount.DEPTH_MM: day.depletion_mm})


def build_wet_spell_evidence(spell: WetSpell) -> Evidence:
    return Evidence(EvidenceKind.EXCESS_WATER, spell.end_date, {Amount.DEPTH_MM: spell.depth_mm})


def build_crop_age_evidence(state: FieldState) -> Evidence:
    age_days = (state.today - state.season.sowing_date).days
    return Evidence(EvidenceKind.CROP_AGE, amounts={Amount.DAYS: age_days})


def list_caveats(observations: FieldObservations) -> list[Evidence]:
    """Return what limits the sources, whatever the diagnosis."""
    state, image = observations.state, observations.image
    caveats = []
    if (scene := state.scenes.latest_scene) and not scene.is_trusted:
        caveats.append(Evidence(EvidenceKind.UNCONFIRMED_DROP, scene.date))
    if image and is_mostly_clouded(image):
        caveats.append(Evidence(EvidenceKind.MOSTLY_CLOUDED, image.scene.date))
    elif image and image.zones.covered_ids:
        caveats.append(Evidence(EvidenceKind.PARTLY_CLOUDED, image.scene.date))
    if (scene := state.scenes.latest_trusted_scene) is None:
        caveats.append(Evidence(EvidenceKind.NO_IMAGE))
    elif state.scenes.status is SceneStatus.CLOUDY:
        caveats.insert(0, Evidence(EvidenceKind.CLOUDED, scene.date))
    elif image is None or observations.is_image_old:
        caveats.insert(0, Evidence(EvidenceKind.OLD_IMAGE, scene.date))
    reading = state.sensor.latest_reading if state.sensor else None
    if reading and reading.exclusion_reason:
        caveats.append(Evidence(EvidenceKind.SENSOR_EXCLUDED, reading.local_date))
    return caveats


def assign_stance(items: Iterable[Evidence | None], stance: EvidenceStance) -> list[Evidence]:
    return [replace(item, stance=stance) for item in items if item]


def rate_conclusion(conclusion: Conclusion, *, is_image_old: bool) -> InsightConfidence:
    """Count the independent sources that agree. All indices of one image are one source."""
    sources = {item.kind.source for item in conclusion.supporting if item}
    score = len(sources)
    if any(conclusion.disagreeing):
        score -= 1
    if is_image_old and EvidenceSource.SATELLITE in sources:
        score -= 1
    if score >= MIN_HIGH_CONFIDENCE_SCORE and conclusion.diagnosis not in UNCONFIRMABLE_DIAGNOSES:
        return InsightConfidence.HIGH
    return (
        InsightConfidence.MEDIUM if score >= MIN_MEDIUM_CONFIDENCE_SCORE else InsightConfidence.LOW
    )


def list_index_signals(stand: Stand) -> frozenset[IndexSignal]:
    signals: dict[IndexSignal, bool] = {
        "ndvi_patches": stand.anomalies.is_thin and stand.is_patch,
        "ndvi_decline": stand.greener_date is not None,
        "ndre_low": stand.anomalies.is_pale,
        "ndwi_low": stand.anomalies.is_dry,
    }
    return frozenset(signal for signal, is_present in signals.items() if is_present)


def build_finding(
    observations: FieldObservations, conclusion: Conclusion, stand: Stand | None = None
) -> Finding:
    """Locate and rate conclusion, which is about stand or else the whole field."""
    state = observations.state
    zones = state.season.zones
    zone_ids = stand.zone_ids if stand and stand.is_patch else ()
    key = (stand.first_seen_date, stand.first_zone_id) if stand else (conclusion.diagnosis,)
    confidence = rate_conclusion(conclusion, is_image_old=observations.is_image_old)
    is_sown = conclusion.diagnosis is not Diagnosis.NOT_SOWN
    context = [*(list_caveats(observations) if is_sown else ()), *conclusion.context]
    return Finding(
        id=uuid5(state.season.id, " ".join(map(str, key))),
        diagnosis=conclusion.diagnosis,
        confidence=InsightConfidence.HIGH if stand and stand.inspection else confidence,
        region=locate_zones(zones, zone_ids) if zone_ids else FieldRegion.WHOLE,
        stand=stand,
        area_ha=sum(zones[zone_id]["area_ha"] for zone_id in zone_ids) or state.field.area_ha,
        evidence=(
            *assign_stance(conclusion.supporting, EvidenceStance.SUPPORTS),
            *assign_stance(conclusion.disagreeing, EvidenceStance.DISAGREES),
            *assign_stance(context, EvidenceStance.CONTEXT),
        ),
        is_current=conclusion.is_current,
        index_signals=list_index_signals(stand) if stand else frozenset(),
    )
