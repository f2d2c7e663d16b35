import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


def get_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


@asynccontextmanager
async def serve_app(app):
    """Serve `app`, with its background tasks, on loopback and yield the port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield server_socket.getsockname()[1]
        finally:
            server.should_exit = True
            await task
