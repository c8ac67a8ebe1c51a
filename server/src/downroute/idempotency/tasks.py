from datetime import timedelta

from sqlalchemy import delete, func

from downroute.accounts.sessions import SESSION_LIFETIME
from downroute.core.tasks import Job, TaskContext
from downroute.idempotency.models import IdempotencyKey


async def delete_old_idempotency_keys(context: TaskContext) -> None:
    """Keep a key for as long as a device can stay offline and still be signed in."""
    async with context.session_factory.begin() as database:
        await database.execute(
            delete(IdempotencyKey).where(IdempotencyKey.created_at < func.now() - SESSION_LIFETIME)
        )


JOBS = [Job(delete_old_idempotency_keys, timedelta(hours=6))]
