"""Lists what each feature contributes to the API, worker and scheduler processes."""

from downroute.accounts import auth_router, profile_router
from downroute.accounts import tasks as account_tasks
from downroute.airports import router as airport_router
from downroute.airports import tasks as airport_tasks
from downroute.community import router as community_router
from downroute.core.tasks import Job, Task
from downroute.documents import router as document_router
from downroute.favorites import router as favorite_router
from downroute.health import router as health_router
from downroute.idempotency import tasks as idempotency_tasks
from downroute.logbook import router as logbook_router
from downroute.media import router as media_router
from downroute.media import tasks as media_tasks
from downroute.platform_sign_in import router as platform_sign_in_router
from downroute.reminders import router as reminder_router
from downroute.reminders import tasks as reminder_tasks
from downroute.roster import router as roster_router
from downroute.subscriptions import router as subscription_router
from downroute.summary import router as summary_router
from downroute.sync import router as sync_router

ROUTERS = [
    health_router.router,
    auth_router.router,
    platform_sign_in_router.router,
    profile_router.router,
    summary_router.router,
    sync_router.router,
    roster_router.router,
    logbook_router.router,
    document_router.router,
    reminder_router.router,
    media_router.router,
    airport_router.router,
    favorite_router.router,
    subscription_router.router,
    community_router.router,
]

JOBS: list[Job] = [
    *account_tasks.JOBS,
    *idempotency_tasks.JOBS,
    *reminder_tasks.JOBS,
    *media_tasks.JOBS,
    *airport_tasks.JOBS,
]

# Every task that a worker can receive.
TASKS: list[Task] = [
    account_tasks.send_password_change_notice,
    account_tasks.send_password_removal_notice,
    *(job.task for job in JOBS if job.is_queued),
]
