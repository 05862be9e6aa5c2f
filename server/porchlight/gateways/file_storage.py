import asyncio
from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    async def delete(self, key: str) -> None:
        """Succeeds also if `key` does not exist."""


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def delete(self, key: str) -> None:
        await asyncio.to_thread((self._root_directory / key).unlink, missing_ok=True)
