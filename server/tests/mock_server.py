"""A local HTTP server that stands in for a feed provider or a store."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class MockServer:
    url: str = ""
    # The status and body for each path. Other paths get 404.
    responses: dict[str, tuple[int, bytes]] = field(default_factory=dict)
    # The method, path and Authorization header of each request.
    requests: list[tuple[str, str, str | None]] = field(default_factory=list)


@contextmanager
def run_mock_server() -> Iterator[MockServer]:
    mock = MockServer()

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            self.rfile.read(int(self.headers.get("Content-Length", 0)))
            mock.requests.append((self.command, self.path, self.headers["Authorization"]))
            status, body = mock.responses.get(self.path, (404, b"{}"))
            self.send_response(status)
            self.send_header("Content-Length", str(len(body)))
            self.end_headers()
            self.wfile.write(body)

        def do_POST(self) -> None:
            self.do_GET()

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        mock.url = f"http://127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield mock
        finally:
            server.shutdown()
