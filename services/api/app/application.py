import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI, Request, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import sessionmaker

from app.database import describe_database_error, open_engine
from app.dependencies import Services, get_live_release
from app.media_store import MEDIA_URL_PREFIX, MediaStore
from app.routes import catalog, health, media
from app.schemas import ErrorResponse
from app.settings import Settings

logger = logging.getLogger(__name__)


def create_app(settings: Settings) -> FastAPI:
    media_store = MediaStore(settings.media_directory)

    @asynccontextmanager
    async def provide_services(_app: FastAPI) -> AsyncIterator[dict[str, Services]]:
        media_store.topics_directory.mkdir(parents=True, exist_ok=True)
        with open_engine(settings) as engine:
            yield {"services": Services(settings, sessionmaker(engine), media_store)}

    app = FastAPI(
        title="Wardspeak API",
        version="1.0.0",
        lifespan=provide_services,
        generate_unique_id_function=lambda route: route.name,
        dependencies=[Depends(get_live_release)],
        responses={
            503: {
                "model": ErrorResponse,
                "description": "No catalog has been published, or the database is unavailable.",
            }
        },
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["GET", "HEAD"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    for router in (catalog.router, media.router, health.router):
        app.include_router(router)
    app.mount(f"/{MEDIA_URL_PREFIX}", media.ImmutableMediaFiles(media_store.topics_directory))

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database error: %s", error)
        body = ErrorResponse(detail=describe_database_error(error))
        return JSONResponse(body.to_document(), status.HTTP_503_SERVICE_UNAVAILABLE)

    return app
