from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import example, given
from hypothesis import strategies as st

from porchlight.services.calendar.recurrence import DAY, WEEK, Timing, WeeklySeries

LONDON = ZoneInfo("Europe/London")

# Lord Howe's clock change is 30 minutes, and Santiago's is at midnight.
zones = st.sampled_from(
    ["Europe/London", "America/Los_Angeles", "Pacific/Auckland", "Australia/Lord_Howe", "America/Santiago"]
).map(ZoneInfo)
dates = st.dates(date(2027, 1, 1), date(2028, 12, 31))
week_indexes = st.integers(0, 120)


@st.composite
def timings(draw):
    start_date = draw(dates)
    if draw(st.booleans()):
        return Timing.from_dates(start_date, start_date + draw(st.integers(0, 7)) * DAY, draw(zones))
    start = datetime.fromisoformat(start_date.isoformat()) + timedelta(minutes=15 * draw(st.integers(0, 95)))
    return Timing(False, start, start + timedelta(minutes=15 * draw(st.integers(1, 7 * 96))), draw(zones))


@given(first=timings(), repeat_until=st.none() | dates, start_date=dates, day_count=st.integers(1, 400))
def test_weeks_in_a_range_match_a_week_by_week_model(first, repeat_until, start_date, day_count):
    series = WeeklySeries(first, repeat_until)
    period = Timing.from_dates(start_date, start_date + (day_count - 1) * DAY, first.zone)

    expected_indexes = [
        index
        for index in range(200)
        if first.start + index * WEEK < period.end
        and first.end + index * WEEK > period.start
        and (repeat_until is None or (first.start + index * WEEK).date() <= repeat_until)
    ]

    assert list(series.list_week_indexes(period)) == expected_indexes


@given(first=timings(), week_index=week_indexes)
def test_occurrence_date_identifies_its_week(first, week_index):
    series = WeeklySeries(first, None)

    assert series.find_week_index(series.get_date(week_index)) == week_index


@given(start_date=dates, hour=st.integers(4, 22), zone=zones, week_index=week_indexes)
def test_occurrence_keeps_the_weekday_and_wall_clock_time(start_date, hour, zone, week_index):
    start = datetime.fromisoformat(f"{start_date}T{hour:02}:30")
    series = WeeklySeries(Timing(False, start, start + timedelta(hours=1), zone), None)

    local_start = series.get_timing(week_index).to_values()["start_at"].astimezone(zone)

    assert (local_start.weekday(), local_start.time()) == (start.weekday(), start.time())


@given(first=timings().filter(lambda timing: not timing.all_day), week_index=week_indexes)
@example(
    first=Timing(False, datetime.fromisoformat("2027-03-21T01:30"), datetime.fromisoformat("2027-03-21T02:15"), LONDON),
    week_index=1,
)
def test_occurrence_ends_after_it_starts(first, week_index):
    values = WeeklySeries(first, None).get_timing(week_index).to_values()

    assert values["end_at"] > values["start_at"]


@given(first=timings())
def test_stored_values_survive_a_round_trip(first):
    values = first.to_values()

    assert Timing.from_values(values, first.zone).to_values() == values
