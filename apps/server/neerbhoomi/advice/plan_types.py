"""The result of compute_plan."""

import datetime as dt
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from itertools import dropwhile

from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.named_stages import NamedStage
from neerbhoomi.agronomy.scheduling import Decision, Scheduler
from neerbhoomi.agronomy.sowing import SowingOutlook
from neerbhoomi.agronomy.water_balance import BalanceDay, DayInput
from neerbhoomi.agronomy.watering_rules import WateringPurpose


@dataclass(frozen=True)
class DatedRun:
    date: dt.date
    minutes: int


@dataclass(frozen=True)
class Watering:
    """An advised watering, in each unit that the field's set-up allows."""

    purpose: WateringPurpose
    # What the farmer applies, losses included, in the irrigation system's unit and rounded.
    amount: float
    net_mm: float
    # The part of net_mm that belongs to the first day.
    daily_net_mm: float
    net_litres: float
    # What has to be pumped, losses included.
    gross_litres: float
    # The shallowest that the irrigation type allows.
    is_light: bool
    # The rest of a watering of which a part is logged.
    is_continued: bool
    # The canal turn ends before the field has had a whole watering.
    is_cut_short: bool
    duration_minutes: int | None
    # With limited power: the first day's part, and the number of days that the run takes.
    daily_minutes: int | None
    day_count: int
    litres_per_plant: float | None
    # Of the coming week's use. Below 1 where pump, power or canal cannot keep up.
    supply_fraction: float
    # Each day's pump time. Empty where the flow is unknown.
    runs: tuple[DatedRun, ...]
    # Of the first run, where the farmer has given the time at which the power comes.
    start_time: dt.time | None


@dataclass(frozen=True)
class DatedRain:
    date: dt.date
    rain_mm: float


@dataclass(frozen=True)
class DailyAdvice:
    date: dt.date
    decision: Decision
    stage: GrowthStage | NamedStage
    et0_mm: float
    kc: float
    ks: float
    etc_mm: float
    effective_rain_mm: float
    # The need that is shown. Unlike depletion_mm, it is 0 on a day when the sensor reads wet,
    # and for a due paddy it is the whole refill, with what has seeped away.
    net_mm: float
    net_litres: float
    depletion_mm: float
    water_left_pct: float
    # By the balance alone, whatever the decision. For a rainfed field: the crop lacks water.
    is_due: bool
    # Standing water of ponded paddy.
    water_level_mm: float | None
    # Set when decision is WATER_TODAY.
    watering: Watering | None
    # The first day to water, from this one on. None if the forecast has no such day.
    next_irrigation_date: dt.date | None
    # The rain that WAIT_FOR_RAIN waits for; otherwise the first useful rain of the forecast.
    next_rain: DatedRain | None
    # Set once advice to water has gone unanswered: the last day up to which the log is complete.
    unlogged_since_date: dt.date | None
    # Set when decision is SOW or WAIT_TO_SOW.
    sowing: SowingOutlook | None = None
    # The whole days without rain, when decision is DRY_SPELL.
    dry_day_count: int = 0


@dataclass(frozen=True)
class ScheduledWatering:
    date: dt.date
    stage: GrowthStage | NamedStage


class QuestionKind(StrEnum):
    LAST_WATERING = "last_watering"
    UNLOGGED_WATERING = "unlogged_watering"
    RAIN = "rain"
    SOWING = "sowing"


WATERING_QUESTION_KINDS = (QuestionKind.LAST_WATERING, QuestionKind.UNLOGGED_WATERING)


@dataclass(frozen=True)
class Question:
    kind: QuestionKind
    # Of the rain or the assumed sowing, or else the last day up to which the log is complete.
    date: dt.date
    rain_mm: float | None = None


class AdviceSource(StrEnum):
    SATELLITE = "satellite"
    SENSOR = "sensor"
    SOIL_CHECK = "soil_check"
    RAIN = "rain"
    WATERING = "watering"


@dataclass(frozen=True)
class SourceEffect:
    source: AdviceSource
    # Of the source's latest observation.
    date: dt.date
    # Today's need minus the need of a balance without this source.
    change_mm: float


class UniformReason(StrEnum):
    """Why every zone gets the same depth."""

    NO_IMAGE = "no_image"
    OLD_IMAGE = "old_image"
    SPARSE_CANOPY = "sparse_canopy"
    PADDY = "paddy"
    SMALL_FIELD = "small_field"


@dataclass(frozen=True)
class ZoneDepth:
    zone_id: int
    mm: float
    # mm as a multiple of the field's need.
    factor: float
    # Hidden by cloud, so it gets the field's depth.
    is_covered: bool


@dataclass(frozen=True)
class Plan:
    today: DailyAdvice
    # The advice of each later day if nothing is logged until then.
    coming_days: tuple[DailyAdvice, ...]
    # From the start of the balance to today, both included.
    history: tuple[BalanceDay, ...]
    # From today on, with today's whole rain.
    forecast: tuple[DayInput, ...]
    scheduler: Scheduler
    # The depletion at which a watering is due today.
    trigger_mm: float
    last_watering_date: dt.date | None
    # The last watering is unknown, one seems to be unlogged, or weather days are missing.
    is_estimate: bool
    missing_weather_day_count: int
    # The sensor reads wet on black or clay soil, while the balance says that water is due.
    needs_hand_check: bool
    question: Question | None
    zones: tuple[ZoneDepth, ...]
    uniform_reason: UniformReason | None

    @cached_property
    def projection(self) -> list[BalanceDay]:
        """From today on, if the farmer follows the advice. Lists and reminders do not need it."""
        skips_today = self.today.watering is None
        return self.scheduler.project_watered(
            self.history, self.forecast, skips_first_day=skips_today
        )

    @property
    def following_irrigation_date(self) -> dt.date | None:
        """The watering after the one that is advised today."""
        today = self.today
        if today.watering is None:
            return None
        last_date = today.watering.runs[-1].date if today.watering.runs else today.date
        later_days: Iterator[BalanceDay] = (day for day in self.projection if day.date > last_date)
        if today.watering.day_count > 1:
            later_days = dropwhile(lambda day: day.inputs.irrigation_mm, later_days)
        return next((day.date for day in later_days if day.inputs.irrigation_mm), None)

    @property
    def last_wetting_date(self) -> dt.date:
        """The latest day that wetted the topsoil, or else the start of the balance."""
        return self.history[-1].last_wetting_date or self.history[0].date
