"""The forecast at the farmer's field."""

from collections.abc import Sequence
from datetime import timedelta

from neerbhoomi.advice.weather_conditions import MAX_FROST_C
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.topics import answer_topic
from neerbhoomi.assistant.answers.wording import (
    WEATHER_SOURCE,
    format_day,
    format_day_label,
    format_depth,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget, CardKind
from neerbhoomi.fields.models import Field
from neerbhoomi.localization.formatting import format_number
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.weather.field_weather import FieldWeather, load_field_weather
from neerbhoomi.weather.warnings import list_day_warnings

OUTLOOK_DAY_COUNT = 7
HEAT_RISK_C = 42


def list_days(context: Context, weather: FieldWeather, day_count: int) -> list[DayWeather]:
    """Return the known ones of day_count days from the day asked about."""
    dates = (context.asked_date + timedelta(days=offset) for offset in range(day_count))
    return [weather.days[day] for day in dates if day in weather.days]


def render_staleness(context: Context, weather: FieldWeather) -> str | None:
    return context.translate("weather.stale") if weather.is_stale else None


def answer_without_weather(context: Context, weather: FieldWeather) -> Answer:
    key = "weather.no_such_day" if weather.fetched_at else "weather.pending"
    return Answer([context.translate(key)], is_answered=False)


def build_forecast_card(
    context: Context, field: Field, kind: CardKind, title: str, texts: dict[DayWeather, str]
) -> AnswerCard:
    return AnswerCard(
        kind=kind,
        title=title,
        subtitle=field.name,
        rows=tuple(
            AnswerCardRow(label=format_day_label(context, day.date), text=text)
            for day, text in texts.items()
        ),
        source=WEATHER_SOURCE,
        target=AnswerCardTarget(screen="weather", field_id=field.id),
    )


def render_temperatures(context: Context, days: Sequence[DayWeather]) -> str | None:
    minimums = [day.t_min_c for day in days if day.t_min_c is not None]
    maximums = [day.t_max_c for day in days if day.t_max_c is not None]
    if not minimums or not maximums:
        return None
    lower, upper = format_number(min(minimums)), format_number(max(maximums))
    return context.translate("weather.temperatures", lower=lower, upper=upper)


def render_conditions(context: Context, day: DayWeather) -> str:
    if day.rain_mm is None:
        rain = context.translate("weather.rain_unknown")
    elif day.rain_mm:
        rain = context.translate("weather.rain", depth=format_depth(context, day.rain_mm))
    else:
        rain = context.translate("weather.no_rain")
    return ", ".join(filter(None, (rain, render_temperatures(context, [day]))))


def render_wind(context: Context, day: DayWeather) -> str | None:
    if day.wind_km_h is None or day.humidity_pct is None:
        return None
    wind, humidity = format_number(day.wind_km_h), format_number(day.humidity_pct)
    return context.translate("weather.wind", wind=wind, humidity=humidity)


def render_rain_outlook(context: Context, days: Sequence[DayWeather]) -> str | None:
    days = [day for day in days if day.rain_mm is not None]
    if len(days) <= 1:
        return None
    wettest_day = max(days, key=lambda day: day.rain_mm or 0)
    tense = "past" if days[-1].date < context.today else "coming"
    period_key = "weather.period.next" if days[0].date == context.today else "weather.period.dated"
    return context.translate(
        f"weather.{tense}.{'wet' if wettest_day.rain_mm else 'dry'}",
        period=context.translate(
            period_key, count=len(days), date=format_day_label(context, days[0].date)
        ),
        total=format_depth(context, sum(day.rain_mm or 0 for day in days)),
        day=format_day(context, wettest_day.date),
    )


def find_hazard(day: DayWeather) -> tuple[str, float] | None:
    if warnings := list_day_warnings(day):
        return warnings[0].type.name.lower(), warnings[0].value
    if day.t_min_c is not None and day.t_min_c <= MAX_FROST_C:
        return "frost", day.t_min_c
    if day.t_max_c is not None and day.t_max_c >= HEAT_RISK_C:
        return "heat", day.t_max_c
    return None


def render_warning(context: Context, days: Sequence[DayWeather]) -> str | None:
    for day in days:
        if day.date >= context.today and (hazard := find_hazard(day)):
            name, value = hazard
            when = format_day(context, day.date)
            return context.translate(
                f"weather.warning.{name}", day=when, value=format_number(value)
            )
    return None


def render_frost(context: Context, weather: FieldWeather) -> str | None:
    """Return the risk of frost in the week from the day asked about."""
    minimums = [
        (day.t_min_c, day.date)
        for day in list_days(context, weather, OUTLOOK_DAY_COUNT)
        if day.t_min_c is not None
    ]
    if not minimums:
        return None
    lowest_c, day = min(minimums)
    return context.translate(
        "weather.warning.frost" if lowest_c <= MAX_FROST_C else "weather.no_frost",
        day=format_day(context, day),
        value=format_number(lowest_c),
    )


def render_forecast(context: Context, weather: FieldWeather) -> list[str | None]:
    if context.has_aspect("frost") and context.asked_date >= context.today:
        return [render_frost(context, weather)]
    is_open_ended = context.has_aspect("rain") and context.query.day_count is None
    day_count = OUTLOOK_DAY_COUNT if is_open_ended else context.query.day_count or 1
    days = list_days(context, weather, day_count)
    if len(days) > 1:
        temperatures = render_temperatures(context, days)
        return [
            render_rain_outlook(context, days),
            render_warning(context, days),
            temperatures and context.translate("weather.range", temperatures=temperatures),
        ]
    if not days:
        return []
    day, week = days[0], list_days(context, weather, OUTLOOK_DAY_COUNT)
    summary = context.translate(
        "weather.past.day" if day.date < context.today else "weather.coming.day",
        day=format_day(context, day.date),
        conditions=render_conditions(context, day),
    )
    is_general = context.query.day_count is None and not context.has_aspect("wind")
    detail = render_rain_outlook(context, week) if is_general else render_wind(context, day)
    if context.query.depth_mm or (context.has_aspect("rain") and day.date < context.today):
        detail = context.translate("weather.correct_rain")
    return [summary, render_warning(context, week), detail]


def answer_weather(context: Context) -> Answer:
    protection = answer_topic(context, "weather")
    if protection and context.has_aspect("protection"):
        return protection
    field = context.field
    if field is None:
        return protection or ask_for_field(context)
    weather = load_field_weather(field, context.asked_date)
    sentences = render_forecast(context, weather)
    if not any(sentences):
        return answer_without_weather(context, weather)

    week = list_days(context, weather, OUTLOOK_DAY_COUNT)
    names_place = context.has_aspect("place") and context.query.place_names
    own_fields_only = context.translate("weather.own_fields_only") if names_place else None
    title = context.translate("weather.title")
    texts = {day: render_conditions(context, day).capitalize() for day in week}
    return Answer(
        [own_fields_only, sentences[0], render_staleness(context, weather), *sentences[1:]],
        cards=[
            build_forecast_card(context, field, "weather", title, texts),
            *(protection.cards if protection else ()),
        ],
        subject=title,
        reasons=[context.translate("weather.reason")],
        suggestions=("spray", "irrigation"),
    )
