"""Rules that decide which readings describe the soil."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.sensors.models import ExclusionReason

# A probe in air reads about 0. Sand can dry almost that far, and other soils cannot.
MIN_SAND_MOISTURE_PCT = 1
MIN_SOIL_MOISTURE_PCT = 4
# Above the porosity of any mineral soil.
MAX_MOISTURE_PCT = 70
# A relative probe that is clipped at its maximum is short-circuited or lies in open water.
MAX_RELATIVE_PCT = 100
MIN_TEMP_C = -10
MAX_TEMP_C = 60

MIN_SPIKE_PCT = 10
MAX_SPIKE_DURATION = timedelta(hours=3)

MIN_STUCK_READING_COUNT = 6
# Temperature follows the sun, so a working sensor does not repeat both values for a whole day.
MIN_FROZEN_OUTPUT_DURATION = timedelta(hours=24)
# In winter, a sensor that reports whole percentages can show one moisture for several days.
MIN_STUCK_MOISTURE_DURATION = timedelta(days=7)
# Under paddy's standing water the moisture really is constant.
SATURATED_MOISTURE_PCT = 35


@dataclass(frozen=True)
class Reading:
    at: datetime
    moisture_pct: float
    temp_c: float | None = None
    # The value before conversion, if the probe is relative.
    relative_pct: float | None = None


def is_out_of_soil(reading: Reading, soil_type: SoilType) -> bool:
    is_sand = soil_type is SoilType.SANDY
    return reading.moisture_pct < (MIN_SAND_MOISTURE_PCT if is_sand else MIN_SOIL_MOISTURE_PCT)


def is_out_of_range(reading: Reading) -> bool:
    has_valid_temperature = reading.temp_c is None or MIN_TEMP_C <= reading.temp_c <= MAX_TEMP_C
    is_clipped = reading.relative_pct == MAX_RELATIVE_PCT
    return reading.moisture_pct > MAX_MOISTURE_PCT or is_clipped or not has_valid_temperature


def find_spikes(readings: Sequence[Reading]) -> Iterator[Reading]:
    """Yield each reading that lies far above or far below both of its close neighbours."""
    for before, reading, after in zip(readings, readings[1:], readings[2:], strict=False):
        low_pct, high_pct = sorted((before.moisture_pct, after.moisture_pct))
        distance_pct = max(reading.moisture_pct - high_pct, low_pct - reading.moisture_pct)
        if distance_pct >= MIN_SPIKE_PCT and after.at - before.at <= MAX_SPIKE_DURATION:
            yield reading


def find_constant_runs(
    readings: Sequence[Reading], get_value: Callable[[Reading], object], min_duration: timedelta
) -> Iterator[Reading]:
    for _, group in groupby(readings, get_value):
        run = list(group)
        if len(run) >= MIN_STUCK_READING_COUNT and run[-1].at - run[0].at >= min_duration:
            yield from run


def find_stuck_readings(readings: Sequence[Reading], *, is_paddy: bool) -> Iterator[Reading]:
    yield from find_constant_runs(
        [reading for reading in readings if reading.temp_c is not None],
        lambda reading: (reading.moisture_pct, reading.temp_c),
        MIN_FROZEN_OUTPUT_DURATION,
    )
    for reading in find_constant_runs(
        readings, lambda reading: reading.moisture_pct, MIN_STUCK_MOISTURE_DURATION
    ):
        if not (is_paddy and reading.moisture_pct > SATURATED_MOISTURE_PCT):
            yield reading


def screen_readings(
    readings: Sequence[Reading], soil_type: SoilType, *, is_paddy: bool = False
) -> dict[datetime, ExclusionReason]:
    """Return the reason, by time, for each of readings that is excluded.

    readings are in time order. Where several reasons apply, the last one below is reported,
    because it tells the farmer best what to do.
    """
    readings_by_reason = {
        ExclusionReason.STUCK: list(find_stuck_readings(readings, is_paddy=is_paddy)),
        ExclusionReason.IMPLAUSIBLE: [*find_spikes(readings), *filter(is_out_of_range, readings)],
        ExclusionReason.OUT_OF_SOIL: [
            reading for reading in readings if is_out_of_soil(reading, soil_type)
        ],
    }
    return {
        reading.at: reason for reason, matches in readings_by_reason.items() for reading in matches
    }
