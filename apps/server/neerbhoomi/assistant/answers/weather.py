"""The forecast at the farmer's field."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta

from neerbhoomi.advice.weather_outlook import list_field_warnings, render_warning_action
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.past_rain import answer_past_rain
from neerbhoomi.assistant.answers.weather_details import (
    render_fog,
    render_rain_chance,
    render_winds,
)
from neerbhoomi.assistant.answers.wording import (
    WEATHER_SOURCE,
    format_day,
    format_day_label,
    format_depth,
)
from neerbhoomi.assistant.context import Context, compute_distance_km
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget, CardKind
from neerbhoomi.fields.models import Field
from neerbhoomi.localization.formatting import format_number
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.weather.field_weather import FieldWeather, load_field_weather
from neerbhoomi.weather.spray import MAX_FROST_C
from neerbhoomi.weather.warnings import WarningType, WeatherWarning, get_action_date

OUTLOOK_DAY_COUNT = 7
MAX_DAY_COUNT = 31
MAX_SAME_WEATHER_KM = 40
# Without a day, these ask about the coming week.
OUTLOOK_KINDS = (Kind.WEATHER_RAIN, Kind.WEATHER_WIND, Kind.WEATHER_FOG)


def list_days(context: Context, weather: FieldWeather, day_count: int) -> list[DayWeather]:
    """Return the known ones of day_count days from the day asked about."""
    dates = (context.asked_date + timedelta(days=offset) for offset in range(day_count))
    return [weather.days[day] for day in dates if day in weather.days]


def render_staleness(context: Context, weather: FieldWeather) -> str | None:
    return context.translate("weather.stale") if weather.is_stale else None


def answer_without_weather(context: Context, weather: FieldWeather) -> Answer:
    if weather.is_service_down:
        key = "weather.service_down"
    else:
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


def render_rain_outlook(context: Context, days: Sequence[DayWeather]) -> str | None:
    days = [day for day in days if day.rain_mm is not None]
    if len(days) <= 1:
        return None
    wettest_day = max(days, key=lambda day: day.rain_mm or 0)
    tense = "past" if days[0].date < context.today else "coming"
    period_key = "weather.period.next" if days[0].date == context.today else "weather.period.dated"
    return context.translate(
        f"weather.{tense}.{'wet' if wettest_day.rain_mm else 'dry'}",
        period=context.translate(
            period_key, count=len(days), date=format_day_label(context, days[0].date)
        ),
        total=format_depth(context, sum(day.rain_mm or 0 for day in days)),
        day=format_day(context, wettest_day.date),
    )


def render_warning(context: Context, field: Field, warning: WeatherWarning) -> str:
    statement = context.translate(
        f"weather.warning.{warning.type.name.lower()}",
        day=format_day(context, warning.date),
        value=format_number(warning.value),
    )
    return f"{statement} {render_warning_action(field, warning, context.language)}"


def list_coming_warnings(
    context: Context, field: Field, days: Sequence[DayWeather]
) -> list[WeatherWarning]:
    warnings = (warning for day in days for warning in list_field_warnings(field, day))
    return [warning for warning in warnings if get_action_date(warning) >= context.today]


def render_first_warning(context: Context, field: Field, days: Sequence[DayWeather]) -> str | None:
    warnings = list_coming_warnings(context, field, days)
    return render_warning(context, field, warnings[0]) if warnings else None


def render_frost(context: Context, field: Field, weather: FieldWeather) -> str | None:
    """Return the risk of frost in the week from the day asked about."""
    days = list_days(context, weather, OUTLOOK_DAY_COUNT)
    for warning in list_coming_warnings(context, field, days):
        if warning.type is WarningType.FROST:
            return render_warning(context, field, warning)
    minimums = [(day.t_min_c, day.date) for day in days if day.t_min_c is not None]
    if not minimums:
        return None
    lowest_c, day = min(minimums)
    return context.translate(
        "weather.warning.frost" if lowest_c <= MAX_FROST_C else "weather.no_frost",
        day=format_day(context, day),
        value=format_number(lowest_c),
    )


def render_forecast(context: Context, field: Field, weather: FieldWeather) -> list[str | None]:
    request, kind = context.request, context.request.kind
    if kind is Kind.WEATHER_FROST and context.asked_date >= context.today:
        return [render_frost(context, field, weather)]
    usual_day_count = OUTLOOK_DAY_COUNT if kind in OUTLOOK_KINDS else 1
    day_count = min(request.day_count or usual_day_count, MAX_DAY_COUNT)
    days = list_days(context, weather, day_count)
    if not days:
        return []
    day, week = days[0], list_days(context, weather, OUTLOOK_DAY_COUNT)
    if len(days) > 1:
        temperatures = render_temperatures(context, days)
        texts = [
            render_rain_outlook(context, days),
            temperatures and context.translate("weather.range", temperatures=temperatures),
        ]
        summary, detail = reversed(texts) if kind is Kind.WEATHER_TEMPERATURE else texts
    else:
        summary = context.translate(
            "weather.past.day" if day.date < context.today else "weather.coming.day",
            day=format_day(context, day.date),
            conditions=render_conditions(context, day),
        )
        is_open = day.date == context.today and kind is not Kind.WEATHER_TEMPERATURE
        detail = render_rain_outlook(context, week) if is_open else render_rain_chance(context, day)
    if kind is Kind.WEATHER_STORM:
        return [render_first_warning(context, field, week) or context.translate("weather.no_storm")]
    if kind is Kind.WEATHER_WIND:
        summary, detail = render_winds(context, days) or summary, None
    if kind is Kind.WEATHER_FOG:
        summary, detail = render_fog(context, days), summary
    # A warning is part of the first item, so that it is never left for "more".
    warning = render_first_warning(context, field, week if len(days) == 1 else days)
    return [" ".join(filter(None, (summary, warning))), detail]


def list_limitations(context: Context) -> list[str]:
    request = context.request
    town, field = context.named_town, context.field
    is_near = (
        town and field and compute_distance_km(field, town.lat, town.lon) <= MAX_SAME_WEATHER_KM
    )
    is_named = (request.place_name or request.state_name) and not is_near
    return [context.translate("weather.own_fields_only")] if is_named else []


def answer_weather(context: Context) -> Answer:
    field, request = context.field, context.request
    if field is None:
        return ask_for_field(context)
    is_past = request.kind is Kind.WEATHER_RAIN and context.last_asked_date < context.today
    if is_past or request.kind is Kind.WEATHER_PAST_RAIN:
        return replace(answer_past_rain(context, field), warnings=list_limitations(context))
    weather = load_field_weather(field, context.asked_date)
    sentences = render_forecast(context, field, weather)
    if not any(sentences):
        return answer_without_weather(context, weather)

    week = list_days(context, weather, OUTLOOK_DAY_COUNT)
    title = context.translate("weather.title")
    texts = {day: render_conditions(context, day).capitalize() for day in week}
    return Answer(
        sentences,
        warnings=list_limitations(context),
        precaution=render_staleness(context, weather),
        cards=[build_forecast_card(context, field, "weather", title, texts)],
        subject=title,
        reasons=[context.translate("weather.reason")],
        suggestions=("spray", "irrigation"),
    )
