"""One diagnosis from the satellite, the sensor, the weather and the irrigation log."""

from neerbhoomi.advice.insights.insight import Insight, build_insight

__all__ = ["Insight", "build_insight"]
