import datetime as dt
from uuid import UUID

from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.localization import Language
from neerbhoomi.weather.spray import SprayVerdict
from neerbhoomi.weather.warnings import WarningType


class WeatherHourResponse(CamelModel):
    """The daylight hour that starts at `hour` o'clock, local time."""

    hour: int
    temperature_c: float | None
    humidity_pct: float | None
    wind_km_h: float | None
    rain_mm: float | None
    spray_verdict: SprayVerdict


class SprayWindowResponse(CamelModel):
    start_hour: int
    end_hour: int


class WeatherWarningResponse(CamelModel):
    """value is the strongest gust in km/h, the day's rain in mm, or the temperature in °C."""

    type: WarningType
    date: dt.date
    value: float


class DayWarningResponse(WeatherWarningResponse):
    """The warning is shown from firstDate to actionDate, the last date on which action helps."""

    action: str
    first_date: dt.date
    action_date: dt.date


class WeatherDayResponse(CamelModel):
    """Temperatures are in °C, humidity in % and wind in km/h. Null means unknown.

    sprayWindows are those still usable, and are empty exactly when spraySuitable is false.
    rainEndHour is null on a day with less than 1 mm of rain. hours cover the first three days.
    """

    field_id: UUID
    date: dt.date
    t_min: float | None
    t_max: float | None
    humidity_avg: float | None
    wind_avg: float | None
    gust_km_h: float | None
    rain_mm: float | None
    rain_end_hour: int | None
    rain_probability_pct: float | None
    et0_mm: float | None
    weather_code: int | None
    fetched_at: dt.datetime | None
    spray_suitable: bool
    spray_verdict: SprayVerdict
    spray_windows: list[SprayWindowResponse]
    hours: list[WeatherHourResponse]
    warning_types: list[WarningType]
    warnings: list[DayWarningResponse]


class RainDayResponse(CamelModel):
    date: dt.date
    rain_mm: float | None


class DrySpellResponse(CamelModel):
    """No rain has fallen since firstDate began. Unless isStartKnown, the spell can be longer."""

    first_date: dt.date
    is_start_known: bool


class WeatherForecast(Page[WeatherDayResponse]):
    """items is empty and fetchedAt is null until the first forecast has arrived.

    warnings are those to act on within two days. pastRain holds the 14 days before today, with
    the farmer's corrections. The forecast counts as old from staleAt on.
    """

    warnings: list[WeatherWarningResponse]
    past_rain: list[RainDayResponse]
    dry_spell: DrySpellResponse
    fetched_at: dt.datetime | None
    stale_at: dt.datetime | None
    is_stale: bool
    is_refreshing: bool
    is_service_down: bool
    place_name: str | None
    language: Language
    utc_offset_minutes: int
