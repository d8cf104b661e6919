"""Authenticated requests for band files."""

from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import urljoin

import requests

from neerbhoomi.providers.copernicus.products import ProductNotFoundError
from neerbhoomi.providers.copernicus.tokens import TokenSource
from neerbhoomi.providers.copernicus.transport import get_origin, open_response
from neerbhoomi.providers.errors import ProviderError

# The first request, five redirects and one repeat with a renewed token.
MAX_REQUEST_COUNT = 7


@dataclass(frozen=True)
class Downloader:
    tokens: TokenSource
    trusted_origins: Collection[str]

    @contextmanager
    def open_download(self, url: str, headers: Mapping[str, str]) -> Iterator[requests.Response]:
        """Yield the final reply. requests would drop the token on a redirect to another host."""
        token = self.tokens.get_token()
        has_renewed_token = False
        for _ in range(MAX_REQUEST_COUNT):
            is_trusted = get_origin(url) in self.trusted_origins
            authorization = {"Authorization": f"Bearer {token}"} if is_trusted else {}
            request_headers = {"Accept-Encoding": "identity", **headers, **authorization}
            with open_response(requests.Request("GET", url, request_headers)) as response:
                if response.is_redirect:
                    url = urljoin(url, response.headers["Location"])
                    continue
                if response.status_code == HTTPStatus.NOT_FOUND:
                    raise ProductNotFoundError("a band file answered 404")
                is_token_rejected = is_trusted and response.status_code == HTTPStatus.UNAUTHORIZED
                if has_renewed_token or not is_token_rejected:
                    yield response
                    return
            # Outside the block above, since the renewal needs a connection slot of its own.
            token, has_renewed_token = self.tokens.get_token(rejected_token=token), True
        raise ProviderError(f"a band file was not reached in {MAX_REQUEST_COUNT} requests")
