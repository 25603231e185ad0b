from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.senders import FakeCodeSender, SentCode
from dosefolio.app import create_app
from dosefolio.settings import Settings

LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: Settings) -> ASGIApp:
    sender = FakeCodeSender()
    app = create_app(settings, code_sender=sender, email_sender=sender)

    @app.get("/dev/codes", include_in_schema=False)
    async def list_sent_codes() -> list[SentCode]:
        return list(sender.sent_codes)

    # Wraps the whole app, so that the browser preview can read a 500 response too.
    return CORSMiddleware(
        app, allow_origin_regex=LOCALHOST_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
