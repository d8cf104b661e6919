"""The rule that one abrupt fall of NDVI, which missed haze can cause, awaits the next pass."""

from collections.abc import Sequence
from enum import StrEnum

ABRUPT_NDVI_DROP = 0.15
# A crop does not regain this fraction of a real loss from one pass to the next.
REVERSAL_FRACTION = 0.5


class DropStatus(StrEnum):
    NONE = "none"
    UNCONFIRMED = "unconfirmed"
    CONFIRMED = "confirmed"
    REVERSED = "reversed"

    @property
    def is_trusted(self) -> bool:
        return self in (DropStatus.NONE, DropStatus.CONFIRMED)


def classify_drop(previous_ndvi: float, ndvi: float, next_ndvi: float | None) -> DropStatus:
    drop = round(previous_ndvi - ndvi, 3)
    if drop < ABRUPT_NDVI_DROP:
        return DropStatus.NONE
    if next_ndvi is None:
        return DropStatus.UNCONFIRMED
    is_reversed = next_ndvi - ndvi >= REVERSAL_FRACTION * drop
    return DropStatus.REVERSED if is_reversed else DropStatus.CONFIRMED


def classify_drops(ndvi_means: Sequence[float]) -> list[DropStatus]:
    """Return a status for each of the ndvi_means of consecutive clear scenes."""
    previous_means = [*ndvi_means[:1], *ndvi_means[:-1]]
    return list(map(classify_drop, previous_means, ndvi_means, [*ndvi_means[1:], None]))
