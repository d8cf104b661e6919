"""What differs between two clear scenes."""

from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import INDEX_SCALES, IndexName

# Of an index's range; 0.05 of NDVI. Viewing angle and atmosphere cause smaller differences.
NOTABLE_CHANGE_FRACTION = 1 / 15


class ChangeDirection(StrEnum):
    ROSE = "rose"
    STEADY = "steady"
    FELL = "fell"


class IndexChange(NamedTuple):
    previous_mean: float
    direction: ChangeDirection
    # Only zones that are clear in both scenes.
    risen_zone_ids: list[int]
    fallen_zone_ids: list[int]


def classify_change(
    index_name: IndexName, previous_value: float | None, value: float | None
) -> ChangeDirection:
    scale = INDEX_SCALES[index_name]
    min_change = NOTABLE_CHANGE_FRACTION * abs(scale.dense - scale.bare)
    if previous_value is None or value is None or abs(value - previous_value) < min_change:
        return ChangeDirection.STEADY
    return ChangeDirection.ROSE if value > previous_value else ChangeDirection.FELL


def compare_scenes(index_name: IndexName, previous: ClearScene, scene: ClearScene) -> IndexChange:
    zone_ids: dict[ChangeDirection, list[int]] = {direction: [] for direction in ChangeDirection}
    pairs = zip(previous.zone_values[index_name], scene.zone_values[index_name], strict=True)
    for zone_id, (previous_value, value) in enumerate(pairs):
        zone_ids[classify_change(index_name, previous_value, value)].append(zone_id)
    return IndexChange(
        previous_mean=previous.means[index_name],
        direction=classify_change(index_name, previous.means[index_name], scene.means[index_name]),
        risen_zone_ids=zone_ids[ChangeDirection.ROSE],
        fallen_zone_ids=zone_ids[ChangeDirection.FELL],
    )
