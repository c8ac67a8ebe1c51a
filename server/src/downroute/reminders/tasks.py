from datetime import timedelta

from sqlalchemy import delete, func, update

from downroute.core.tasks import Job, TaskContext
from downroute.reminders.models import Reminder, ReminderState

REMINDER_RETENTION = timedelta(days=30)


async def mark_due_reminders_sent(context: TaskContext) -> None:
    """Send no push message: the device shows its own notification, which would be duplicated."""
    async with context.session_factory.begin() as database:
        await database.execute(
            update(Reminder)
            .where(Reminder.state == ReminderState.SCHEDULED, Reminder.fire_at <= func.now())
            .values(state=ReminderState.SENT)
        )


async def delete_old_reminders(context: TaskContext) -> None:
    async with context.session_factory.begin() as database:
        await database.execute(
            delete(Reminder).where(Reminder.fire_at < func.now() - REMINDER_RETENTION)
        )


JOBS = [
    Job(mark_due_reminders_sent, timedelta(minutes=1)),
    Job(delete_old_reminders, timedelta(hours=6)),
]
