from neerbhoomi.providers.copernicus import SatelliteProvider
from neerbhoomi.settings import Settings


def choose_satellite_provider(settings: Settings) -> SatelliteProvider:
    return None
