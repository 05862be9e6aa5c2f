"""Writes openapi.json: `python -m scripts.write_openapi`."""

import json

from dev.main import app
from dev.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")
