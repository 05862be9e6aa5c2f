"""Arithmetic on amounts. An amount has at most two decimal places in every currency."""

from decimal import ROUND_DOWN, Decimal

# The ISO 4217 currencies without a minor unit. The app holds the same list, because locale data differs by device.
ZERO_DECIMAL_CURRENCIES = frozenset(
    {"BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"}
)


def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1) if currency in ZERO_DECIMAL_CURRENCIES else Decimal("0.01")


def round_down(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_DOWN)


def format_amount(amount: Decimal, currency: str) -> str:
    """A currency code and no digit grouping, so that the amount reads the same in every locale."""
    return f"{round_down(amount, currency)} {currency}"


def compute_owed_amount(amount: Decimal, *, currency: str, payer_share_pct: int) -> Decimal:
    """Return the other parent's share. The payer absorbs the rounding remainder."""
    return round_down(amount * (100 - payer_share_pct) / 100, currency)


def divide_amount(amount: Decimal, *, currency: str, part_count: int) -> list[Decimal]:
    """Return `part_count` parts that sum to `amount` and differ by at most one minor unit."""
    minor_unit = get_minor_unit(currency)
    quotient, remainder = divmod(int(amount / minor_unit), part_count)
    return [(quotient + (index < remainder)) * minor_unit for index in range(part_count)]
