"""Observations as evidence, and the confidence that follows from it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from neerbhoomi.advice.cloud_guidance import ImageConfidence
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.canopy import Canopy, Stand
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
from neerbhoomi.advice.insights.soil import WetSpell
from neerbhoomi.advice.sensor_verdict import MoistureClass, SensorAssessment
from neerbhoomi.agronomy.water_balance import BalanceDay
from neerbhoomi.knowledge_base.models.problems import IndexSignal
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value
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


def cite_image(kind: EvidenceKind, canopy: Canopy, stand: Stand | None = None) -> Evidence:
    """Return kind with the index values of stand, by default the whole field."""
    stand = stand or canopy.whole_field
    figures = tuple(
        IndexFigure(name, getattr(stand.values, name), getattr(stand.reference, name, None))
        for name in INDICES_BY_KIND.get(kind, COVER_INDICES)
    )
    return Evidence(kind, canopy.scene.date, figures=figures)


def cite_normal_leaves(kind: EvidenceKind, canopy: Canopy, stand: Stand) -> Evidence | None:
    """Return kind, unless its index cannot tell or the map shows that index as stressed."""
    index_name = INDICES_BY_KIND[kind][0]
    zone_class = classify_value(index_name, getattr(stand.values, index_name))
    if not stand.has_readable_leaves or zone_class is ZoneClass.STRESSED:
        return None
    # The value is normal for the stand's own density, whatever the rest of the field has.
    return cite_image(kind, canopy, replace(stand, reference=None))


def cite_sensor(kind: EvidenceKind, verdict: SensorAssessment | None) -> Evidence | None:
    """Return kind with the reading, if verdict says what kind says."""
    if verdict is None:
        return None
    is_matching = {
        EvidenceKind.SENSOR_DRY: verdict.wetness is MoistureClass.DRY,
        EvidenceKind.SENSOR_MOIST: verdict.has_enough_water,
        EvidenceKind.SENSOR_SATURATED: verdict.wetness is MoistureClass.SATURATED,
    }[kind]
    amounts = {Amount.PERCENTAGE: verdict.moisture_pct}
    return Evidence(kind, verdict.date, amounts) if is_matching else None


def cite_shortage(day: BalanceDay) -> Evidence:
    if day.water_level_mm is not None:
        return Evidence(EvidenceKind.PADDY_DRAINED, day.date)
    return Evidence(EvidenceKind.SOIL_LOW, day.date, {Amount.DEPTH_MM: day.depletion_mm})


def cite_wet_spell(spell: WetSpell) -> Evidence:
    return Evidence(EvidenceKind.EXCESS_WATER, spell.end_date, {Amount.DEPTH_MM: spell.depth_mm})


def cite_crop_age(state: FieldState) -> Evidence:
    age_days = (state.today - state.season.sowing_date).days
    return Evidence(EvidenceKind.CROP_AGE, amounts={Amount.DAYS: age_days})


def list_caveats(observations: FieldObservations) -> list[Evidence]:
    """Return what limits the sources, whatever the diagnosis."""
    state, canopy = observations.state, observations.canopy
    caveats = []
    if (scene := state.scenes.latest_scene) and not scene.is_trusted:
        caveats.append(Evidence(EvidenceKind.UNCONFIRMED_DROP, scene.date))
    if (scene := state.scenes.latest_trusted_scene) is None:
        caveats.append(Evidence(EvidenceKind.NO_IMAGE))
    elif canopy is None or canopy.confidence is ImageConfidence.LOW:
        age_days = (state.today - scene.date).days
        caveats.append(Evidence(EvidenceKind.OLD_IMAGE, scene.date, {Amount.DAYS: age_days}))
    elif None in scene.zone_values[IndexName.NDVI]:
        caveats.append(Evidence(EvidenceKind.PARTLY_CLOUDED, scene.date))
    reading = state.sensor.latest_reading if state.sensor else None
    if reading and reading.set_aside_reason:
        caveats.append(Evidence(EvidenceKind.SENSOR_SET_ASIDE, reading.local_date))
    return caveats


def assign_stance(items: Iterable[Evidence | None], stance: EvidenceStance) -> list[Evidence]:
    return [replace(item, stance=stance) for item in items if item]


def rate_conclusion(conclusion: Conclusion, canopy: Canopy | None) -> InsightConfidence:
    """Count the independent sources that agree. All indices of one image are one source."""
    sources = {item.kind.source for item in conclusion.supporting if item}
    is_image_old = canopy is not None and canopy.confidence is ImageConfidence.LOW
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
        "ndvi_patches": stand.signs.is_thin and bool(stand.zone_ids),
        "ndvi_decline": stand.greener_date is not None,
        "ndre_low": stand.signs.is_pale,
        "ndwi_low": stand.signs.is_dry,
    }
    return frozenset(signal for signal, is_present in signals.items() if is_present)


def build_finding(
    observations: FieldObservations, conclusion: Conclusion, stand: Stand | None = None
) -> Finding:
    """Locate and rate conclusion, which is about stand or else the whole field."""
    state = observations.state
    zones = state.season.zones
    zone_ids = stand.zone_ids if stand else ()
    is_sown = conclusion.diagnosis is not Diagnosis.NOT_SOWN
    context = [*(list_caveats(observations) if is_sown else ()), *conclusion.context]
    return Finding(
        diagnosis=conclusion.diagnosis,
        confidence=rate_conclusion(conclusion, observations.canopy),
        region=locate_zones(zones, zone_ids) if zone_ids else FieldRegion.WHOLE,
        zone_ids=zone_ids,
        area_ha=sum(zones[zone_id]["area_ha"] for zone_id in zone_ids) or state.field.area_ha,
        evidence=(
            *assign_stance(conclusion.supporting, EvidenceStance.SUPPORTS),
            *assign_stance(conclusion.disagreeing, EvidenceStance.DISAGREES),
            *assign_stance(context, EvidenceStance.CONTEXT),
        ),
        is_current=conclusion.is_current,
        index_signals=list_index_signals(stand) if stand else frozenset(),
    )
