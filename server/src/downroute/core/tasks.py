"""Background tasks: coroutines that take a TaskContext and string arguments."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate, Protocol

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.core.database import SessionFactory, connect_database
from downroute.core.mail import Mailer
from downroute.settings import Settings

DEFERRED_TASKS_KEY = "deferred_tasks"

logger = structlog.get_logger()


@dataclass(frozen=True)
class TaskContext:
    settings: Settings
    mailer: Mailer
    session_factory: SessionFactory


Task = Callable[Concatenate[TaskContext, ...], Awaitable[None]]


@dataclass(frozen=True)
class Job:
    """A task that the scheduler repeats. It must be safe to run twice."""

    task: Task
    interval: timedelta
    # A long task goes to the task queue; a short one runs in the scheduler's process.
    is_queued: bool = False


class TaskQueueError(Exception):
    """The queue's broker was unreachable."""


class TaskQueue(Protocol):
    async def enqueue_task(self, task: Task, *arguments: str) -> None: ...


async def run_task(settings: Settings, mailer: Mailer, task: Task, *arguments: str) -> None:
    # A connection belongs to one event loop, and a worker creates a loop for each task.
    async with connect_database(settings) as session_factory:
        await task(TaskContext(settings, mailer, session_factory), *arguments)


def enqueue_after_commit(database: AsyncSession, task: Task, *arguments: str) -> None:
    """Enqueue `task` once the request's transaction has committed; never after a rollback."""
    database.info.setdefault(DEFERRED_TASKS_KEY, []).append((task, arguments))


async def enqueue_deferred_tasks(database: AsyncSession, task_queue: TaskQueue) -> None:
    for task, arguments in database.info.pop(DEFERRED_TASKS_KEY, []):
        try:
            await task_queue.enqueue_task(task, *arguments)
        except TaskQueueError:
            # The write is committed, so the request succeeds. Essential tasks are also jobs.
            logger.exception("task_not_enqueued", task=task.__name__)
