from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from downroute.core.tasks import Job, run_task
from downroute.registry import JOBS
from downroute.services import Services
from downroute.settings import Settings


async def run_job(settings: Settings, services: Services, job: Job) -> None:
    if job.is_queued:
        await services.task_queue.enqueue_task(job.task)
    else:
        await run_task(settings, services.mailer, job.task)


def create_scheduler(settings: Settings, services: Services) -> AsyncIOScheduler:
    """Schedule every job. Each also runs at startup, so frequent restarts cannot starve one."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(settings, services, job),
            name=job.task.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler
