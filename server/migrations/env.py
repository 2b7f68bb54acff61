"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute that a script sets."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.database import get_driver_url
from app.models import Base
from app.settings import Settings, load_settings

database_url = context.config.attributes.get("database_url") or load_settings(Settings).database_url
engine = create_engine(get_driver_url(database_url), poolclass=NullPool, hide_parameters=True)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
