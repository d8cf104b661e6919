"""A diagnosis as typed data. Each enum value names a message of catalogs/insight_*.yaml."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from neerbhoomi.advice.imagery.conditions import CropCondition
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.knowledge_base.models.problems import IndexSignal
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.regions import FieldRegion


class Diagnosis(StrEnum):
    """Most urgent first."""

    WATER_STRESS = "water_stress"
    WATERLOGGING = "waterlogging"
    UNEVEN_WATERING = "uneven_watering"
    NEEDS_SCOUTING = "needs_scouting"
    NITROGEN_SHORTAGE = "nitrogen_shortage"
    POOR_EMERGENCE = "poor_emergence"
    WEAK_EVERY_SEASON = "weak_every_season"
    HARVEST = "harvest"
    RIPENING = "ripening"
    EARLY_GROWTH = "early_growth"
    HEALTHY = "healthy"
    NOT_SOWN = "not_sown"
    NOT_ENOUGH_EVIDENCE = "not_enough_evidence"
    MOSTLY_CLOUDED = "mostly_clouded"
    # These two close a patch, and never come first.
    NOTHING_FOUND = "nothing_found"
    RECOVERED = "recovered"


# Every other diagnosis is a problem.
CONDITIONS_BY_DIAGNOSIS = {
    Diagnosis.HARVEST: CropCondition.RIPENING,
    Diagnosis.RIPENING: CropCondition.RIPENING,
    Diagnosis.EARLY_GROWTH: CropCondition.SMALL,
    Diagnosis.HEALTHY: CropCondition.HEALTHY,
    Diagnosis.NOT_SOWN: CropCondition.UNCONFIRMED,
    Diagnosis.NOT_ENOUGH_EVIDENCE: CropCondition.UNCONFIRMED,
    Diagnosis.MOSTLY_CLOUDED: CropCondition.UNCONFIRMED,
    Diagnosis.NOTHING_FOUND: CropCondition.CHECKED,
    Diagnosis.RECOVERED: CropCondition.HEALTHY,
}


class InsightConfidence(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class EvidenceSource(StrEnum):
    SATELLITE = "satellite"
    EARLIER_IMAGES = "earlier_images"
    SENSOR = "sensor"
    # The weather and the irrigation log.
    BALANCE = "balance"
    CALENDAR = "calendar"
    FARMER = "farmer"


class EvidenceKind(StrEnum):
    """A value starts with its EvidenceSource."""

    THIN_PATCH = "satellite.thin_patch"
    THIN_FIELD = "satellite.thin_field"
    DRY_PATCH = "satellite.dry_patch"
    DRY_FIELD = "satellite.dry_field"
    WET_PATCH = "satellite.wet_patch"
    PALE_LEAVES = "satellite.pale_leaves"
    NORMAL_LEAF_WATER = "satellite.normal_leaf_water"
    NORMAL_NITROGEN = "satellite.normal_nitrogen"
    EVEN_CANOPY = "satellite.even_canopy"
    ADEQUATE_CANOPY = "satellite.adequate_canopy"
    NO_DAMAGE = "satellite.no_damage"
    RECOVERED_PATCH = "satellite.recovered_patch"
    YOUNG_CANOPY = "satellite.young_canopy"
    FADING_CANOPY = "satellite.fading_canopy"
    GREEN_CANOPY = "satellite.green_canopy"
    PARTLY_CLOUDED = "satellite.partly_clouded"
    MOSTLY_CLOUDED = "satellite.mostly_clouded"
    CLOUDED = "satellite.clouded"
    OLD_IMAGE = "satellite.old_image"
    NO_IMAGE = "satellite.no_image"
    UNCONFIRMED_DROP = "satellite.unconfirmed_drop"
    DECLINE = "earlier_images.decline"
    REPEATED = "earlier_images.repeated"
    WEAK_LAST_SEASON = "earlier_images.weak_last_season"
    WEAK_PAST_SEASONS = "earlier_images.weak_past_seasons"
    SENSOR_DRY = "sensor.dry"
    SENSOR_MOIST = "sensor.moist"
    SENSOR_SATURATED = "sensor.saturated"
    SENSOR_EXCLUDED = "sensor.excluded"
    SOIL_LOW = "balance.soil_low"
    SOIL_WAS_LOW = "balance.soil_was_low"
    NO_SHORTAGE = "balance.no_shortage"
    SOIL_MOIST = "balance.soil_moist"
    SOIL_WAS_MOIST = "balance.soil_was_moist"
    PADDY_DRAINED = "balance.paddy_drained"
    WATERED_BEFORE = "balance.watered_before"
    WATERED_SINCE = "balance.watered_since"
    EXCESS_WATER = "balance.excess_water"
    CROP_AGE = "calendar.crop_age"
    SOWING_DATE = "calendar.sowing_date"
    HARVEST_DATE = "calendar.harvest_date"
    HARVESTED = "calendar.harvested"
    FELT_DRY = "farmer.felt_dry"
    FELT_MOIST = "farmer.felt_moist"
    SAW_DRY = "farmer.saw_dry"
    SAW_WATERLOGGED = "farmer.saw_waterlogged"
    SAW_PESTS = "farmer.saw_pests"
    SAW_YELLOW = "farmer.saw_yellow"
    SAW_NOTHING_WRONG = "farmer.saw_nothing_wrong"

    @property
    def source(self) -> EvidenceSource:
        return EvidenceSource(self.partition(".")[0])


class EvidenceStance(StrEnum):
    SUPPORTS = "supports"
    DISAGREES = "disagrees"
    CONTEXT = "context"


class Amount(StrEnum):
    """The placeholders that a number can fill."""

    DEPTH_MM = "depth"
    PERCENTAGE = "percentage"
    UREA_KG = "weight"
    HECTARES = "area"
    DAYS = "days"
    COUNT = "count"


class IndexFigure(NamedTuple):
    name: IndexName
    value: float
    # In the rest of the field. None where value describes the whole field.
    reference: float | None


@dataclass(frozen=True)
class Evidence:
    kind: EvidenceKind
    date: dt.date | None = None
    amounts: Mapping[Amount, float] = field(default_factory=dict)
    figures: tuple[IndexFigure, ...] = ()
    stance: EvidenceStance = EvidenceStance.SUPPORTS


class SourceTone(StrEnum):
    GOOD = "good"
    WARNING = "warning"
    NEUTRAL = "neutral"


@dataclass(frozen=True)
class SourceSummary:
    source: EvidenceSource
    # Names a message of source in catalogs/insight_sources.yaml.
    status: str
    tone: SourceTone
    amounts: Mapping[Amount, float] = field(default_factory=dict)


class ActionKind(StrEnum):
    """Only the values that start with "plan" say when or how much to water."""

    # Worded by render_advice.
    FOLLOW_PLAN = "plan.follow"
    START_AT_PATCH = "plan.start_at_patch"
    FEEL_SOIL = "check.feel_soil"
    CHECK_RECOVERY = "check.recovery"
    CHECK_CHANNEL = "check.channel"
    CHECK_DRIPPERS = "check.drippers"
    CHECK_SPRINKLERS = "check.sprinklers"
    CHECK_ROOTS = "check.roots"
    CHECK_OLD_LEAVES = "check.old_leaves"
    CHECK_NODULES = "check.nodules"
    CHECK_GROUND = "check.ground"
    CHECK_SEASON = "check.season"
    CHECK_RIPENESS = "check.ripeness"
    CHECK_SENSOR = "check.sensor"
    CHECK_GAPS = "check.gaps"
    LOOK_FOR_PROBLEMS = "check.problems"
    WALK = "check.walk"
    DRAIN = "remedy.drain"
    CLEAR_DRAINS = "remedy.clear_drains"
    REACH_PATCH = "remedy.reach_patch"
    HOLD_FERTILIZER = "remedy.hold_fertilizer"
    HOLD_SPRAY = "remedy.hold_spray"
    APPLY_UREA = "remedy.apply_urea"
    DELAY_UREA = "remedy.delay_urea"
    GIVE_DUE_UREA = "remedy.give_due_urea"
    AWAIT_UREA_EFFECT = "remedy.await_urea_effect"
    SKIP_UREA = "remedy.skip_urea"
    TEST_SOIL = "remedy.test_soil"
    FILL_GAPS = "remedy.fill_gaps"
    WEED = "remedy.weed"
    EXTEND_SEASON = "remedy.extend_season"
    START_SEASON = "remedy.start_season"
    PREPARE_FIELD = "remedy.prepare_field"


@dataclass(frozen=True)
class Action:
    kind: ActionKind
    date: dt.date | None = None
    amounts: Mapping[Amount, float] = field(default_factory=dict)
    # Of the knowledge base.
    problem_codes: tuple[str, ...] = ()


@dataclass(frozen=True)
class Finding:
    # The same from pass to pass while the stand stays anomalous.
    id: UUID
    diagnosis: Diagnosis
    confidence: InsightConfidence
    region: FieldRegion
    area_ha: float
    evidence: tuple[Evidence, ...]
    # None for a finding that no anomaly of the image led to.
    stand: Stand | None
    # False for what an image showed but today's sources do not confirm.
    is_current: bool = True
    index_signals: frozenset[IndexSignal] = frozenset()
    sources: tuple[SourceSummary, ...] = ()
    actions: tuple[Action, ...] = ()

    @property
    def zone_ids(self) -> tuple[int, ...]:
        """Empty for the whole field."""
        return self.stand.zone_ids if self.stand and self.stand.is_patch else ()

    @property
    def outcome(self) -> InspectionOutcome | None:
        return self.stand.inspection.outcome if self.stand and self.stand.inspection else None

    @property
    def index_name(self) -> IndexName | None:
        """The index whose map shows the finding best."""
        return self.stand.anomalies.list_index_names()[0] if self.stand else None

    @property
    def is_problem(self) -> bool:
        return self.diagnosis not in CONDITIONS_BY_DIAGNOSIS

    @property
    def condition(self) -> CropCondition:
        if not self.is_problem:
            return CONDITIONS_BY_DIAGNOSIS[self.diagnosis]
        is_stressed = self.stand and self.stand.is_stressed
        return CropCondition.STRESSED if is_stressed else CropCondition.WATCH

    def list_evidence(self, stance: EvidenceStance) -> list[Evidence]:
        return [item for item in self.evidence if item.stance is stance]

    def has_evidence(self, kind: EvidenceKind) -> bool:
        return any(item.kind is kind for item in self.evidence)
