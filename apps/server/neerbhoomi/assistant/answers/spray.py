"""Whether and when the weather at the field allows spraying."""

from neerbhoomi.advice.weather_outlook import DayOutlook, assess_day
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.weather import (
    OUTLOOK_DAY_COUNT,
    answer_without_weather,
    build_forecast_card,
    list_days,
    render_staleness,
)
from neerbhoomi.assistant.answers.weather_details import format_rounded_down, render_wind
from neerbhoomi.assistant.answers.wording import format_day, format_depth
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.durations import NOON_HOUR
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.weather.field_weather import load_field_weather
from neerbhoomi.weather.spray import (
    MAX_HUMIDITY_PCT,
    MAX_WIND_KM_H,
    SprayVerdict,
    assess_conditions,
)

EVENING_HOUR = 16
# A spray needs this long on the leaf before rain no longer washes it off.
RAINFAST_HOUR_COUNT = 6
MEAN_VERDICTS = (SprayVerdict.WIND, SprayVerdict.HUMIDITY)


def format_hour(context: Context, hour: int) -> str:
    period = "morning" if hour < NOON_HOUR else "afternoon" if hour < EVENING_HOUR else "evening"
    return context.translate(f"spray.hour.{period}", hour=(hour - 1) % NOON_HOUR + 1)


def render_time(context: Context, outlook: DayOutlook) -> str:
    """Return "tomorrow from 7 to 10 in the morning", with each window of a suitable day."""
    windows = [
        context.translate(
            "spray.window", start=format_hour(context, start), end=format_hour(context, end)
        )
        for start, end in outlook.spray.windows
    ]
    return f"{format_day(context, outlook.day.date)} {format_list(context.language, windows)}"


def render_refusal(context: Context, outlook: DayOutlook) -> str:
    day, verdict = outlook.day, outlook.spray.verdict
    # A daily mean that is within its limit would contradict a refusal that rests on the hours.
    is_hourly_verdict = verdict in MEAN_VERDICTS and assess_conditions(day) is not verdict
    return context.translate(
        f"spray.refusal.{'daylight_' if is_hourly_verdict else ''}{verdict}",
        day=format_day(context, day.date),
        rain=format_depth(context, day.rain_mm or 0),
        wind=format_rounded_down(day.wind_km_h or 0),
        humidity=format_rounded_down(day.humidity_pct or 0),
    )


def answer_spray_window(context: Context) -> Answer:
    if context.request.kind is Kind.SPRAY_RAINFAST:
        return Answer([context.translate("doses.rainfast", hours=RAINFAST_HOUR_COUNT)])
    if context.request.kind is Kind.SPRAY_TIME_OF_DAY and not context.request.day_count:
        return Answer([context.translate("spray.time_of_day")])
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
    outlooks = [assess_day(field, day) for day in days]
    first = outlooks[0]
    suitable = next((outlook for outlook in outlooks if outlook.spray.windows), None)
    if suitable is None:
        sentences = [render_refusal(context, first), context.translate("spray.no_day")]
    elif suitable is first:
        sentences = [context.translate("spray.suitable", time=render_time(context, suitable))]
    else:
        later = context.translate("spray.later", time=render_time(context, suitable))
        sentences = [render_refusal(context, first), later]
    title = context.translate("spray.title")
    texts = {day: context.translate(f"spray.verdict.{spray.verdict}") for day, _, spray in outlooks}
    return Answer(
        sentences,
        warnings=[*filter(None, [render_staleness(context, weather)])],
        cards=[build_forecast_card(context, field, "spray", title, texts)],
        subject=title,
        reasons=[rule, render_wind(context, days[0]) if suitable is first else sentences[0]],
        suggestions=("tomorrow", "weather"),
    )
