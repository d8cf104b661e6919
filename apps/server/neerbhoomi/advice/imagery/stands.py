"""A part of the crop with its anomalies, and its identity from one pass to the next."""

from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum

from neerbhoomi.advice.imagery.anomalies import MIN_LEAF_WATER_DEFICIT, IndexAnomalies, IndexValues
from neerbhoomi.field_checks.history import LoggedInspection
from neerbhoomi.field_checks.models import InspectionOutcome

# A patch gains or loses a zone between passes by pixel alignment alone.
MIN_TREND_RATIO = 1.5


class Trend(StrEnum):
    NEW = "new"
    GROWING = "growing"
    STEADY = "steady"
    RECOVERING = "recovering"
    GONE = "gone"


@dataclass(frozen=True)
class Stand:
    """The crop of one patch, or of the whole field outside its patches."""

    zone_ids: tuple[int, ...]
    values: IndexValues
    # What a patch is compared with. None for the whole field.
    reference: IndexValues | None
    anomalies: IndexAnomalies
    # Area times deficit. Only its ratio between two passes has a meaning.
    magnitude: float
    # Whether a zone's class is stressed on any index.
    is_stressed: bool
    # The last scene in which the stand was clearly greener.
    greener_date: date | None
    # Whether dry or pale leaves would have shown, so that their absence is evidence.
    has_readable_leaves: bool
    # Together, the identity of the stand within its season.
    first_seen_date: date
    first_zone_id: int
    # When the stand appeared or became stressed. An earlier inspection does not settle it.
    escalation_date: date
    trend: Trend = Trend.NEW
    inspection: LoggedInspection | None = None

    @property
    def is_patch(self) -> bool:
        return self.reference is not None

    @property
    def is_dismissed(self) -> bool:
        outcome = self.inspection.outcome if self.inspection else None
        return outcome is InspectionOutcome.NOTHING_WRONG

    @property
    def has_wet_ground(self) -> bool:
        """Wetter than so thin a canopy can be: the satellite sees wet ground through it."""
        if self.reference is None or not self.anomalies.is_thin:
            return False
        excess = self.values.leaf_water_residual - self.reference.leaf_water_residual
        return excess >= MIN_LEAF_WATER_DEFICIT


def classify_trend(previous: Stand, stand: Stand) -> Trend:
    if stand.magnitude >= MIN_TREND_RATIO * previous.magnitude:
        return Trend.GROWING
    is_smaller = previous.magnitude >= MIN_TREND_RATIO * stand.magnitude
    return Trend.RECOVERING if is_smaller else Trend.STEADY


def inherit_cause(previous: Stand, stand: Stand) -> Stand:
    """Keep the anomalies of a patch that has been thin, and nothing else, from the start.

    A low NDWI or NDRE there comes from the ground between the plants, and changes with each shower.
    """
    is_gap = previous.anomalies == IndexAnomalies(is_thin=True) and not previous.greener_date
    if not stand.is_patch or not is_gap:
        return replace(stand, greener_date=previous.greener_date or stand.greener_date)
    return replace(
        stand,
        anomalies=previous.anomalies,
        greener_date=None,
        has_readable_leaves=stand.has_readable_leaves and stand.anomalies == previous.anomalies,
    )


def inherit_identity(previous: Stand, stand: Stand) -> Stand:
    is_escalated = stand.is_stressed and not previous.is_stressed
    return replace(
        inherit_cause(previous, stand),
        first_seen_date=previous.first_seen_date,
        first_zone_id=previous.first_zone_id,
        escalation_date=stand.escalation_date if is_escalated else previous.escalation_date,
        trend=classify_trend(previous, stand),
    )
