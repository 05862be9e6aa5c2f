from datetime import UTC, datetime, timedelta

import time_machine


def advance_clock(**offset):
    """Return a context manager within which the time is later by `timedelta(**offset)`."""
    return time_machine.travel(datetime.now(UTC) + timedelta(**offset))
