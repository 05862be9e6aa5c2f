from sqlalchemy import text

from tests.support.polling import wait_until

WAITING_BACKENDS_QUERY = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_backend(database):
    """Return the process id of a backend that waits for a lock."""
    async with database.connect() as connection:
        return await wait_until(lambda: connection.scalar(WAITING_BACKENDS_QUERY))
