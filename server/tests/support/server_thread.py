import socket
import threading
from contextlib import contextmanager

import uvicorn

from app.factory import create_app
from scripts.support.server_process import LOOPBACK_HOST, wait_until


@contextmanager
def run_server_thread(settings):
    """Serve real HTTP on a loopback port, and yield the base URL."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings), log_config=None))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{LOOPBACK_HOST}:{port}"
        finally:
            server.should_exit = True
            thread.join()
