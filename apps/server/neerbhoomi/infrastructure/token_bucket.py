"""A rate limit for the frames of a call's socket.

The limits package takes over a tenth of a core for the 4,000 checks a second of 200 calls.
"""

import time


class TokenBucket:
    def __init__(self, capacity: float, refill_per_second: float) -> None:
        self._capacity = capacity
        self._refill_per_second = refill_per_second
        self._token_count = capacity
        self._refilled_at = time.monotonic()

    def consume_tokens(self, count: float) -> bool:
        """Take count tokens, or return False if the bucket holds fewer."""
        now = time.monotonic()
        refill = (now - self._refilled_at) * self._refill_per_second
        self._token_count = min(self._capacity, self._token_count + refill)
        self._refilled_at = now
        if count > self._token_count:
            return False
        self._token_count -= count
        return True
