"""Writes a ZIP as a stream of chunks."""

from collections.abc import AsyncIterable, Iterator
from io import BytesIO, TextIOWrapper
from pathlib import Path
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import structlog

from porchlight.clock import get_current_time
from porchlight.gateways.file_storage import CHUNK_BYTES

MISSING_FILES_NAME = "missing-files.txt"

logger = structlog.get_logger()


class PendingFile(NamedTuple):
    name: str
    path: Path


class ChunkBuffer(BytesIO):
    """It refuses to seek, so ZipFile never returns to bytes that were already drained."""

    def tell(self) -> int:
        raise OSError("ChunkBuffer is not seekable.")

    def drain(self) -> bytes:
        chunk = self.getvalue()
        self.seek(0)
        self.truncate()
        return chunk


class Archive:
    """Documents are compressed into memory, so that a slow download never holds a database connection.

    Files are read while the archive is streamed, one chunk at a time.
    """

    def __init__(self) -> None:
        self._date_time = get_current_time().timetuple()[:6]
        self._buffer = ChunkBuffer()
        self._zip_file = ZipFile(self._buffer, "w")
        self._files: list[PendingFile] = []

    async def write_document(self, name: str, parts: AsyncIterable[str]) -> None:
        info = ZipInfo(name, self._date_time)
        info.compress_type = ZIP_DEFLATED
        with TextIOWrapper(self._zip_file.open(info, "w"), encoding="utf-8", newline="") as document:
            async for part in parts:
                document.write(part)

    def add_file(self, name: str, path: Path) -> None:
        self._files.append(PendingFile(name, path))

    def drain_documents(self) -> bytes:
        """Return what `write_document` has produced since the last call. `iterate_chunks` continues from there."""
        return self._buffer.drain()

    def iterate_chunks(self) -> Iterator[bytes]:
        """Blocks on disk reads, so iterate it in a thread. Images and PDFs are stored without compression."""
        missing_names = []
        with self._zip_file:
            yield self._buffer.drain()
            for file in self._files:
                try:
                    yield from self._copy_file(file)
                except FileNotFoundError:
                    # One lost file must not withhold all the others.
                    logger.warning("export_file_missing", name=file.name)
                    missing_names.append(file.name)
            if missing_names:
                self._zip_file.writestr(MISSING_FILES_NAME, "\n".join(missing_names))
        yield self._buffer.drain()

    def _copy_file(self, file: PendingFile) -> Iterator[bytes]:
        with file.path.open("rb") as source, self._zip_file.open(ZipInfo(file.name, self._date_time), "w") as target:
            while chunk := source.read(CHUNK_BYTES):
                target.write(chunk)
                yield self._buffer.drain()
