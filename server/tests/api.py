from dataclasses import dataclass

from httpx2 import Client

from dev.senders import FakeCodeSender
from tests.account import Account, read_json


def build_contact(destination):
    return {"channel": "email" if "@" in destination else "phone", "destination": destination}


@dataclass
class Api:
    """Calls one running app without an access token, and reads the codes that it sends."""

    client: Client
    sender: FakeCodeSender

    def send_code_request(self, destination, **fields):
        return self.client.post("/auth/code/request", json=build_contact(destination) | fields)

    def request_code(self, destination):
        read_json(self.send_code_request(destination))
        return self.sender.sent_codes[0].code

    def request_verification(self, destination):
        """Return a CodeVerification body with a fresh code."""
        return build_contact(destination) | {"code": self.request_code(destination)}

    def send_verification(self, destination, code):
        return self.client.post(
            "/auth/code/verify", json=build_contact(destination) | {"code": code}
        )

    def send_refresh(self, refresh_token):
        return self.client.post("/auth/refresh", json={"refreshToken": refresh_token})

    def sign_in(self, destination, display_name=None):
        result = read_json(self.send_verification(destination, self.request_code(destination)))
        account = Account(
            client=self.client,
            user_id=result["user"]["id"],
            destination=destination,
            access_token=result["tokens"]["accessToken"],
            refresh_token=result["tokens"]["refreshToken"],
        )
        if display_name:
            read_json(
                account.send_request("PATCH", "/users/me", json={"displayName": display_name})
            )
        return account

    def delete_account(self, account):
        verification = self.request_verification(account.destination)
        assert account.send_request("DELETE", "/users/me", json=verification).status_code == 204
