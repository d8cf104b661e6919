"""Daily grass reference evapotranspiration. Equation numbers are those of FAO-56.

Temperatures are in °C, pressures in kPa, and radiation in MJ/m² a day.
"""

import math
from dataclasses import dataclass

SOLAR_CONSTANT_MJ_M2_MIN = 0.0820
STEFAN_BOLTZMANN_MJ_K4_M2_DAY = 4.903e-9
GRASS_ALBEDO = 0.23
# FAO-56's values for missing data: the mean of 2,000 stations, and kRs away from a coast.
DEFAULT_WIND_SPEED_M_S = 2.0
INTERIOR_RADIATION_COEFFICIENT = 0.16


@dataclass(frozen=True)
class ReferenceDay:
    """A day's weather at a site. What is None is estimated as FAO-56 chapter 3 describes."""

    latitude_deg: float
    elevation_m: float
    day_of_year: int
    t_min_c: float
    t_max_c: float
    vapour_pressure_kpa: float | None = None
    wind_speed_2m_m_s: float | None = None
    solar_radiation_mj_m2: float | None = None
    soil_heat_flux_mj_m2: float = 0


def compute_psychrometric_constant(elevation_m: float) -> float:
    """Return gamma in kPa/°C (equations 7 and 8)."""
    return 0.665e-3 * 101.3 * math.pow((293 - 0.0065 * elevation_m) / 293, 5.26)


def compute_saturation_pressure(temperature_c: float) -> float:
    """Return the saturation vapour pressure (equation 11)."""
    return 0.6108 * math.exp(17.27 * temperature_c / (temperature_c + 237.3))


def compute_mean_saturation_pressure(t_min_c: float, t_max_c: float) -> float:
    """Return es (equation 12)."""
    return (compute_saturation_pressure(t_min_c) + compute_saturation_pressure(t_max_c)) / 2


def compute_saturation_slope(temperature_c: float) -> float:
    """Return delta in kPa/°C (equation 13)."""
    return 4098 * compute_saturation_pressure(temperature_c) / (temperature_c + 237.3) ** 2


def compute_vapour_pressure(t_min_c: float, t_max_c: float, mean_humidity_pct: float) -> float:
    """Return ea (equation 19)."""
    return mean_humidity_pct / 100 * compute_mean_saturation_pressure(t_min_c, t_max_c)


def compute_extraterrestrial_radiation(latitude_deg: float, day_of_year: int) -> float:
    """Return Ra (equations 21 to 25)."""
    latitude = math.radians(latitude_deg)
    year_angle = 2 * math.pi * day_of_year / 365
    inverse_distance = 1 + 0.033 * math.cos(year_angle)
    declination = 0.409 * math.sin(year_angle - 1.39)
    # The limits apply in polar day and polar night.
    sunset_angle = math.acos(min(1, max(-1, -math.tan(latitude) * math.tan(declination))))
    sine_term = sunset_angle * math.sin(latitude) * math.sin(declination)
    cosine_term = math.cos(latitude) * math.cos(declination) * math.sin(sunset_angle)
    daily_constant = 24 * 60 / math.pi * SOLAR_CONSTANT_MJ_M2_MIN
    return daily_constant * inverse_distance * (sine_term + cosine_term)


def estimate_solar_radiation(t_min_c: float, t_max_c: float, extraterrestrial: float) -> float:
    """Return Rs from the temperature range (equation 50)."""
    return INTERIOR_RADIATION_COEFFICIENT * math.sqrt(max(0, t_max_c - t_min_c)) * extraterrestrial


def compute_net_longwave_radiation(
    t_min_c: float, t_max_c: float, vapour_pressure_kpa: float, relative_radiation: float
) -> float:
    """Return Rnl (equation 39). relative_radiation is Rs/Rso, used within ASCE's 0.3 to 1."""
    mean_emission = ((t_min_c + 273.16) ** 4 + (t_max_c + 273.16) ** 4) / 2
    emissivity = 0.34 - 0.14 * math.sqrt(vapour_pressure_kpa)
    cloudiness = 1.35 * min(1, max(0.3, relative_radiation)) - 0.35
    return STEFAN_BOLTZMANN_MJ_K4_M2_DAY * mean_emission * emissivity * cloudiness


def compute_net_radiation(day: ReferenceDay, vapour_pressure_kpa: float) -> float:
    """Return Rn (equations 37, 38 and 40)."""
    extraterrestrial = compute_extraterrestrial_radiation(day.latitude_deg, day.day_of_year)
    clear_sky = (0.75 + 2e-5 * day.elevation_m) * extraterrestrial
    solar = day.solar_radiation_mj_m2
    if solar is None:
        solar = min(clear_sky, estimate_solar_radiation(day.t_min_c, day.t_max_c, extraterrestrial))
    relative_radiation = solar / clear_sky if clear_sky > 0 else 1
    return (1 - GRASS_ALBEDO) * solar - compute_net_longwave_radiation(
        day.t_min_c, day.t_max_c, vapour_pressure_kpa, relative_radiation
    )


def convert_wind_to_2m(wind_speed_m_s: float, height_m: float) -> float:
    """Return the wind speed at 2 m from one measured at height_m (equation 47)."""
    return wind_speed_m_s * 4.87 / math.log(67.8 * height_m - 5.42)


def compute_et0(day: ReferenceDay) -> float:
    """Return ET0 in mm (equation 6)."""
    vapour_pressure = day.vapour_pressure_kpa
    if vapour_pressure is None:
        # The dew point is taken to be the minimum temperature (equation 48).
        vapour_pressure = compute_saturation_pressure(day.t_min_c)
    wind_speed = DEFAULT_WIND_SPEED_M_S if day.wind_speed_2m_m_s is None else day.wind_speed_2m_m_s

    mean_temperature_c = (day.t_min_c + day.t_max_c) / 2
    slope = compute_saturation_slope(mean_temperature_c)
    gamma = compute_psychrometric_constant(day.elevation_m)
    pressure_deficit = compute_mean_saturation_pressure(day.t_min_c, day.t_max_c) - vapour_pressure
    energy = compute_net_radiation(day, vapour_pressure) - day.soil_heat_flux_mj_m2
    radiation_term = 0.408 * slope * energy
    wind_term = gamma * 900 / (mean_temperature_c + 273) * wind_speed * max(0, pressure_deficit)
    return max(0, (radiation_term + wind_term) / (slope + gamma * (1 + 0.34 * wind_speed)))
