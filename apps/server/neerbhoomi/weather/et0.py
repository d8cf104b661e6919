"""Our own ET0 for days on which the provider has none."""

from neerbhoomi.agronomy.penman_monteith import (
    ReferenceDay,
    compute_et0,
    compute_vapour_pressure,
    convert_wind_to_2m,
)
from neerbhoomi.providers.weather import WIND_HEIGHT_M, DayWeather

KM_H_PER_M_S = 3.6


def fill_missing_et0(day: DayWeather, latitude_deg: float, elevation_m: float) -> DayWeather:
    """Return day with a Penman-Monteith ET0, unless it has one or lacks a temperature."""
    if day.et0_mm is not None or day.t_min_c is None or day.t_max_c is None:
        return day
    vapour_pressure_kpa = wind_speed_2m_m_s = None
    if day.humidity_pct is not None:
        vapour_pressure_kpa = compute_vapour_pressure(day.t_min_c, day.t_max_c, day.humidity_pct)
    if day.wind_km_h is not None:
        wind_speed_2m_m_s = convert_wind_to_2m(day.wind_km_h / KM_H_PER_M_S, WIND_HEIGHT_M)
    reference_day = ReferenceDay(
        latitude_deg=latitude_deg,
        elevation_m=elevation_m,
        day_of_year=day.date.timetuple().tm_yday,
        t_min_c=day.t_min_c,
        t_max_c=day.t_max_c,
        vapour_pressure_kpa=vapour_pressure_kpa,
        wind_speed_2m_m_s=wind_speed_2m_m_s,
        solar_radiation_mj_m2=day.solar_radiation_mj_m2,
    )
    return day._replace(et0_mm=round(compute_et0(reference_day), 2))
