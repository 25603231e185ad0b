import pytest

from dosefolio.auth.destinations import normalize_destination
from dosefolio.auth.schemas import Channel
from dosefolio.errors import ApiError


@pytest.mark.parametrize(
    "text",
    ["user@example.com", " User@Example.COM\n", "user @ example. com", "\u200euser@example.com"],
)
def test_email_is_normalized(text):
    assert normalize_destination(Channel.EMAIL, text) == "user@example.com"


@pytest.mark.parametrize(
    ("text", "region_code", "expected"),
    [
        ("07700 900123", "GB", "+447700900123"),
        ("07700-900-123", "gb", "+447700900123"),
        ("+44 (0)7700 900123", "US", "+447700900123"),
        ("0044 7700 900123", "DE", "+447700900123"),
        ("\u202a+44 7700 900123\u202c", None, "+447700900123"),
        ("(202) 555-0143", "US", "+12025550143"),
        ("९८७६५ 43210", "IN", "+919876543210"),
    ],
)
def test_phone_number_is_normalized_to_e164(text, region_code, expected):
    assert normalize_destination(Channel.PHONE, text, region_code) == expected


@pytest.mark.parametrize(
    ("channel", "text", "region_code"),
    [
        (Channel.EMAIL, "", None),
        (Channel.EMAIL, "user@example", None),
        (Channel.EMAIL, "user@example.com\r\nBcc: other@example.com", None),
        (Channel.PHONE, "07700 900123", None),
        (Channel.PHONE, "07700 900123", "ZZ"),
        (Channel.PHONE, "555-0143", "US"),
        (Channel.PHONE, "user@example.com", "GB"),
    ],
)
def test_incomplete_or_ambiguous_destination_is_refused(channel, text, region_code):
    with pytest.raises(ApiError) as error:
        normalize_destination(channel, text, region_code)

    assert error.value.code == "invalid_destination"


def test_code_request_returns_the_normalized_destination(api):
    response = api.send_code_request("07700 900123", regionCode="GB")

    assert response.json() == {"destination": "+447700900123"}
