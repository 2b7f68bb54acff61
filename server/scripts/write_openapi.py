"""Writes openapi.json, the source of the app's API types."""

import json

from app.factory import create_app
from app.settings import Settings
from scripts.support.paths import OPENAPI_PATH


def build_openapi_json() -> str:
    # The engine connects on its first query, and building the schema runs none.
    app = create_app(Settings(database_url="postgresql:///unused"))
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(build_openapi_json(), encoding="utf-8", newline="\n")
