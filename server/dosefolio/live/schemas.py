from uuid import UUID

from dosefolio.auth.schemas import Token
from dosefolio.schemas import ApiModel


class LiveAuthentication(ApiModel):
    """The client's first message on the WebSocket `/live`.

    The server closes with code 4401 when the token is invalid or expires, or its session ends.
    """

    access_token: Token


class LiveUpdate(ApiModel):
    """The server's message on `/live`: one per member after authentication, then one per change.

    A link change, claim, removal or peer sync can repeat a known `version`.
    """

    member_id: UUID
    version: int
