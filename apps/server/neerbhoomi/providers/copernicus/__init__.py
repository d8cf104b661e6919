from neerbhoomi.providers.copernicus.client import CopernicusClient
from neerbhoomi.providers.copernicus.products import SatelliteProvider
from neerbhoomi.settings import Settings

__all__ = ["SatelliteProvider", "create_satellite_provider"]


def create_satellite_provider(settings: Settings) -> SatelliteProvider:
    return CopernicusClient(settings)
