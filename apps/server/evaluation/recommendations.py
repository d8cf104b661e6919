"""The season that the plan advises, against the recommendations of PAU, TNAU and ICAR.

recommendations.csv names each figure's source by its code in the knowledge base, and its PDF page.
Sowing days and soils are model-written. Karnal's weather stands for the north and Hyderabad's for
the south. Waterings are floods from sowing on. Litres are those of a grown plant on a day of drip.
"""

from datetime import date, timedelta
from pathlib import Path
from statistics import fmean
from typing import NamedTuple

from evaluation.csv_rows import Row, read_rows
from evaluation.station_weather import read_station_weather
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi_dev.measurements import Measurement
from neerbhoomi_dev.simulated_field import SimulatedField

TOLERANCE = 0.2
YEAR_COUNT = 6
ORCHARD_AGE_YEARS = 12


class Region(NamedTuple):
    weather_file: str
    first_year: int
    latitude_deg: float


REGIONS = {
    "punjab": Region("karnal_1979_2019.csv", 2009, 30),
    "uttar_pradesh": Region("karnal_1979_2019.csv", 2009, 27),
    "telangana": Region("hyderabad_2000_2010.csv", 2002, 17),
    "tamil_nadu": Region("hyderabad_2000_2010.csv", 2002, 11),
}


def build_field(data_directory: Path, case: Row, sowing_year: int) -> SimulatedField:
    region = REGIONS[case["region"]]
    return SimulatedField(
        case["crop_code"],
        date.fromisoformat(f"{sowing_year}-{case['sowing_day']}"),
        read_station_weather(data_directory, region.weather_file),
        soil_type=case["soil_type"],
        latitude_deg=region.latitude_deg,
    )


def count_waterings(data_directory: Path, case: Row, year: int) -> float:
    field = build_field(data_directory, case, year)
    return len(list(field.follow_plan(field.season.sowing_date, field.season.duration_days)))


def compute_plant_litres(data_directory: Path, case: Row, year: int) -> float:
    age_years = ORCHARD_AGE_YEARS if CROPS[case["crop_code"]].is_perennial else 1
    field = build_field(data_directory, case, year - age_years)
    field.field.irrigation_type = IrrigationType.DRIP
    first_date = date(year, int(case["first_month"]), 1)
    day_count = (date(year, int(case["last_month"]) + 1, 1) - first_date).days
    field.add_watering(LoggedWatering(first_date - timedelta(days=1), 1, fills_soil=True))
    return fmean(watering.amount for _, watering in field.follow_plan(first_date, day_count))


def evaluate(data_directory: Path) -> list[Measurement]:
    measurements, matches = [], []
    for case in read_rows(Path(__file__).with_suffix(".csv")):
        measure = count_waterings if case["unit"] == "waterings" else compute_plant_litres
        first_year = REGIONS[case["region"]].first_year
        value = fmean(measure(data_directory, case, first_year + n) for n in range(YEAR_COUNT))
        minimum, maximum = float(case["minimum"]), float(case["maximum"])
        matches.append((1 - TOLERANCE) * minimum <= value <= (1 + TOLERANCE) * maximum)
        name = "{crop_code}, {region}, {sowing_day}: {minimum} to {maximum}".format_map(case)
        measurements.append(
            Measurement(name + ("" if matches[-1] else ", outside"), value, case["unit"])
        )
    name = f"cases within 20 % of the recommendation ({len(matches)} cases)"
    return [
        *measurements,
        Measurement(name, 100 * fmean(matches), "%", minimum=80, known_shortfall=8),
    ]
