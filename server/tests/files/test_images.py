import random
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from tests.support.files import encode_image, post_file, upload_file
from tests.support.records import get_error

ADDRESS = "12 Maple Road"


async def download_image(client, url, **parameters):
    return Image.open(BytesIO((await client.get(url, params=parameters)).content))


def build_exif(*, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = ADDRESS
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return exif


def encode_located_png():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Location", ADDRESS)
    return encode_image("PNG", exif=build_exif(), pnginfo=text_chunks)


def encode_located_jpeg():
    return encode_image(exif=build_exif(), comment=ADDRESS, xmp=ADDRESS.encode()) + ADDRESS.encode()


def encode_located_heic():
    """AVIF, which Pillow can write, has the container of HEIC under another brand."""
    return encode_image("AVIF", exif=build_exif(), xmp=f"<x>{ADDRESS}</x>".encode()).replace(b"ftypavif", b"ftypheic")


def encode_jpeg_with_declared_size(width, height, *, progressive=False):
    content = encode_image(progressive=progressive)
    size_offset = content.index(b"\xff\xc2" if progressive else b"\xff\xc0") + 5
    return content[:size_offset] + struct.pack(">HH", height, width) + content[size_offset + 4 :]


async def test_rotated_photo_is_stored_upright_within_2048_pixels(owner_client):
    photo = Image.new("RGB", (4000, 3000), "black")
    photo.paste("white", (3000, 0, 4000, 3000))
    content = BytesIO()
    photo.save(content, "JPEG", exif=build_exif(orientation=8))

    file = (await post_file(owner_client, content.getvalue())).json()

    image = await download_image(owner_client, file["url"])
    assert (file["width"], file["height"]) == image.size == (1536, 2048)
    assert image.getpixel((768, 100)) == (255, 255, 255)


@pytest.mark.parametrize("size", ["original", "thumbnail"])
@pytest.mark.parametrize("encode", [encode_located_jpeg, encode_located_png])
async def test_download_holds_no_location(owner_client, encode, size):
    url = await upload_file(owner_client, encode())

    content = (await owner_client.get(url, params={"size": size})).content

    assert ADDRESS.encode() not in content
    assert len(Image.open(BytesIO(content)).getexif()) == 0


async def test_heic_keeps_its_pixels_and_loses_its_location(owner_client):
    content = encode_located_heic()
    pixel_data = encode_image("AVIF").partition(b"mdat")[2]

    stored_content = (await owner_client.get(await upload_file(owner_client, content))).content

    assert (content.count(ADDRESS.encode()), stored_content.count(ADDRESS.encode())) == (2, 0)
    assert pixel_data in stored_content


async def test_thumbnail_is_a_small_jpeg(owner_client):
    url = await upload_file(owner_client, encode_image("PNG", size=(2000, 1000)))

    thumbnail = await download_image(owner_client, url, size="thumbnail")

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (720, 360))


@pytest.mark.parametrize(
    ("mode", "color", "expected_pixel"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 32768, (128, 128, 128)), ("1", 0, (0, 0, 0))],
)
async def test_png_of_any_mode_keeps_its_color(owner_client, mode, color, expected_pixel):
    url = await upload_file(owner_client, encode_image("PNG", mode=mode, color=color))

    assert (await download_image(owner_client, url, size="thumbnail")).getpixel((0, 0)) == expected_pixel


async def test_200_megapixel_photo_is_accepted(owner_client):
    response = await post_file(owner_client, encode_jpeg_with_declared_size(16320, 12240))

    assert (response.json()["width"], response.json()["height"]) == (2048, 1536)


@pytest.mark.parametrize(("edge_pixels", "progressive"), [(20_000, False), (9000, True)])
async def test_pixel_count_over_the_limit_is_too_large(owner_client, edge_pixels, progressive):
    content = encode_jpeg_with_declared_size(edge_pixels, edge_pixels, progressive=progressive)

    assert get_error(await post_file(owner_client, content)) == (413, "file_too_large")


@pytest.mark.parametrize("length", [4, 20, 60, 400])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_truncated_image_is_unsupported(owner_client, image_format, length):
    content = encode_image(image_format, size=(800, 600))[:length]

    assert get_error(await post_file(owner_client, content)) == (415, "unsupported_file_type")


@pytest.mark.parametrize("encode", [encode_located_jpeg, encode_located_png, encode_located_heic])
async def test_corrupted_image_never_causes_a_server_error(owner_client, encode):
    generator = random.Random(1)
    status_codes = set()
    for _ in range(40):
        content = bytearray(encode())
        content[generator.randrange(len(content))] = generator.randrange(256)
        status_codes.add((await post_file(owner_client, bytes(content))).status_code)

    assert status_codes <= {201, 413, 415}
