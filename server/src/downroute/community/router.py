from fastapi import APIRouter

from downroute.community import (
    airport_router,
    forum_router,
    moderation_router,
    notification_router,
    pilot_router,
    realtime_router,
)

router = APIRouter(tags=["community"])
router.include_router(airport_router.router)
router.include_router(forum_router.router)
router.include_router(pilot_router.router)
router.include_router(notification_router.router)
router.include_router(moderation_router.report_router)
router.include_router(moderation_router.router)
router.include_router(realtime_router.router)
