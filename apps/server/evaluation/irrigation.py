"""ET0 against a reference program, and root-zone depletion against field trials.

Every estimator runs the production balance with the crop and soil tables and a full soil at sowing.
The trial supplies only its stage lengths and the depth over which depletion was measured. Canopy
cover or leaf area stands in for NDVI, and the 25 cm layer of every second profile for a sensor.
The other profiles are scored.
"""

import json
import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from datetime import date
from pathlib import Path
from statistics import fmean

from evaluation.csv_rows import Row, read_rows
from neerbhoomi.agronomy.canopy import CanopyObservation
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.growth import CropCalendar
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.agronomy.penman_monteith import (
    ReferenceDay,
    compute_et0,
    compute_saturation_pressure,
    convert_wind_to_2m,
)
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import RootZone, compute_balance
from neerbhoomi_dev.measurements import Measurement

MARICOPA_LATITUDE_DEG = 33.069
MARICOPA_ELEVATION_M = 361
MARICOPA_WIND_HEIGHT_M = 3
STAGE_DAYS = {"cotton": (30, 50, 60, 55), "maize": (30, 40, 50, 50), "chickpea": (20, 30, 40, 20)}
CONSTANT_DEPLETION_MM = 45
LIGHT_EXTINCTION_COEFFICIENT = 0.6
# The US targets are the errors of pyfao56 on the same profiles. At Patancheru it has 19.9 mm.
MAX_RMSE_MM = {
    ("patancheru", "+ canopy"): 18.5,
    ("patancheru", "+ canopy + sensor"): 16,
    ("greeley", "+ canopy + sensor"): 22.9,
    ("maricopa", "+ canopy + sensor"): 36.8,
}


@dataclass(frozen=True)
class Plot:
    site: str
    calendar: CropCalendar
    root_zone: RootZone
    days: list[WaterDay]
    observations: Observations
    measured_mm_by_date: dict[date, float]


def read_rows_by_plot(path: Path) -> dict[str, list[tuple[date, Row]]]:
    rows_by_plot = defaultdict(list)
    for row in read_rows(path):
        rows_by_plot[row["plot_id"]].append((date.fromisoformat(row["date"]), row))
    return rows_by_plot


def compute_rmse(errors: Iterable[float]) -> float:
    return math.sqrt(fmean(error**2 for error in errors))


def compute_station_et0(row: Row) -> float:
    return compute_et0(
        ReferenceDay(
            latitude_deg=MARICOPA_LATITUDE_DEG,
            elevation_m=MARICOPA_ELEVATION_M,
            day_of_year=date.fromisoformat(row["date"]).timetuple().tm_yday,
            t_min_c=float(row["t_min_c"]),
            t_max_c=float(row["t_max_c"]),
            vapour_pressure_kpa=compute_saturation_pressure(float(row["dew_point_c"])),
            wind_speed_2m_m_s=convert_wind_to_2m(float(row["wind_m_s"]), MARICOPA_WIND_HEIGHT_M),
            solar_radiation_mj_m2=float(row["solar_mj_m2"]),
        )
    )


def convert_canopy_to_ndvi(row: Row) -> float:
    """Invert the SIMS relation cover = 1.26 NDVI - 0.18. Leaf area gives cover by Beer's law."""
    if row["canopy_cover"]:
        cover = float(row["canopy_cover"])
    else:
        cover = 1 - math.exp(-LIGHT_EXTINCTION_COEFFICIENT * float(row["leaf_area_index"]))
    return (cover + 0.18) / 1.26


def read_plots(directory: Path) -> Iterator[Plot]:
    trial = json.loads((directory / "trial.json").read_text(encoding="utf-8"))
    crop = replace(
        CROPS[trial["crop_code"]],
        stage_days=STAGE_DAYS[trial["crop_code"]],
        root_depth_m=trial["scoring_depth_cm"] / 100,
    )
    calendar = CropCalendar(crop, date.fromisoformat(trial["sowing_date"]), sum(crop.stage_days))
    weather = [
        WaterDay(date.fromisoformat(row["date"]), float(row["et0_mm"]), float(row["rain_mm"]))
        for row in read_rows(directory / "weather.csv")
        if row["date"] >= trial["sowing_date"]
    ]
    irrigation = read_rows_by_plot(directory / "irrigation.csv")
    canopy = read_rows_by_plot(directory / "canopy.csv")
    for plot_id, profiles in read_rows_by_plot(directory / "depletion.csv").items():
        depths_mm: dict[date, float] = defaultdict(float)
        for day, row in irrigation[plot_id]:
            depths_mm[day] += float(row["depth_mm"])
        yield Plot(
            site=directory.name.split("_")[0],
            calendar=calendar,
            root_zone=RootZone(SOILS[SoilType(trial["soil_type"])], crop.depletion_fraction),
            days=[day._replace(irrigation_mm=depths_mm[day.date]) for day in weather],
            observations=Observations(
                canopy=[
                    CanopyObservation(day, convert_canopy_to_ndvi(row))
                    for day, row in canopy[plot_id]
                ],
                moisture_pct_by_date={
                    day: 100 * float(row["sensor_water_content"])
                    for day, row in profiles
                    if row["split"] == "sensor" and row["sensor_water_content"]
                },
            ),
            measured_mm_by_date={
                day: float(row["depletion_mm"])
                for day, row in profiles
                if row["split"] == "scoring"
            },
        )


def list_errors(plot: Plot, observations: Observations) -> list[float]:
    inputs = list_day_inputs(plot.calendar, plot.days, observations)
    estimates = {day.date: day.depletion_mm for day in compute_balance(inputs, plot.root_zone)}
    return [estimates[day] - depth_mm for day, depth_mm in plot.measured_mm_by_date.items()]


def evaluate_trials(directory: Path) -> Iterator[Measurement]:
    errors: dict[tuple[str, str], list[float]] = defaultdict(list)
    for path in sorted(directory.glob("*/depletion.csv")):
        for plot in read_plots(path.parent):
            errors[plot.site, f"constant {CONSTANT_DEPLETION_MM} mm"] += [
                CONSTANT_DEPLETION_MM - depth_mm for depth_mm in plot.measured_mm_by_date.values()
            ]
            errors[plot.site, "balance"] += list_errors(plot, Observations())
            canopy = Observations(plot.observations.canopy)
            errors[plot.site, "+ canopy"] += list_errors(plot, canopy)
            errors[plot.site, "+ canopy + sensor"] += list_errors(plot, plot.observations)
    for (site, estimator), site_errors in errors.items():
        name = f"depletion RMSE, {site.title()} ({len(site_errors)} profiles): {estimator}"
        maximum = MAX_RMSE_MM.get((site, estimator))
        yield Measurement(name, compute_rmse(site_errors), "mm", maximum=maximum)


def evaluate(data_directory: Path) -> list[Measurement]:
    rows = read_rows(data_directory / "agronomy/et0_stations/maricopa_2003_2020.csv")
    rmse_mm = compute_rmse(compute_station_et0(row) - float(row["expected_et0_mm"]) for row in rows)
    return [
        Measurement(f"ET0 RMSE, Maricopa ({len(rows):,} days)", rmse_mm, "mm", maximum=0.01),
        *evaluate_trials(data_directory / "agronomy/trials"),
    ]
