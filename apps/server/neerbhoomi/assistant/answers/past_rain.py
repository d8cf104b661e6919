"""The rain that has fallen, with the farmer's own corrections."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import (
    WEATHER_SOURCE,
    format_day,
    format_day_label,
    format_depth,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.irrigation_events.water_log import load_water_logs
from neerbhoomi.localization.formatting import format_date
from neerbhoomi.weather.field_weather import load_field_weather
from neerbhoomi.weather.rain import (
    MAX_DRY_SPELL,
    MIN_RAINY_DAY_MM,
    FieldRain,
)

LISTED_DAY_COUNT = 5


def answer_past_rain(context: Context, field: Field) -> Answer:
    request, today = context.request, context.today
    asks_last_rain = request.day_count is None and not request.has_any("season_total")
    first_date, last_date = today - MAX_DRY_SPELL, today
    if request.day_count:
        first_date, last_date = context.asked_date, context.last_asked_date
    elif request.has_any("season_total"):
        first_date = min(today, field.current_season.sowing_date)
    rain = FieldRain(
        load_field_weather(field, first_date),
        load_water_logs([field], first_date)[field.id].rain_mm_by_date,
        get_local_time(field.time_zone),
    )
    known_mm = {
        day: rain_mm
        for day, rain_mm in rain.list_fallen_totals().items()
        if first_date <= day <= last_date
    }
    if not known_mm:
        return Answer([context.translate("weather.no_such_day")], is_answered=False)

    rainy_dates = [day for day, rain_mm in known_mm.items() if rain_mm >= MIN_RAINY_DAY_MM]
    name, total_mm = "wet" if rainy_dates else "dry", sum(known_mm.values())
    since = format_date(context.language, min(known_mm))
    period = context.translate("weather.fallen.since", date=since)
    if asks_last_rain and rainy_dates:
        name, total_mm, period = (
            "last",
            known_mm[rainy_dates[-1]],
            format_day(context, rainy_dates[-1]),
        )
    elif first_date == last_date:
        period = format_day(context, first_date)
    elif last_date < today:
        end = format_date(context.language, last_date)
        period = context.translate("weather.fallen.between", start=since, end=end)
    card = AnswerCard(
        kind="weather",
        title=context.translate("weather.fallen.title"),
        subtitle=field.name,
        rows=tuple(
            AnswerCardRow(
                label=format_day_label(context, day), text=format_depth(context, known_mm[day])
            )
            for day in rainy_dates[-LISTED_DAY_COUNT:]
        ),
        source=WEATHER_SOURCE,
        target=AnswerCardTarget(screen="weather", field_id=field.id),
    )
    text = context.translate(
        f"weather.fallen.{name}", period=period, total=format_depth(context, total_mm)
    )
    return Answer(
        [text, context.translate("weather.fallen.correction")], cards=[card], subject=card.title
    )
