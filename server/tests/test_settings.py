import subprocess
import sys

import pytest

from app.database import create_database_engine
from app.settings import Settings, load_settings
from scripts.support.paths import SERVER_DIRECTORY
from scripts.support.server_process import WAIT_TIMEOUT_SECONDS


def test_server_stops_with_one_line_without_database_url():
    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", "app.main:app", "--port=0"],
        capture_output=True,
        cwd=SERVER_DIRECTORY,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode == 3
    assert result.stderr == "Environment variable DATABASE_URL is not set.\n"


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/vaults"),
        ("DATABASE_URL", "postgresql://user:secret/vaults"),
        ("RATE_LIMIT_STORAGE_URL", "ftp://user:secret@localhost"),
        ("MAX_VAULT_BYTES", "0"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, capsys, variable_name, value):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///unused")
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    message = capsys.readouterr().err
    assert message.startswith(f"Environment variable {variable_name} is invalid: ")
    assert "secret" not in message


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://localhost:8082")

    settings = Settings(database_url="postgresql:///unused")

    assert settings.cors_origins == ["http://localhost:8081", "http://localhost:8082"]


@pytest.mark.parametrize("scheme", ["postgresql", "postgres"])
def test_database_url_needs_no_driver_name(scheme):
    assert create_database_engine(Settings(database_url=f"{scheme}:///unused")).driver == "psycopg"


def test_parameter_in_database_url_overrides_the_default():
    engine = create_database_engine(Settings(database_url="postgresql:///unused?connect_timeout=9"))

    assert engine.url.query["connect_timeout"] == "9"
