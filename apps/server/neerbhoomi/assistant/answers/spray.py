"""Whether and when the weather at the field allows spraying."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.weather import (
    OUTLOOK_DAY_COUNT,
    answer_without_weather,
    build_forecast_card,
    list_days,
    render_staleness,
    render_wind,
)
from neerbhoomi.assistant.answers.wording import format_day, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.localization.formatting import format_number
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.weather.field_weather import load_field_weather
from neerbhoomi.weather.spray import (
    DAYLIGHT_HOURS,
    MAX_HUMIDITY_PCT,
    MAX_WIND_KM_H,
    RAINFAST_HOUR_COUNT,
    SprayVerdict,
    SprayWindow,
    assess_conditions,
    list_spray_windows,
)

NOON_HOUR = 12
EVENING_HOUR = 16


def get_first_hour(field: Field, day: DayWeather) -> int:
    now = get_local_time(field.time_zone)
    return now.hour if day.date == now.date() else 0


def find_window(field: Field, day: DayWeather) -> SprayWindow | None:
    """Return the longest window of day that is not over yet."""
    windows = list_spray_windows(day, get_first_hour(field, day))
    return max(windows, key=lambda window: window.end_hour - window.start_hour, default=None)


def can_spray(field: Field, day: DayWeather) -> bool:
    if assess_conditions(day) is not SprayVerdict.SUITABLE:
        return False
    if day.hours:
        return find_window(field, day) is not None
    return get_first_hour(field, day) < DAYLIGHT_HOURS[-1]


def format_hour(context: Context, hour: int) -> str:
    period = "morning" if hour < NOON_HOUR else "afternoon" if hour < EVENING_HOUR else "evening"
    return context.translate(f"spray.hour.{period}", hour=(hour - 1) % NOON_HOUR + 1)


def render_time(context: Context, field: Field, day: DayWeather) -> str:
    """Return "tomorrow", with "from 7 am to 10 am" where the hours are forecast."""
    when = format_day(context, day.date)
    if window := find_window(field, day):
        start, end = (format_hour(context, hour) for hour in window)
        return context.translate("spray.window", day=when, start=start, end=end)
    return when


def render_refusal(context: Context, day: DayWeather) -> str:
    verdict = assess_conditions(day)
    return context.translate(
        f"spray.refusal.{'no_window' if verdict is SprayVerdict.SUITABLE else verdict}",
        day=format_day(context, day.date),
        rain=format_depth(context, day.rain_mm or 0),
        wind=format_number(day.wind_km_h or 0),
        humidity=format_number(day.humidity_pct or 0),
    )


def answer_spray_window(context: Context) -> Answer:
    field = context.field
    if field is None:
        return ask_for_field(context)
    weather = load_field_weather(field, context.today)
    days = list_days(context, weather, OUTLOOK_DAY_COUNT)
    if not days:
        return answer_without_weather(context, weather)

    rule = context.translate(
        "spray.rule", wind=MAX_WIND_KM_H, humidity=MAX_HUMIDITY_PCT, hours=RAINFAST_HOUR_COUNT
    )
    good_day = next((day for day in days if can_spray(field, day)), None)
    if good_day is None:
        sentences = [render_refusal(context, days[0]), context.translate("spray.no_day")]
    elif good_day is days[0]:
        sentences = [
            context.translate("spray.suitable", time=render_time(context, field, good_day))
        ]
    else:
        later = context.translate("spray.later", time=render_time(context, field, good_day))
        sentences = [render_refusal(context, days[0]), later]
    title = context.translate("spray.title")
    texts = {day: context.translate(f"spray.verdict.{assess_conditions(day)}") for day in days}
    return Answer(
        [*sentences, render_staleness(context, weather), rule],
        cards=[build_forecast_card(context, field, "spray", title, texts)],
        subject=title,
        reasons=[rule, render_wind(context, days[0]) if good_day is days[0] else sentences[0]],
        suggestions=("tomorrow", "weather"),
    )
