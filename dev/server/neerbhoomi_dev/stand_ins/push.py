"""Prints push notifications in place of sending them."""

from collections import deque
from collections.abc import Sequence

from neerbhoomi.providers.push import PushMessage, PushOutcome, PushSender, PushTicket

MAX_KEPT_MESSAGES = 1_000


class StandInPushSender(PushSender):
    def __init__(self) -> None:
        self.recent_messages: deque[PushMessage] = deque(maxlen=MAX_KEPT_MESSAGES)

    def send_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        self.recent_messages.extend(messages)
        for message in messages:
            print(f"Push: {message.title} | {message.body}", flush=True)
        return [PushTicket(PushOutcome.ACCEPTED) for _ in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushOutcome]:
        return dict.fromkeys(ticket_ids, PushOutcome.ACCEPTED)
