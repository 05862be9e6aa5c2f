import asyncio
import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from functools import partial
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO, Protocol

PARTIAL_DIRECTORY_NAME = "partial"
CHUNK_BYTES = 512 * 1024


class FileStorage(Protocol):
    """A key is a relative path that the server generates. It starts with the id of its family, if any."""

    async def save(self, key: str, content: BinaryIO) -> None:
        """Store all of `content` durably, or raise OSError and store nothing."""

    async def save_chunks(self, key: str, chunks: Iterable[bytes]) -> int:
        """Like `save`, and return the size in bytes. `chunks` is iterated in a thread."""

    def get_path(self, key: str) -> Path: ...

    async def delete(self, key: str) -> None:
        """Succeeds also if `key` does not exist."""

    async def delete_directory(self, prefix: str) -> None:
        """Delete every key that starts with `prefix` and a slash. Succeeds also if there is none."""

    async def delete_partial_files(self, *, modified_before: datetime) -> None:
        """Delete the temporary files of processes that were killed during `save`."""


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._partial_directory = root_directory / PARTIAL_DIRECTORY_NAME

    async def save(self, key: str, content: BinaryIO) -> None:
        content.seek(0)
        await self.save_chunks(key, iter(partial(content.read, CHUNK_BYTES), b""))

    async def save_chunks(self, key: str, chunks: Iterable[bytes]) -> int:
        return await asyncio.to_thread(self._write_atomically, self.get_path(key), chunks)

    def get_path(self, key: str) -> Path:
        return self._root_directory / key

    async def delete(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    async def delete_directory(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.get_path(prefix))

    async def delete_partial_files(self, *, modified_before: datetime) -> None:
        await asyncio.to_thread(self._unlink_partial_files, modified_before.timestamp())

    def _write_atomically(self, path: Path, chunks: Iterable[bytes]) -> int:
        self._partial_directory.mkdir(parents=True, exist_ok=True)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_file = NamedTemporaryFile(dir=self._partial_directory, delete=False)  # noqa: SIM115
        partial_path = Path(partial_file.name)
        try:
            with partial_file:
                size_bytes = sum(map(partial_file.write, chunks))
                partial_file.flush()
                os.fsync(partial_file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        sync_directory(path.parent)
        return size_bytes

    def _unlink_partial_files(self, cutoff_timestamp: float) -> None:
        for path in self._partial_directory.glob("*"):
            # A concurrent `save` can rename the file after it is listed.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff_timestamp:
                    path.unlink()


def sync_directory(directory: Path) -> None:
    """A rename is durable only after an fsync of the directory."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
