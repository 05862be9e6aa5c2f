"""Erases the Exif and XMP items of a HEIC file in place. The layout is that of ISO/IEC 14496-12, section 8.11."""

import os
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO

from porchlight.errors import UnsupportedFileTypeError

# XMP is an item of type "mime".
METADATA_ITEM_TYPES = (b"Exif", b"mime")
# A 200-megapixel photo has about 800 tiles, each an item with one extent.
MAX_ENTRY_COUNT = 10_000
MAX_METADATA_BYTES = 4 * 1024 * 1024
BOX_HEADER_BYTES = 8
VERSION_AND_FLAGS_BYTES = 4


@dataclass(frozen=True)
class Box:
    """`start` and `end` are the file offsets of the payload."""

    box_type: bytes
    start: int
    end: int


def erase_heic_metadata(content: BinaryIO) -> None:
    """The image stays upright, because HEIC stores its rotation as an item property and not in Exif."""
    file_size = content.seek(0, os.SEEK_END)
    meta = index_boxes(content, 0, file_size).get(b"meta")
    boxes = index_boxes(content, meta.start + VERSION_AND_FLAGS_BYTES, meta.end) if meta else {}
    if b"iinf" not in boxes or b"iloc" not in boxes:
        return
    item_ids = read_metadata_item_ids(content, boxes[b"iinf"])
    extents = [
        (offset, length or file_size - offset)
        for item_id, offset, length in read_extents(content, boxes[b"iloc"], item_data=boxes.get(b"idat"))
        if item_id in item_ids
    ]
    is_inside_file = all(offset < offset + length <= file_size for offset, length in extents)
    if not is_inside_file or sum(length for _, length in extents) > MAX_METADATA_BYTES:
        raise UnsupportedFileTypeError("The metadata items of the HEIC image are truncated or too large.")
    for offset, length in extents:
        content.seek(offset)
        content.write(bytes(length))


def read_integer(content: BinaryIO, byte_count: int) -> int:
    return int.from_bytes(content.read(byte_count))


def read_version(content: BinaryIO, box: Box) -> int:
    """Return the version of a full box, and leave the position after its flags."""
    content.seek(box.start)
    return read_integer(content, VERSION_AND_FLAGS_BYTES) >> 24


def iterate_boxes(content: BinaryIO, start: int, end: int) -> Iterator[Box]:
    while start + BOX_HEADER_BYTES <= end:
        content.seek(start)
        size, box_type = read_integer(content, 4), content.read(4)
        # Size 1 announces a 64-bit size, and size 0 extends to the end.
        size = read_integer(content, 8) if size == 1 else size or end - start
        if size < BOX_HEADER_BYTES:
            return
        yield Box(box_type, content.tell(), min(start + size, end))
        start += size


def index_boxes(content: BinaryIO, start: int, end: int) -> dict[bytes, Box]:
    return {box.box_type: box for box in islice(iterate_boxes(content, start, end), MAX_ENTRY_COUNT)}


def read_metadata_item_ids(content: BinaryIO, item_information: Box) -> set[int]:
    entry_count_bytes = 2 if read_version(content, item_information) == 0 else 4
    entries = iterate_boxes(content, content.tell() + entry_count_bytes, item_information.end)
    item_ids = set()
    for entry in islice(entries, MAX_ENTRY_COUNT):
        item_id = read_integer(content, 4 if read_version(content, entry) >= 3 else 2)
        _protection_index, item_type = content.read(2), content.read(4)
        if item_type in METADATA_ITEM_TYPES:
            item_ids.add(item_id)
    return item_ids


def read_extents(content: BinaryIO, item_locations: Box, *, item_data: Box | None) -> list[tuple[int, int, int]]:
    """Return the item id, file offset and length of each extent."""
    version = read_version(content, item_locations)
    offset_bytes, length_bytes = divmod(read_integer(content, 1), 16)
    base_offset_bytes, index_bytes = divmod(read_integer(content, 1), 16)
    id_bytes = 4 if version >= 2 else 2
    extents: list[tuple[int, int, int]] = []
    for _ in range(require_entry_count(read_integer(content, id_bytes))):
        item_id = read_integer(content, id_bytes)
        construction_method = read_integer(content, 2 if version else 0)
        _data_reference_index = content.read(2)
        base_offset = read_integer(content, base_offset_bytes)
        if construction_method == 1 and item_data is not None:
            base_offset += item_data.start
        extent_count = read_integer(content, 2)
        require_entry_count(len(extents) + extent_count)
        for _ in range(extent_count):
            _extent_index = content.read(index_bytes if version else 0)
            offset = base_offset + read_integer(content, offset_bytes)
            extents.append((item_id, offset, read_integer(content, length_bytes)))
    return extents


def require_entry_count(count: int) -> int:
    if count > MAX_ENTRY_COUNT:
        raise UnsupportedFileTypeError(f"The HEIC image has more than {MAX_ENTRY_COUNT} items or extents.")
    return count
