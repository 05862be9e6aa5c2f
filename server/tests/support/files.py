from io import BytesIO

from PIL import Image

from tests.support.records import generate_id

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


def encode_image(image_format="JPEG", size=(40, 30), mode="RGB", color="teal", **options):
    content = BytesIO()
    Image.new(mode, size, color).save(content, image_format, **options)
    return content.getvalue()


async def post_file(client, content, *, file_id=None, filename="upload", content_type="application/octet-stream"):
    return await client.post(
        "/files", data={"id": file_id or generate_id()}, files={"file": (filename, content, content_type)}
    )


async def upload_file(client, content=None):
    """Upload `content`, by default a small JPEG, and return its URL."""
    response = await post_file(client, content or encode_image())
    assert response.status_code == 201, response.text
    return response.json()["url"]
