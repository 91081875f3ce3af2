"""Writes the production application's OpenAPI document to the repository's root."""

import json
import tempfile
from pathlib import Path

from dev.database import DEFAULT_DATABASE_URL
from dev.settings import create_dev_settings
from epingle.main import create_app

OPENAPI_PATH = Path(__file__).parents[3] / "openapi.json"


def generate_openapi_json() -> str:
    with tempfile.TemporaryDirectory() as media_directory:
        settings = create_dev_settings(
            DEFAULT_DATABASE_URL, Path(media_directory), "http://localhost"
        )
        return json.dumps(create_app(settings).openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(generate_openapi_json(), encoding="utf-8")
