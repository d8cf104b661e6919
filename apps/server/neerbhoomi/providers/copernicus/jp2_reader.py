"""Reading of JPEG 2000 bands block by block, so that each block is decoded once."""

import logging
import math
from collections.abc import Callable, Iterator
from contextlib import ExitStack, closing, contextmanager
from functools import lru_cache

import numpy as np
import rasterio
from numpy.typing import NDArray
from rasterio.errors import RasterioError

from neerbhoomi.providers.copernicus.products import NODATA_VALUE, Band, PixelWindow, Product
from neerbhoomi.providers.copernicus.remote_file import RemoteFile, RemoteFileStream
from neerbhoomi.providers.errors import ProviderError

GDAL_OPTIONS = {
    # With more threads, a failed read returns wrong pixels and raises nothing.
    "GDAL_NUM_THREADS": "1",
    "GDAL_DISABLE_READDIR_ON_OPEN": "EMPTY_DIR",
    # In bytes. Decoded blocks are cached here instead.
    "GDAL_CACHEMAX": 16 * 1024 * 1024,
}
# Fields arrive from north to south, and one can reach into the rows above and below its own.
CACHED_BLOCK_ROW_COUNT = 3
MAX_NEGATIVE_FRACTION = 0.25

logger = logging.getLogger(__name__)


def split_at_blocks(
    start: int, length: int, block_length: int, image_length: int
) -> Iterator[tuple[int, slice, slice]]:
    """For one axis of a window, yield a block's index, its part and that part of the window."""
    low, end = max(0, start), min(image_length, start + length)
    while low < end:
        index, offset = divmod(low, block_length)
        high = min(end, (index + 1) * block_length)
        yield index, slice(offset, offset + high - low), slice(low - start, high - start)
        low = high


class Jp2Band:
    def __init__(self, product: Product, band: Band, file: RemoteFile, stack: ExitStack) -> None:
        """Open file as band of product. Closing stack releases the dataset and its blocks."""
        self._name = f"{band}.jp2"
        self._file = file
        self._zero_reflectance_value = -product.files[band].offset / product.files[band].scale
        with self._raise_read_faults():
            self._dataset = stack.enter_context(
                rasterio.open(self._name, driver="JP2OpenJPEG", opener=self._open_stream)
            )
        grid, size = product.grid, band.pixel_size_m
        if self._dataset.transform[:6] != (size, 0, grid.west, 0, -size, grid.north):
            raise ProviderError(f"{self._name} is not on the grid of its STAC item")
        blocks_per_row = math.ceil(self._dataset.width / self._dataset.block_shapes[0][1])
        self._get_block = lru_cache(CACHED_BLOCK_ROW_COUNT * blocks_per_row)(self.decode_block)
        stack.callback(self._get_block.cache_clear)

    def read_window(self, window: PixelWindow) -> NDArray[np.uint16]:
        """Return window, which is in this band's own pixels."""
        block_height, block_width = self._dataset.block_shapes[0]
        height, width = self._dataset.shape
        row_parts = split_at_blocks(window.row, window.height, block_height, height)
        column_parts = list(split_at_blocks(window.column, window.width, block_width, width))
        values = np.full((window.height, window.width), NODATA_VALUE, np.uint16)
        for row_index, block_rows, rows in row_parts:
            for column_index, block_columns, columns in column_parts:
                block = self._get_block(row_index, column_index)
                values[rows, columns] = block[block_rows, block_columns]
        return values

    def decode_block(self, row_index: int, column_index: int) -> NDArray[np.uint16]:
        with self._raise_read_faults():
            window = self._dataset.block_window(1, row_index, column_index)
            block: NDArray[np.uint16] = self._dataset.read(window=window, out_dtype=np.uint16)[0]
        is_negative = (block != NODATA_VALUE) & (block < round(self._zero_reflectance_value))
        if np.count_nonzero(is_negative) > MAX_NEGATIVE_FRACTION * block.size:
            logger.warning("%s has much negative reflectance; check raster:offset", self._name)
        return block

    def _open_stream(self, path: str, mode: str = "rb") -> RemoteFileStream:
        if path != self._name:
            raise FileNotFoundError(path)
        return RemoteFileStream(self._file)

    @contextmanager
    def _raise_read_faults(self) -> Iterator[None]:
        try:
            yield
        except RasterioError:
            raise self._file.error or ProviderError(f"{self._name} cannot be decoded") from None
        if self._file.error:
            raise self._file.error


class Jp2ProductReader:
    """Opens a band when it is first read, so that an unneeded band is never downloaded."""

    def __init__(self, product: Product, open_file: Callable[[Band], RemoteFile]) -> None:
        self._product = product
        self._open_file = open_file
        self._bands: dict[Band, Jp2Band] = {}
        self._stack = ExitStack()
        self._stack.enter_context(rasterio.Env(**GDAL_OPTIONS))

    def read_band(self, band: Band, window: PixelWindow) -> NDArray[np.uint16]:
        if band not in self._bands:
            file = self._stack.enter_context(closing(self._open_file(band)))
            self._bands[band] = Jp2Band(self._product, band, file, self._stack)
        return self._bands[band].read_window(window.scale_to_band(band))

    def close(self) -> None:
        self._stack.close()
