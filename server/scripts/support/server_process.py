"""Runs the production entry point as a child process on loopback."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from typing import IO

import httpx

from scripts.support.paths import SERVER_DIRECTORY
from scripts.support.vault_client import create_http_client

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={WAIT_TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass
class ServerProcess:
    process: subprocess.Popen[bytes]
    base_url: str

    def is_responding(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"server exited with returncode={self.process.returncode}")
        try:
            with create_http_client(self.base_url) as http_client:
                http_client.get("/health")
        except httpx.TransportError:
            return False
        return True

    def kill(self) -> None:
        """Send SIGKILL to the server's own process group, which includes its workers."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@contextmanager
def run_python_server(
    arguments: list[str], port: int, environment: dict[str, str], log_file: IO[bytes] | None = None
) -> Iterator[ServerProcess]:
    process = subprocess.Popen(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        start_new_session=True,
        stderr=log_file,
        stdout=log_file,
    )
    server = ServerProcess(process, f"http://{LOOPBACK_HOST}:{port}")
    try:
        wait_until(server.is_responding)
        yield server
    finally:
        server.kill()


@contextmanager
def run_uvicorn(
    environment: dict[str, str], log_file: IO[bytes] | None = None
) -> Iterator[ServerProcess]:
    port = find_free_port()
    arguments = ["-m", "uvicorn", "app.main:app", f"--host={LOOPBACK_HOST}", f"--port={port}"]
    with run_python_server(arguments, port, environment, log_file) as server:
        yield server
