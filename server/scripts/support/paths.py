from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
