"""What the wording of one day's advice depends on."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan_types import DailyAdvice, Plan
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_date, format_relative_day


class Message(NamedTuple):
    status: str
    headline: str
    details: list[str]


@dataclass(frozen=True)
class WordingContext:
    state: FieldState
    plan: Plan
    day: DailyAdvice
    language: Language
    # The date on which the text is read.
    today: date
    is_spoken: bool = False
    # False leaves out what a screen draws.
    is_complete: bool = True

    def translate(self, key: str, **parameters: object) -> str:
        return translate(
            self.language,
            f"plan.{key}",
            plural_count=0,
            day=self.format_day(self.day.date),
            **parameters,
        )

    def translate_with_date(self, key: str, day: date | None) -> str:
        return self.translate(key, date=format_date(self.language, day or self.day.date))

    def format_day(self, day: date) -> str:
        return format_relative_day(self.language, day, self.today)
