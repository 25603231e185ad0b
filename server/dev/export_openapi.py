"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.senders import FakeCodeSender
from dev.settings import SERVER_DIRECTORY, DevSettings
from dosefolio.app import create_app
from dosefolio.live.schemas import LiveAuthentication, LiveUpdate

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    sender = FakeCodeSender()
    document = create_app(DevSettings(), sender, sender).openapi()
    # OpenAPI cannot describe a WebSocket route, so FastAPI leaves its messages out.
    for message_model in (LiveAuthentication, LiveUpdate):
        document["components"]["schemas"][message_model.__name__] = (
            message_model.model_json_schema()
        )
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
