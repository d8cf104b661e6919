"""Prints one-time codes in place of sending them."""


class StandInCodeSender:
    def __init__(self) -> None:
        self.last_code_by_phone: dict[str, str] = {}

    def send_code(self, phone: str, code: str) -> None:
        self.last_code_by_phone[phone] = code
        print(f"Code for {phone}: {code}", flush=True)

    def verify_login(self) -> None:
        """There is no gateway to log in to."""
