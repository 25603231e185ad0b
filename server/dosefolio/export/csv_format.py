import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Sequence
from decimal import Decimal

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Where the list separator is a semicolon, a spreadsheet ignores the quotes of a comma-separated
# file and starts a new cell after each semicolon, tab or line break.
EMBEDDED_FORMULA_START = re.compile(r"""(?<=[;\t\r\n])(?=[ "]*[=+\-@])""")


def render_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([_format_cell(value) for value in row] for row in rows)
    # Without the byte order mark, Excel reads accented letters in a legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def format_quantity(quantity: Decimal) -> str:
    return f"{quantity.normalize():f}"


def _format_cell(value: object) -> object:
    if isinstance(value, str):
        return _escape_formulas(value)
    if isinstance(value, Decimal | float):
        return format_quantity(Decimal(str(value)))
    return value


def _escape_formulas(text: str) -> str:
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return EMBEDDED_FORMULA_START.sub("'", f"'{text}" if is_formula else text)
