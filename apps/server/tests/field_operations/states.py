from dataclasses import replace
from datetime import date, timedelta

from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_field import SimulatedField

# A Saturday.
TODAY = date(2027, 1, 9)


def build_state(
    age_days,
    operations=(),
    *,
    today=TODAY,
    crop_code="wheat",
    irrigation_type="flood",
    watered_days_ago=None,
    rain_mm_by_offset=None,
    **daily_values,
):
    days = [
        DayWeather(
            today + timedelta(offset),
            rain_mm=(rain_mm_by_offset or {}).get(offset, 0),
            et0_mm=4,
            **daily_values,
        )
        for offset in range(-max(age_days, 0) - 60, 14)
    ]
    weather = {day.date: day for day in days}
    sowing_date = today - timedelta(age_days)
    field = SimulatedField(crop_code, sowing_date, weather, irrigation_type=irrigation_type)
    if watered_days_ago is not None:
        field.add_watering(LoggedWatering(today - timedelta(watered_days_ago), 100))
    return replace(field.build_state(today), operations=operations)
