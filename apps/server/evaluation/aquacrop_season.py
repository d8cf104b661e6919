"""One season in AquaCrop-OSPy, with its default crops scaled to the season's duration."""

import importlib
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from pathlib import Path
from typing import Any

from evaluation.csv_rows import read_rows
from evaluation.station_weather import read_station_weather
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_field import list_dates

PHASES = ("Emergence", "Flowering", "HIstart", "Maturity", "MaxRooting", "Senescence", "YldForm")
COMPARTMENT_DEPTHS_M = [0.1] * 4 + [0.2] * 6
SIMULATION_MARGIN_DAYS = 60
THRESHOLD_METHOD = 1
DAILY_DEPTH_METHOD = 5
MAX_THRESHOLD_DEPTH_MM = 75
MAX_DAILY_DEPTH_MM = 200
# AquaCrop divides by ET0.
MIN_ET0_MM = 0.1

# Returns the net depth in mm to apply on a date.
type Policy = Callable[[date], float]


@dataclass(frozen=True, eq=False)
class Scenario:
    # Shared by the years of one crop, station and soil.
    site_index: int
    crop_code: str
    soil_type: str
    sowing_date: date
    duration_days: int
    weather: dict[date, DayWeather]
    aquacrop_crop: str
    aquacrop_soil: str
    max_root_depth_m: float
    # The days after sowing on which a farmer without advice waters.
    calendar_days: Sequence[int]


@dataclass(frozen=True)
class SeasonResult:
    net_mm: float
    yield_t_ha: float


def read_scenarios(data_directory: Path) -> Iterator[Scenario]:
    rows = read_rows(data_directory / "agronomy/closed_loop_scenarios.csv")
    for site_index, row in enumerate(rows):
        for offset in range(int(row["year_count"])):
            year = int(row["first_year"]) + offset
            yield Scenario(
                site_index=site_index,
                crop_code=row["crop_code"],
                soil_type=row["soil_type"],
                sowing_date=date.fromisoformat(f"{year}-{row['sowing_day']}"),
                duration_days=int(row["duration_days"]),
                weather=read_station_weather(data_directory, row["weather_file"]),
                aquacrop_crop=row["aquacrop_crop"],
                aquacrop_soil=row["aquacrop_soil"],
                max_root_depth_m=float(row["max_root_depth_m"]),
                calendar_days=[int(day) for day in row["calendar_days"].split()],
            )


def build_model(scenario: Scenario, method: int, **irrigation: object) -> Any:  # noqa: ANN401
    aquacrop, pandas = map(importlib.import_module, ("aquacrop", "pandas"))
    crop_table = importlib.import_module("aquacrop.entities.crops.crop_params").crop_params
    defaults = crop_table[scenario.aquacrop_crop]
    scale = scenario.duration_days / defaults["MaturityCD"]
    parameters = {f"{phase}CD": round(defaults[f"{phase}CD"] * scale) for phase in PHASES}
    parameters |= {rate: defaults[rate] / scale for rate in ("CGC_CD", "CDC_CD")}
    dates = list_dates(scenario.sowing_date, scenario.duration_days + SIMULATION_MARGIN_DAYS)
    weather_rows = [
        {
            "MinTemp": day.t_min_c,
            "MaxTemp": day.t_max_c,
            "Precipitation": day.rain_mm,
            "ReferenceET": max(MIN_ET0_MM, day.et0_mm or 0),
            "Date": pandas.Timestamp(day.date),
        }
        for day in (scenario.weather[item] for item in dates)
    ]
    model = aquacrop.AquaCropModel(
        sim_start_time=f"{dates[0]:%Y/%m/%d}",
        sim_end_time=f"{dates[-1]:%Y/%m/%d}",
        weather_df=pandas.DataFrame(weather_rows),
        soil=aquacrop.Soil(scenario.aquacrop_soil, dz=COMPARTMENT_DEPTHS_M),
        crop=aquacrop.Crop(
            scenario.aquacrop_crop,
            f"{dates[0]:%m/%d}",
            Zmax=scenario.max_root_depth_m,
            **parameters,
        ),
        initial_water_content=aquacrop.InitialWaterContent(value=["FC"]),
        irrigation_management=aquacrop.IrrigationManagement(method, **irrigation),
    )
    # AquaCrop's notebook on irrigation decisions steps a model through these private members.
    model._initialize()
    return model


def read_result(model: Any) -> SeasonResult:  # noqa: ANN401
    return SeasonResult(
        net_mm=float(model.get_water_flux()["IrrDay"].sum()),
        yield_t_ha=float(model.get_simulation_results()["Dry yield (tonne/ha)"].iloc[0]),
    )


def simulate_thresholds(scenario: Scenario, thresholds_pct: Sequence[int]) -> SeasonResult:
    """Let AquaCrop water whenever its own available water falls to the threshold of the stage."""
    model = build_model(
        scenario, THRESHOLD_METHOD, SMT=list(thresholds_pct), MaxIrr=MAX_THRESHOLD_DEPTH_MM
    )
    model.run_model(till_termination=True, initialize_model=False)
    return read_result(model)


def simulate_policy(scenario: Scenario, policy: Policy) -> SeasonResult:
    model = build_model(scenario, DAILY_DEPTH_METHOD, MaxIrr=MAX_DAILY_DEPTH_MM)
    day = scenario.sowing_date
    while not model._clock_struct.model_is_finished:
        model._param_struct.IrrMngt.depth = policy(day)
        model.run_model(initialize_model=False)
        day += timedelta(days=1)
    return read_result(model)
