"""The ASGI entry point: `uvicorn app.main:app`."""

from app.factory import create_app
from app.logs import configure_logging
from app.settings import Settings, load_settings

configure_logging()
app = create_app(load_settings(Settings))
