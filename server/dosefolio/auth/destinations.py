import unicodedata

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from dosefolio.auth.schemas import Channel
from dosefolio.errors import ApiError, ErrorCode


def normalize_destination(channel: Channel, text: str, region_code: str | None = None) -> str:
    """Return a lower-case e-mail address or an E.164 phone number."""
    # Text pasted from a contacts app carries invisible direction marks (category Cf).
    compact_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )
    if channel is Channel.EMAIL:
        return _normalize_email(compact_text)
    return _normalize_phone(compact_text, region_code)


def _normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        message = "destination is not an e-mail address."
        raise ApiError(ErrorCode.INVALID_DESTINATION, message) from None


def _normalize_phone(text: str, region_code: str | None) -> str:
    error = ApiError(ErrorCode.INVALID_DESTINATION, "destination is not a complete phone number.")
    try:
        number = phonenumbers.parse(text, region_code.upper() if region_code else None)
    except phonenumbers.NumberParseException:
        raise error from None
    # is_valid_number would refuse ranges allocated after the library's release.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
