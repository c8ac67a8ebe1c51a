from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from dev.fakes import ConsoleMailer, create_fake_services
from dev.samples.feeds import REFRESH_INTERVAL, refresh_sample_feeds
from dev.seed import seed_database
from dev.settings import DevSettings
from downroute.app import create_app
from downroute.core.mail import Mail
from downroute.scheduler import create_scheduler


def create_dev_app(settings: DevSettings) -> FastAPI:
    mailer = ConsoleMailer()
    services = create_fake_services(settings, mailer)

    @asynccontextmanager
    async def seed_and_run_scheduler(_app: FastAPI) -> AsyncIterator[None]:
        await seed_database(settings, services)
        scheduler = create_scheduler(settings, services)
        scheduler.add_job(
            refresh_sample_feeds,
            "interval",
            args=(settings,),
            seconds=REFRESH_INTERVAL.total_seconds(),
            misfire_grace_time=None,
        )
        scheduler.start()
        yield
        scheduler.shutdown()

    router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=seed_and_run_scheduler)

    @router.get("/mail")
    async def list_mail(email: str) -> list[Mail]:
        return mailer.list_mail(email)

    app = create_app(settings, services)
    app.include_router(router)
    return app
