"""Patch detection on real Sentinel-2 series.

The series have no record of what ailed the crops, so no diagnosis can be scored. A patch of the
ground can be told from noise, though: the next clear pass shows it again. A green scene is a
trusted one whose mean NDVI is in the healthy class.
"""

import json
from collections.abc import Mapping
from datetime import timedelta
from itertools import pairwise
from pathlib import Path
from statistics import fmean
from uuid import uuid4

from evaluation.satellite_series import get_pass_date, measure_series
from neerbhoomi.advice.insights.patches import SceneZones
from neerbhoomi.advice.insights.zone_grid import ZoneGrid
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.satellite.confirmation import classify_drops
from neerbhoomi.satellite.encoding import decode_means, encode_values
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value
from neerbhoomi.satellite.masks import CLOUD_MARGIN_PIXELS
from neerbhoomi.satellite.measurement import FieldMeasurement
from neerbhoomi_dev.measurements import Measurement

MAX_PASS_INTERVAL = timedelta(days=15)


def list_green_scenes(passes: Mapping[str, FieldMeasurement], grid: ZoneGrid) -> list[SceneZones]:
    values_by_date = {
        get_pass_date(key): encode_values(item.values)
        for key, item in passes.items()
        if item.values
    }
    ndvi_means = [decode_means(values)[IndexName.NDVI] for values in values_by_date.values()]
    rows = zip(values_by_date.items(), ndvi_means, classify_drops(ndvi_means), strict=True)
    return [
        SceneZones(ClearScene(uuid4(), day, 0, decode_means(values), status, values), grid)
        for (day, values), ndvi, status in rows
        if status.is_trusted and classify_value(IndexName.NDVI, ndvi) is ZoneClass.HEALTHY
    ]


def evaluate(data_directory: Path) -> list[Measurement]:
    directory = data_directory / "sentinel2" / "time_series"
    series = measure_series(directory, CLOUD_MARGIN_PIXELS)
    scenes, repetitions = [], []
    for feature in json.loads((directory / "fields.geojson").read_text())["features"]:
        grid = ZoneGrid(feature["geometry"], build_zones(feature["geometry"]))
        field_scenes = list_green_scenes(series[feature["properties"]["field_id"]], grid)
        scenes += field_scenes
        repetitions += [
            any(signs)
            for scene, next_scene in pairwise(field_scenes)
            if next_scene.date - scene.date <= MAX_PASS_INTERVAL
            for zone_ids in scene.find_patches()
            if (signs := next_scene.find_signs(zone_ids)) is not None
        ]

    signs_by_scene = [list(scene.find_patches().values()) for scene in scenes]
    all_signs = [signs for scene_signs in signs_by_scene for signs in scene_signs]
    return [
        Measurement("Green scenes", len(scenes)),
        Measurement("Green scenes with a patch", sum(map(bool, signs_by_scene))),
        Measurement("Patches", len(all_signs)),
        Measurement("Patches with dry leaves", sum(signs.is_dry for signs in all_signs)),
        Measurement("Patches with pale leaves", sum(signs.is_pale for signs in all_signs)),
        Measurement("Patches with another green scene within 15 days", len(repetitions)),
        Measurement("Of those, seen again", 100 * fmean(repetitions), "%"),
    ]
