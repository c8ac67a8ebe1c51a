from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from downroute.core.database import create_database_engine, create_session_factory
from downroute.core.dependencies import AppContext
from downroute.core.error_handlers import register_error_handlers
from downroute.core.logs import REQUEST_ID_HEADER, RequestLogMiddleware
from downroute.core.schemas import ApiError
from downroute.registry import ROUTERS
from downroute.services import Services
from downroute.settings import Settings

MAX_BODY_BYTES = 1024 * 1024


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI document requires."""
    app = FastAPI(
        title="Downroute",
        version=version("downroute"),
        lifespan=close_database_on_shutdown,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ApiError, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.engine = create_database_engine(settings)
    app.state.context = AppContext(settings, services, create_session_factory(app.state.engine))
    # The last one added runs first, so a 500 from the log middleware has CORS headers.
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After", REQUEST_ID_HEADER],
    )
    return app
