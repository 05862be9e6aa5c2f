"""Draws the demo family's photos and papers."""

import math
from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.permissions import Member
from porchlight.services.files.uploads import insert_file, store_content

PHOTO_SIZE = (1200, 900)
PAPER_SIZE = (827, 1169)


@dataclass(frozen=True)
class Palette:
    sky: str
    far: str
    near: str


SEA = Palette("#C2E6F4", "#6CBFD6", "#3C9DBD")
SUNSET = Palette("#FFE3BF", "#8FD0C7", "#55ABA6")
MEADOW = Palette("#DDEFD3", "#9BCB86", "#6BAA62")
AUTUMN = Palette("#FDEBD8", "#F0B37E", "#D9854F")


def draw_landscape(palette: Palette) -> bytes:
    """Return a JPEG of two hills under the sun."""
    width, height = PHOTO_SIZE
    image = Image.new("RGB", PHOTO_SIZE, palette.sky)
    draw = ImageDraw.Draw(image)
    draw.circle((width * 0.68, height * 0.28), height * 0.12, fill="#FFF6DE")
    for color, baseline, amplitude, phase in ((palette.far, 0.64, 0.1, 3.4), (palette.near, 0.82, 0.04, 2.2)):
        ridge = [(x, height * (baseline + amplitude * math.sin(phase + x / 220))) for x in range(0, width + 1, 8)]
        draw.polygon([*ridge, (width, height), (0, height)], fill=color)
    return encode_picture(image, "JPEG")


def draw_paper(heading: str, lines: list[str], *, image_format: str = "JPEG") -> bytes:
    """Return a printed page, such as a letter or a receipt, as "JPEG" or "PDF"."""
    image = Image.new("RGB", PAPER_SIZE, "#FFFEFA")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, PAPER_SIZE[0], 190), fill="#0A6871")
    draw.text((70, 75), heading, fill="white", font=ImageFont.load_default(44))
    draw.multiline_text((70, 260), "\n".join(lines), fill="#24343A", font=ImageFont.load_default(28), spacing=22)
    return encode_picture(image, image_format)


def encode_picture(image: Image.Image, image_format: str) -> bytes:
    content = BytesIO()
    image.save(content, image_format, quality=90)
    return content.getvalue()


async def upload_picture(session: AsyncSession, demo: DemoFamily, member: Member, content: bytes) -> str:
    """Return the URL of a new file that `member` can attach."""
    file = await store_content(demo.context.gateways.file_storage, member, file_id=uuid4(), content=BytesIO(content))
    return (await insert_file(session, member, file)).url
