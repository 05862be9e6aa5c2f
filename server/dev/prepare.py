"""Prepares the development database and prints the test logins: `python -m dev.prepare`."""

import asyncio
import sys

from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import prepare_database
from dev.demo.family import DEMO_ACCOUNTS, DEMO_PASSWORD
from dev.settings import DevSettings


def main() -> None:
    database_url = DevSettings().database_url
    try:
        asyncio.run(prepare_database(database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        sys.exit(
            f"PostgreSQL is not usable at {make_url(database_url)}: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL in .env to a server and a role that may create databases."
        )
    print(f"Test logins, each with the password {DEMO_PASSWORD}:")
    for account in DEMO_ACCOUNTS:
        print(f"  {account.get_email():<20} {account.role}")


if __name__ == "__main__":
    main()
