"""Accuracy of the satellite pipeline on real Sentinel-2 data.

An alarm is a fall of 0.15 or more in the NDVI that advice rests on. It is false when the next clear
pass regains at least half of the fall, and lasting otherwise. The bare rule takes every pass with
40 % cloud or less at face value, and masks cloud without a margin.
"""

from collections.abc import Iterator, Mapping
from datetime import date, timedelta
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import numpy as np

from evaluation.csv_rows import read_rows
from evaluation.satellite_product import evaluate_product, parse_recorded_items
from evaluation.satellite_series import MeasuredSeries, get_pass_date, measure_series
from neerbhoomi.satellite.confirmation import classify_drops
from neerbhoomi.satellite.indices import IndexName, estimate_index
from neerbhoomi.satellite.masks import CLOUD_MARGIN_PIXELS
from neerbhoomi.satellite.next_pass import predict_next_pass
from neerbhoomi_dev.measurements import Measurement

ALARM_DROP = 0.15
# In the order of IndexName.
EXPECTED_COLUMNS = ("ndvi", "ndwi_b8a", "ndre_b8a", "savi", "msi_b8a")

type NdviSeries = Mapping[date, float]


class Alarm(NamedTuple):
    date: date
    previous_ndvi: float
    ndvi: float


def compare_indices(directory: Path, series: MeasuredSeries) -> Iterator[Measurement]:
    all_rows = read_rows(directory / "expected_indices.csv")
    rows = [row for row in all_rows if float(row["cloud_pct"]) == 0 and row["ndvi"]]
    errors = [
        np.abs(values.means - [float(row[column]) for column in EXPECTED_COLUMNS])
        for row in rows
        if (values := series[row["field_id"]][row["timestamp"]].values)
    ]
    yield Measurement("Cloud-free field dates that give a scene", len(errors), minimum=len(rows))
    for name, error in zip(IndexName, np.max(errors, axis=0), strict=True):
        yield Measurement(f"Largest {name.upper()} error on those dates", error, maximum=0.01)


def list_ndvi_series(series: MeasuredSeries) -> list[NdviSeries]:
    return [
        {get_pass_date(key): item.values.means[0] for key, item in passes.items() if item.values}
        for passes in series.values()
    ]


def replay_confirmation(observed: NdviSeries) -> NdviSeries:
    """Return the newest trusted NDVI after each pass, knowing only the passes up to that one."""
    trusted = {}
    for count, day in enumerate(observed, start=1):
        known = list(observed.values())[:count]
        pairs = zip(known, classify_drops(known), strict=True)
        trusted[day] = [ndvi for ndvi, status in pairs if status.is_trusted][-1]
    return trusted


def list_alarms(ndvi_by_date: NdviSeries) -> list[Alarm]:
    return [
        Alarm(day, previous_ndvi, ndvi)
        for (_, previous_ndvi), (day, ndvi) in pairwise(ndvi_by_date.items())
        if previous_ndvi - ndvi >= ALARM_DROP
    ]


def shows_drop(alarm: Alarm, ndvi: float) -> bool:
    return ndvi < (alarm.previous_ndvi + alarm.ndvi) / 2


def split_alarms(basis: NdviSeries, observed: NdviSeries) -> tuple[list[Alarm], list[Alarm]]:
    """Return the false and the lasting alarms. One on the last pass is neither."""
    next_ndvi = {day: observed[next_day] for day, next_day in pairwise(observed)}
    alarms = [alarm for alarm in list_alarms(basis) if alarm.date in next_ndvi]
    lasting = [alarm for alarm in alarms if shows_drop(alarm, next_ndvi[alarm.date])]
    return [alarm for alarm in alarms if alarm not in lasting], lasting


def count_delay(alarm: Alarm, bare: NdviSeries, trusted: NdviSeries) -> int:
    """Return how many of the bare rule's clear passes go by until the trusted NDVI shows alarm."""
    dates = (day for day, ndvi in trusted.items() if day >= alarm.date and shows_drop(alarm, ndvi))
    shown_date = next(dates, date.max)
    return sum(alarm.date < day <= shown_date for day in bare)


def compare_alarms(bare_series: MeasuredSeries, series: MeasuredSeries) -> list[Measurement]:
    bare_count = margin_count = guarded_count = 0
    delays = []
    for bare, observed in zip(list_ndvi_series(bare_series), list_ndvi_series(series), strict=True):
        trusted = replay_confirmation(observed)
        false_alarms, lasting_alarms = split_alarms(bare, bare)
        bare_count += len(false_alarms)
        margin_count += len(split_alarms(observed, observed)[0])
        guarded_count += len(split_alarms(trusted, observed)[0])
        delays += [count_delay(alarm, bare, trusted) for alarm in lasting_alarms]
    return [
        Measurement("False alarms: bare 40 % rule", bare_count),
        Measurement("False alarms: with the margin", margin_count),
        Measurement("False alarms: margin and confirmation", guarded_count, maximum=bare_count / 2),
        Measurement("Lasting drops", len(delays)),
        Measurement("Longest delay of a lasting drop", max(delays), "passes", maximum=1),
    ]


def score_next_pass(series: MeasuredSeries) -> Measurement:
    site_dates = {tuple(sorted(set(map(get_pass_date, passes)))) for passes in series.values()}
    hits = [
        predict_next_pass(dates[:count], dates[count - 1] + timedelta(days=1)) == dates[count]
        for dates in site_dates
        for count in range(1, len(dates))
    ]
    return Measurement("Next acquisition predicted to the day", 100 * sum(hits) / len(hits), "%")


def score_expected_indices(series: MeasuredSeries) -> Iterator[Measurement]:
    scenes = [item.values for passes in series.values() for item in passes.values() if item.values]
    errors = [
        scene.means - [estimate_index(name, scene.means[0]) for name in IndexName]
        for scene in scenes
    ]
    for name, rmse in zip(IndexName, np.sqrt(np.mean(np.square(errors), axis=0)), strict=True):
        if name is not IndexName.NDVI:
            yield Measurement(f"RMSE of the {name.upper()} that the chart expects from NDVI", rmse)


def evaluate(data_directory: Path) -> list[Measurement]:
    directory = data_directory / "sentinel2" / "time_series"
    series = measure_series(directory, CLOUD_MARGIN_PIXELS)
    return [
        parse_recorded_items(data_directory),
        *evaluate_product(data_directory),
        *compare_indices(directory, series),
        *compare_alarms(measure_series(directory, margin_pixels=0), series),
        score_next_pass(series),
        *score_expected_indices(series),
    ]
