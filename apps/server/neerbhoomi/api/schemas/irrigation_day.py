"""One day of the irrigation plan."""

import datetime as dt
from dataclasses import replace
from typing import Self

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import DailyAdvice, Plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.agronomy.growth import GrowthStage
from neerbhoomi.agronomy.named_stages import NamedStage
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.agronomy.watering_rules import WateringPurpose
from neerbhoomi.api.schemas.water_log import Rounded
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language


class AdvisedRun(CamelModel):
    date: dt.date
    minutes: int


class AdvisedWatering(CamelModel):
    """With limited power, dailyMinutes is the first of dayCount days' parts of durationMinutes.

    amount is what the farmer applies, in the unit delivery.amountUnit. runs has each day's pump
    time, and startTime the local time at which the first begins.
    """

    purpose: WateringPurpose
    amount: float
    net_mm: Rounded
    net_litres: Rounded
    gross_litres: Rounded
    is_light: bool
    is_continued: bool
    duration_minutes: int | None
    daily_minutes: int | None
    day_count: int
    litres_per_plant: Rounded | None
    runs: list[AdvisedRun]
    start_time: dt.time | None


class ExpectedRain(CamelModel):
    date: dt.date
    rain_mm: Rounded


class SowingRain(CamelModel):
    """The rain that counts towards sowing, and that of the coming week."""

    fallen_mm: Rounded
    forecast_mm: Rounded
    needed_mm: float


class IrrigationText(CamelModel):
    """The advice in words, as it reads on its own date.

    note is detail without what runs, sowing and steps show.
    """

    status: str
    headline: str
    detail: str
    note: str
    spoken: str
    steps: list[str]


class IrrigationDay(CamelModel):
    """One day's advice. Where text asks "Did you water?", textIfUnwatered follows a no."""

    date: dt.date
    decision: Decision
    stage: GrowthStage | NamedStage
    et0_mm: Rounded
    kc: Rounded
    ks: Rounded
    etc_mm: Rounded
    effective_rain_mm: Rounded
    net_mm: float
    net_litres: Rounded
    water_left_pct: Rounded
    water_level_mm: Rounded | None
    is_due: bool
    watering: AdvisedWatering | None
    next_irrigation_date: dt.date | None
    next_rain: ExpectedRain | None
    sowing: SowingRain | None
    text: IrrigationText
    text_if_unwatered: IrrigationText | None

    @classmethod
    def from_advice(
        cls, state: FieldState, plan: Plan, day: DailyAdvice, language: Language
    ) -> Self:
        text_if_unwatered = None
        if day.unlogged_since_date:
            answered_day = replace(day, unlogged_since_date=None)
            text_if_unwatered = render_advice(state, plan, answered_day, language)
        return cls(
            date=day.date,
            decision=day.decision,
            stage=day.stage,
            et0_mm=day.et0_mm,
            kc=day.kc,
            ks=day.ks,
            etc_mm=day.etc_mm,
            effective_rain_mm=day.effective_rain_mm,
            net_mm=day.net_mm,
            net_litres=day.net_litres,
            water_left_pct=day.water_left_pct,
            water_level_mm=day.water_level_mm,
            is_due=day.is_due,
            next_irrigation_date=day.next_irrigation_date,
            watering=AdvisedWatering.from_optional(day.watering),
            next_rain=ExpectedRain.from_optional(day.next_rain),
            sowing=SowingRain.from_optional(day.sowing),
            text=IrrigationText.model_validate(render_advice(state, plan, day, language)),
            text_if_unwatered=IrrigationText.from_optional(text_if_unwatered),
        )
