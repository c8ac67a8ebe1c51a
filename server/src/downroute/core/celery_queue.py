import asyncio

from celery import Celery
from kombu.exceptions import OperationalError

from downroute.core.tasks import Task, TaskQueueError

BROKER_TIMEOUT_SECONDS = 2


def create_celery(redis_url: str) -> Celery:
    celery = Celery("downroute", broker=redis_url, set_as_current=False)
    celery.conf.update(
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = create_celery(redis_url)

    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        try:
            await asyncio.to_thread(self._celery.send_task, task.__name__, arguments)
        except OperationalError as error:
            raise TaskQueueError(f"Cannot enqueue {task.__name__}") from error
