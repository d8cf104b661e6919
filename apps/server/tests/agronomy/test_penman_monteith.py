"""The expected values are the worked examples of FAO-56 (Allen et al. 1998)."""

from datetime import date

from pytest import approx

from neerbhoomi.agronomy.penman_monteith import (
    ReferenceDay,
    compute_et0,
    compute_extraterrestrial_radiation,
    compute_net_radiation,
    convert_wind_to_2m,
)
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.weather.et0 import fill_missing_et0

UCCLE = ReferenceDay(
    latitude_deg=50.8,
    elevation_m=100,
    day_of_year=187,
    t_min_c=12.3,
    t_max_c=21.5,
    vapour_pressure_kpa=1.409,
    wind_speed_2m_m_s=2.078,
    solar_radiation_mj_m2=22.07,
)
LYON = DayWeather(date(2027, 7, 15), t_min_c=14.8, t_max_c=26.6)


def fill_lyon_et0(**changes):
    return fill_missing_et0(LYON._replace(**changes), latitude_deg=45.72, elevation_m=200).et0_mm


def test_example_17_et0_from_monthly_means():
    bangkok = ReferenceDay(
        latitude_deg=13.73,
        elevation_m=2,
        day_of_year=105,
        t_min_c=25.6,
        t_max_c=34.8,
        vapour_pressure_kpa=2.85,
        wind_speed_2m_m_s=2,
        solar_radiation_mj_m2=22.65,
        soil_heat_flux_mj_m2=0.14,
    )

    assert compute_et0(bangkok) == approx(5.72, abs=0.01)


def test_example_18_et0_from_daily_data():
    assert compute_et0(UCCLE) == approx(3.88, abs=0.01)


def test_example_18_extraterrestrial_radiation():
    assert compute_extraterrestrial_radiation(50.8, 187) == approx(41.09, abs=0.01)


def test_example_18_net_radiation():
    assert compute_net_radiation(UCCLE, 1.409) == approx(13.28, abs=0.01)


def test_example_18_wind_at_2m():
    assert convert_wind_to_2m(10 / 3.6, height_m=10) == approx(2.078, abs=0.001)


def test_example_20_et0_from_temperatures_alone():
    assert fill_lyon_et0() == approx(4.56, abs=0.01)


def test_et0_is_near_zero_in_polar_night():
    assert 0 <= compute_et0(ReferenceDay(80, 0, 355, t_min_c=-20, t_max_c=-15)) < 0.1


def test_provider_et0_is_kept_even_when_zero():
    assert fill_lyon_et0(et0_mm=0) == 0


def test_et0_stays_null_without_a_temperature():
    assert fill_lyon_et0(t_max_c=None) is None


def test_calm_is_not_treated_as_missing_wind():
    assert fill_lyon_et0(wind_km_h=0) < fill_lyon_et0()


def test_dry_air_raises_et0():
    assert fill_lyon_et0(humidity_pct=30) > fill_lyon_et0(humidity_pct=80)
