"""Request dependencies that several features share."""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from app.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def create_session(request: Request) -> Session:
    """Return a session that runs queries only inside `with session.begin()`.

    That block commits and releases the connection before the response is built. A commit after
    a dependency's `yield` would run once the 200 had been sent.
    """
    return Session(request.app.state.engine, autobegin=False)


CurrentSettings = Annotated[Settings, Depends(get_settings)]
DatabaseSession = Annotated[Session, Depends(create_session)]
