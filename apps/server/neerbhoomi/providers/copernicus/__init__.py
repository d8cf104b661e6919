from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.copernicus.client import CopernicusClient
from neerbhoomi.providers.copernicus.products import SatelliteProvider

__all__ = ["SatelliteProvider", "create_satellite_provider"]


def create_satellite_provider(settings: Settings) -> SatelliteProvider:
    return CopernicusClient(settings)
