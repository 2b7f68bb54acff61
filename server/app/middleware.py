"""ASGI middleware that applies to every route."""

from contextlib import aclosing

from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import create_error_response
from app.errors import RequestTooLargeError


class BodyLimitMiddleware:
    """Refuses a body above `max_bytes` before anything parses it.

    FastAPI's `max_body_size` responds in plain text instead of the API's error body.
    """

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        try:
            body = await self.read_body(Request(scope, receive))
        except RequestTooLargeError as error:
            await create_error_response(error)(scope, receive, send)
            return
        except ClientDisconnect:
            return

        pending_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def receive_buffered_body() -> Message:
            return pending_messages.pop() if pending_messages else await receive()

        await self.app(scope, receive_buffered_body, send)

    async def read_body(self, request: Request) -> bytes:
        self.check_size(int(request.headers.get("Content-Length", 0)))
        body = bytearray()
        # A chunked request declares no length, so the received bytes are counted as well.
        async with aclosing(request.stream()) as chunks:
            async for chunk in chunks:
                body += chunk
                self.check_size(len(body))
        return bytes(body)

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise RequestTooLargeError(f"body: size exceeds MAX_REQUEST_BYTES={self.max_bytes}")


class NoStoreMiddleware:
    """Keeps responses and their bearer tokens out of the HTTP caches of phones and proxies."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)
