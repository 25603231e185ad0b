from typing import Protocol


class CodeDeliveryError(Exception):
    """A code could not be sent. The message must contain neither destination nor code."""


class CodeSender(Protocol):
    async def send_code(self, destination: str, code: str) -> None:
        """Deliver `code`, or raise CodeDeliveryError."""
