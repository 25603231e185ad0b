import secrets
import unicodedata

from dosefolio.hashing import compute_keyed_hash
from dosefolio.settings import Settings

# Consonants only: the code cannot be mistaken for a sign-in code and spells no word.
ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"


def generate_family_code() -> str:
    letters = "".join(secrets.choice(ALPHABET) for _ in range(8))
    return f"{letters[:4]}-{letters[4:]}"


def hash_family_code(settings: Settings, code: str) -> bytes:
    """Ignore case, spaces and punctuation in `code`."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())
    return compute_keyed_hash(settings, "family_code", "".join(characters))
