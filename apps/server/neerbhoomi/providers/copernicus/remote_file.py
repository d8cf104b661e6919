"""A band file that is downloaded as far as it is read."""

import io
import math
import tempfile
from http import HTTPStatus

import requests

from neerbhoomi.providers.copernicus.downloads import Downloader
from neerbhoomi.providers.copernicus.products import BandFile
from neerbhoomi.providers.copernicus.transport import get_origin, iterate_body
from neerbhoomi.providers.errors import ProviderError

CHUNK_BYTE_COUNT = 256 * 1024
RANGE_REFUSALS = (HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE, HTTPStatus.NOT_IMPLEMENTED)


class RemoteFile:
    """Chunks are kept in an unnamed file, which the system removes even if the worker is killed."""

    def __init__(self, downloader: Downloader, file: BandFile, *, uses_ranges: bool) -> None:
        self.byte_count = file.byte_count
        # GDAL cannot pass an exception on, and can take a short read for the end of the image.
        self.error: Exception | None = None
        self._downloader = downloader
        self._url = file.url
        self._uses_ranges = uses_ranges
        self._missing_chunks = set(range(math.ceil(file.byte_count / CHUNK_BYTE_COUNT)))
        self._storage = tempfile.TemporaryFile()  # noqa: SIM115

    def close(self) -> None:
        self._storage.close()

    def read_bytes(self, start: int, end: int) -> bytes:
        """Return the bytes from start up to end. After a failure, set error and return none."""
        if self.error or start >= end:
            return b""
        chunks = range(start // CHUNK_BYTE_COUNT, math.ceil(end / CHUNK_BYTE_COUNT))
        try:
            if missing_chunks := self._missing_chunks.intersection(chunks):
                self._download_chunks(range(min(missing_chunks), max(missing_chunks) + 1))
            self._storage.seek(start)
            return self._storage.read(end - start)
        except Exception as error:
            self.error = error
            return b""

    def _download_chunks(self, chunks: range) -> None:
        start = chunks.start * CHUNK_BYTE_COUNT
        end = min(chunks.stop * CHUNK_BYTE_COUNT, self.byte_count)
        headers = {"Range": f"bytes={start}-{end - 1}"} if self._uses_ranges else {}
        with self._downloader.open_download(self._url, headers) as response:
            if response.status_code == HTTPStatus.OK:
                self._store_body(response, 0, self.byte_count)
                self._missing_chunks.clear()
                return
            if response.status_code == HTTPStatus.PARTIAL_CONTENT:
                expected_range = f"bytes {start}-{end - 1}/{self.byte_count}"
                if response.headers.get("Content-Range") != expected_range:
                    raise ProviderError(f"Content-Range is not {expected_range}")
                self._store_body(response, start, end)
                self._missing_chunks.difference_update(chunks)
                return
            if not self._uses_ranges or response.status_code not in RANGE_REFUSALS:
                origin = get_origin(response.url)
                raise ProviderError(f"a band file at {origin} answered {response.status_code}")
        self._uses_ranges = False
        self._download_chunks(chunks)

    def _store_body(self, response: requests.Response, start: int, end: int) -> None:
        self._storage.seek(start)
        byte_count = sum(map(self._storage.write, iterate_body(response, end - start)))
        if byte_count != end - start:
            raise ProviderError(f"a band file sent {byte_count} of {end - start} bytes")


class RemoteFileStream(io.RawIOBase):
    """A position in a RemoteFile. GDAL opens and closes a file several times."""

    def __init__(self, file: RemoteFile) -> None:
        self._file = file
        self._position = 0

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        origins = {io.SEEK_SET: 0, io.SEEK_CUR: self._position, io.SEEK_END: self._file.byte_count}
        self._position = origins[whence] + offset
        return self._position

    def read(self, size: int = -1) -> bytes:
        end = self._file.byte_count if size < 0 else self._position + size
        content = self._file.read_bytes(self._position, min(end, self._file.byte_count))
        self._position += len(content)
        return content
