"""What each source says about a finding, in two or three words."""

from neerbhoomi.advice.insights.findings import (
    Amount,
    EvidenceKind,
    EvidenceSource,
    Finding,
    SourceSummary,
    SourceTone,
)
from neerbhoomi.advice.insights.observations import FieldObservations
from neerbhoomi.advice.soil_moisture import MoistureClass, classify_estimate
from neerbhoomi.field_checks.models import InspectionOutcome

TONES_BY_IMAGE_KIND = {
    EvidenceKind.THIN_PATCH: SourceTone.WARNING,
    EvidenceKind.THIN_FIELD: SourceTone.WARNING,
    EvidenceKind.DRY_PATCH: SourceTone.WARNING,
    EvidenceKind.DRY_FIELD: SourceTone.WARNING,
    EvidenceKind.PALE_LEAVES: SourceTone.WARNING,
    EvidenceKind.EVEN_CANOPY: SourceTone.GOOD,
    EvidenceKind.ADEQUATE_CANOPY: SourceTone.GOOD,
    EvidenceKind.GREEN_CANOPY: SourceTone.GOOD,
    EvidenceKind.RECOVERED_PATCH: SourceTone.GOOD,
    EvidenceKind.NO_DAMAGE: SourceTone.GOOD,
    EvidenceKind.YOUNG_CANOPY: SourceTone.NEUTRAL,
    EvidenceKind.FADING_CANOPY: SourceTone.NEUTRAL,
    EvidenceKind.MOSTLY_CLOUDED: SourceTone.NEUTRAL,
    EvidenceKind.CLOUDED: SourceTone.NEUTRAL,
    EvidenceKind.OLD_IMAGE: SourceTone.NEUTRAL,
    EvidenceKind.NO_IMAGE: SourceTone.NEUTRAL,
    EvidenceKind.UNCONFIRMED_DROP: SourceTone.NEUTRAL,
}
TONES_BY_MOISTURE_CLASS = {
    MoistureClass.WET: SourceTone.GOOD,
    MoistureClass.MOIST: SourceTone.GOOD,
    MoistureClass.UNCALIBRATED: SourceTone.NEUTRAL,
}


def summarize_image(finding: Finding) -> SourceSummary | None:
    for item in finding.evidence:
        if tone := TONES_BY_IMAGE_KIND.get(item.kind):
            return SourceSummary(EvidenceSource.SATELLITE, item.kind.partition(".")[2], tone)
    return None


def summarize_sensor(observations: FieldObservations, finding: Finding) -> SourceSummary | None:
    source, sensor = EvidenceSource.SENSOR, observations.soil.sensor
    if observations.state.sensor is None:
        return None
    if finding.has_evidence(EvidenceKind.SENSOR_EXCLUDED):
        return SourceSummary(source, "excluded", SourceTone.NEUTRAL)
    if sensor is None:
        return SourceSummary(source, "missing", SourceTone.NEUTRAL)
    tone = TONES_BY_MOISTURE_CLASS.get(sensor.moisture_class, SourceTone.WARNING)
    return SourceSummary(source, sensor.moisture_class, tone)


def summarize_balance(observations: FieldObservations, finding: Finding) -> SourceSummary | None:
    source, plan = EvidenceSource.BALANCE, observations.plan
    if plan is None:
        return None
    if finding.has_evidence(EvidenceKind.EXCESS_WATER):
        return SourceSummary(source, "excess", SourceTone.WARNING)
    if (estimate := classify_estimate(plan)) is None:
        return SourceSummary(source, "unknown", SourceTone.NEUTRAL)
    if estimate.has_enough_water:
        return SourceSummary(source, "enough", SourceTone.GOOD)
    day_count = (observations.state.today - plan.last_wetting_date).days
    tone = SourceTone.WARNING if observations.needs_water else SourceTone.NEUTRAL
    status = "dry_days" if day_count > 1 else "drying"
    return SourceSummary(source, status, tone, {Amount.COUNT: day_count})


def summarize_farmer(observations: FieldObservations, finding: Finding) -> SourceSummary | None:
    if outcome := finding.outcome:
        is_good, status = outcome is InspectionOutcome.NOTHING_WRONG, f"saw_{outcome}"
    elif check := observations.soil.check:
        is_good, status = check.feel.has_enough_water, f"felt_{check.feel}"
    else:
        return None
    tone = SourceTone.GOOD if is_good else SourceTone.WARNING
    return SourceSummary(EvidenceSource.FARMER, status, tone)


def summarize_sources(
    observations: FieldObservations, finding: Finding
) -> tuple[SourceSummary, ...]:
    if not observations.state.calendar.has_crop_on(observations.state.today):
        return ()
    summaries = (
        summarize_image(finding),
        summarize_sensor(observations, finding),
        summarize_balance(observations, finding),
        summarize_farmer(observations, finding),
    )
    return tuple(filter(None, summaries))
