import ast
import re
from datetime import date
from decimal import Decimal

import pytest

from dev.settings import SERVER_DIRECTORY
from porchlight.dates import format_date
from porchlight.money import format_amount

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "porchlight"
EXCLUDED_WORD_PATTERN = re.compile(r"\b(?:custod|violat|breach|disput|evidence|reject)\w*", re.IGNORECASE)


def list_string_literals(source):
    """Return the strings of a Python module other than its docstrings."""
    nodes = list(ast.walk(ast.parse(source)))
    docstrings = {node.value for node in nodes if isinstance(node, ast.Expr)}
    constants = [node.value for node in nodes if isinstance(node, ast.Constant) and node not in docstrings]
    return [value for value in constants if isinstance(value, str)]


def test_no_string_has_a_legal_or_adversarial_word():
    texts = [text for path in PACKAGE_DIRECTORY.rglob("*.py") for text in list_string_literals(path.read_bytes())]

    assert EXCLUDED_WORD_PATTERN.findall("\n".join(texts)) == []


def test_no_template_has_a_legal_or_adversarial_word():
    texts = [path.read_text(encoding="utf-8") for path in PACKAGE_DIRECTORY.rglob("*.html")]

    assert EXCLUDED_WORD_PATTERN.findall("\n".join(texts)) == []


def test_date_names_its_month():
    assert format_date(date(2027, 3, 1)) == "1 March 2027"


@pytest.mark.parametrize(
    ("amount", "currency", "expected"), [("2340.70", "GBP", "2340.70 GBP"), ("500.00", "JPY", "500 JPY")]
)
def test_amount_has_its_currency_code_and_decimal_places(amount, currency, expected):
    assert format_amount(Decimal(amount), currency) == expected
