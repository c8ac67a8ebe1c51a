import asyncio

from celery import Celery

from downroute.core.celery_queue import create_celery
from downroute.core.mail import MailDeliveryError, SmtpMailer
from downroute.core.tasks import Task, run_task
from downroute.registry import TASKS
from downroute.settings import ProductionSettings

MAX_RETRY_COUNT = 8


def register_task(celery: Celery, settings: ProductionSettings, task: Task) -> None:
    @celery.task(
        name=task.__name__,
        shared=False,
        autoretry_for=(MailDeliveryError,),
        retry_backoff=30,
        max_retries=MAX_RETRY_COUNT,
    )
    def run_in_event_loop(*arguments: str) -> None:
        asyncio.run(run_task(settings, SmtpMailer(settings), task, *arguments))


def create_worker(settings: ProductionSettings) -> Celery:
    celery = create_celery(settings.redis_url)
    for task in TASKS:
        register_task(celery, settings, task)
    return celery
