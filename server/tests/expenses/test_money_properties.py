from datetime import date
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from porchlight.dates import add_months
from porchlight.money import compute_owed_amount, divide_amount, get_minor_unit

minor_unit_counts = st.integers(1, 10_000_000)
currencies = st.sampled_from(["GBP", "JPY", "KWD"])


@given(minor_unit_counts, currencies, st.integers(0, 100))
def test_owed_amount_equals_integer_floor_division(minor_unit_count, currency, payer_share_pct):
    minor_unit = get_minor_unit(currency)

    owed_amount = compute_owed_amount(minor_unit_count * minor_unit, currency=currency, payer_share_pct=payer_share_pct)

    assert owed_amount == minor_unit_count * (100 - payer_share_pct) // 100 * minor_unit


@given(minor_unit_counts, currencies, st.integers(1, 12))
def test_parts_are_even_and_sum_to_the_amount(minor_unit_count, currency, part_count):
    amount = minor_unit_count * get_minor_unit(currency)

    parts = divide_amount(amount, currency=currency, part_count=part_count)

    assert sum(parts, Decimal()) == amount
    assert max(parts) - min(parts) <= get_minor_unit(currency)


@given(st.dates(date(2000, 1, 1), date(2100, 1, 1)), st.integers(0, 240))
def test_repeat_falls_on_the_start_day_or_the_months_last_day(start_date, month_count):
    result = add_months(start_date, month_count)

    is_last_day = date.fromordinal(result.toordinal() + 1).day == 1
    assert (result.year - start_date.year) * 12 + result.month - start_date.month == month_count
    assert result.day == start_date.day or (result.day < start_date.day and is_last_day)
