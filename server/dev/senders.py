import logging
from collections import deque
from dataclasses import dataclass

MAX_SENT_CODES = 200

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentCode:
    destination: str
    code: str


class FakeCodeSender:
    """Logs each code instead of sending it. `sent_codes` holds the newest first."""

    def __init__(self) -> None:
        self.sent_codes: deque[SentCode] = deque(maxlen=MAX_SENT_CODES)

    async def send_code(self, destination: str, code: str) -> None:
        self.sent_codes.appendleft(SentCode(destination, code))
        logger.info("Sign-in code for %s: %s", destination, code)
