"""Re-encodes JPEG and PNG uploads: upright, at most 2048 px, and without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from porchlight.errors import FileTooLargeError, UnsupportedFileTypeError
from porchlight.models.files import MimeType

MAX_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 720
JPEG_QUALITY = 88
THUMBNAIL_QUALITY = 78
# Cameras write baseline JPEG, at up to 200 megapixels, and the decoder scales that down as it reads.
MAX_BASELINE_JPEG_PIXELS = 250_000_000
# PNG and progressive JPEG are held in memory at full size.
MAX_FULLY_DECODED_PIXELS = 64_000_000

PILLOW_FORMATS = {MimeType.JPEG: "JPEG", MimeType.PNG: "PNG"}

# One thread bounds the memory and CPU that a burst of uploads takes from other requests.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")

# `require_pixel_count_within_limit` replaces Pillow's limit, which is below a 200-megapixel camera's count.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class SanitizedImage:
    content: BytesIO
    thumbnail: BytesIO
    width: int
    height: int


async def sanitize_image(content: BinaryIO, mime_type: MimeType) -> SanitizedImage:
    return await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, reencode_image, content, mime_type)


def reencode_image(content: BinaryIO, mime_type: MimeType) -> SanitizedImage:
    image_format = PILLOW_FORMATS[mime_type]
    try:
        image = decode_image(content, image_format)
    except FileTooLargeError:
        raise
    except Exception as error:
        # For malformed input Pillow raises OSError, SyntaxError, ValueError, TypeError, struct.error and more.
        raise UnsupportedFileTypeError(f"The content is not a complete {image_format} image.") from error
    return SanitizedImage(
        content=encode_image(image, image_format, quality=JPEG_QUALITY),
        thumbnail=encode_image(create_thumbnail(image), "JPEG", quality=THUMBNAIL_QUALITY),
        width=image.width,
        height=image.height,
    )


def decode_image(content: BinaryIO, image_format: str) -> Image.Image:
    """Return upright RGB or RGBA pixels. The colour profile is the only metadata that remains."""
    image: Image.Image = Image.open(content, formats=[image_format])
    require_pixel_count_within_limit(image)
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    scale = min(1, MAX_EDGE_PIXELS / max(image.size))
    image.draft(None, (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
    image.load()
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    image = ImageOps.exif_transpose(image)
    image.info = {"icc_profile": color_profile}
    return image


def require_pixel_count_within_limit(image: Image.Image) -> None:
    is_fully_decoded = image.format == "PNG" or "progressive" in image.info
    limit = MAX_FULLY_DECODED_PIXELS if is_fully_decoded else MAX_BASELINE_JPEG_PIXELS
    if image.width * image.height > limit:
        raise FileTooLargeError(f"The image has {image.width} x {image.height} pixels; the limit is {limit}.")


def create_thumbnail(image: Image.Image) -> Image.Image:
    scaled_image = image.convert("RGBA")
    scaled_image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    thumbnail = Image.new("RGB", scaled_image.size, "white")
    thumbnail.paste(scaled_image, mask=scaled_image)
    thumbnail.info = image.info
    return thumbnail


def encode_image(image: Image.Image, image_format: str, *, quality: int) -> BytesIO:
    content = BytesIO()
    image.save(content, image_format, quality=quality, icc_profile=image.info["icc_profile"])
    return content
