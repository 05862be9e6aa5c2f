import json
from io import BytesIO
from zipfile import ZipFile


async def download_export(client, path="/me/export"):
    """Return the content of each member of the ZIP, by name."""
    response = await client.get(path)
    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/zip")
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def parse_rows(export, table_name):
    return json.loads(export[f"data/{table_name}.json"])
