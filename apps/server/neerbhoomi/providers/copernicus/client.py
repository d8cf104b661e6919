"""The client of the Copernicus Data Space Ecosystem."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import date

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.infrastructure.settings import Settings, require_setting
from neerbhoomi.providers.copernicus.downloads import Downloader
from neerbhoomi.providers.copernicus.jp2_reader import Jp2ProductReader
from neerbhoomi.providers.copernicus.products import Band, BandReader, Bounds, Product
from neerbhoomi.providers.copernicus.remote_file import RemoteFile
from neerbhoomi.providers.copernicus.stac import search_catalogue
from neerbhoomi.providers.copernicus.tokens import LoginPausedError, TokenSource
from neerbhoomi.providers.errors import ProviderRateLimitError, count_provider_errors

# A quarter of a tile. From here on, one request for the file costs less than one per block.
FULL_DOWNLOAD_BLOCK_COUNT = 30
# Many small requests can draw 429 where a few large ones do not.
FULL_DOWNLOAD_RATE_LIMIT_COUNT = 2


class CopernicusClient:
    def __init__(self, settings: Settings) -> None:
        tokens = TokenSource(
            settings.copernicus_token_url,
            require_setting(settings.copernicus_username, "COPERNICUS_USERNAME"),
            require_setting(settings.copernicus_password, "COPERNICUS_PASSWORD"),
        )
        self._downloader = Downloader(tokens, settings.copernicus_download_origins)
        self._stac_url = settings.copernicus_stac_url.rstrip("/")
        self._consecutive_rate_limit_count = 0

    @count_provider_errors(ProviderName.COPERNICUS)
    def search_products(self, bounds: Bounds, first_date: date) -> list[Product]:
        return search_catalogue(self._stac_url, bounds, first_date)

    @contextmanager
    def open_product(self, product: Product, block_count: int) -> Iterator[BandReader]:
        uses_ranges = (
            block_count < FULL_DOWNLOAD_BLOCK_COUNT
            and self._consecutive_rate_limit_count < FULL_DOWNLOAD_RATE_LIMIT_COUNT
        )

        def open_file(band: Band) -> RemoteFile:
            return RemoteFile(self._downloader, product.files[band], uses_ranges=uses_ranges)

        try:
            with (
                count_provider_errors(ProviderName.COPERNICUS),
                closing(Jp2ProductReader(product, open_file)) as reader,
            ):
                yield reader
        except LoginPausedError:
            raise
        except ProviderRateLimitError:
            self._consecutive_rate_limit_count += 1
            raise
        self._consecutive_rate_limit_count = 0
