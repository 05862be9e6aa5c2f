"""Serves the dev entry on a new, empty database for Jest and Playwright: `python -m dev.test_server PORT`."""

import asyncio
import os
import sys
from tempfile import TemporaryDirectory

import uvicorn

from dev.databases import recreate_test_database
from dev.settings import DevSettings

# A test that blocks its event loop for longer than this would reuse a connection that the server has closed.
KEEP_ALIVE_SECONDS = 600


def main() -> None:
    port = int(sys.argv[1])
    os.environ["DATABASE_URL"] = asyncio.run(recreate_test_database(DevSettings().database_url, suffix=f"port_{port}"))
    with TemporaryDirectory() as media_directory:
        os.environ["MEDIA_DIRECTORY"] = media_directory
        uvicorn.run(
            "dev.main:app",
            host="127.0.0.1",
            port=port,
            log_level="warning",
            timeout_graceful_shutdown=1,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
        )


if __name__ == "__main__":
    main()
