import asyncio
from collections import deque

import pytest

from dosefolio.auth.senders import CodeDeliveryError
from dosefolio.auth.sms import SmsGatewayCodeSender, SmsGatewaySettings
from tests.delivery_servers import REJECTED_PHONE, run_sms_gateway


@pytest.fixture
def gateway():
    with run_sms_gateway(deque()) as gateway:
        yield gateway


def send_code(gateway, destination="+447700900123", **settings):
    sender = SmsGatewayCodeSender(SmsGatewaySettings(url=gateway.url, **settings))
    asyncio.run(sender.send_code(destination, "042917"))


def test_posts_the_number_and_the_text(gateway, ca_bundle):
    send_code(gateway, ca_bundle=ca_bundle)

    [request] = gateway.requests
    assert request["body"] == {
        "to": "+447700900123",
        "text": "042917 is your Dosefolio code. It works for 10 minutes. Do not share it.",
    }


def test_authenticates_with_the_configured_token(gateway, ca_bundle):
    send_code(gateway, ca_bundle=ca_bundle, token="gateway-token")

    assert gateway.requests[0]["authorization"] == "Bearer gateway-token"


def test_error_omits_the_number_that_the_gateway_quotes(gateway, ca_bundle):
    with pytest.raises(CodeDeliveryError, match=r"^SMS gateway returned status=400$"):
        send_code(gateway, REJECTED_PHONE, ca_bundle=ca_bundle)


def test_refuses_an_untrusted_certificate(gateway):
    with pytest.raises(CodeDeliveryError, match="ConnectError"):
        send_code(gateway)

    assert gateway.requests == []
