from neerbhoomi.settings import Settings


class SatelliteProvider:
    pass


def create_satellite_provider(settings: Settings) -> SatelliteProvider:
    return SatelliteProvider()
