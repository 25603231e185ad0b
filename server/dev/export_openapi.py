"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dosefolio.app import create_app
from dosefolio.live.schemas import LiveAuthentication, LiveUpdate

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    document = create_app().openapi()
    # OpenAPI cannot describe a WebSocket route, so FastAPI leaves its messages out.
    for message_model in (LiveAuthentication, LiveUpdate):
        document["components"]["schemas"][message_model.__name__] = (
            message_model.model_json_schema()
        )
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
