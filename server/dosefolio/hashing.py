import hmac

from dosefolio.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    """Hash a guessable value, so that a database dump alone does not reveal it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")
