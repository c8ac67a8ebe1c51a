import hashlib
import math
import time
from http import HTTPStatus

import limits
from limits.aio.strategies import FixedWindowRateLimiter

from downroute.core.dependencies import AppContext
from downroute.core.errors import RequestError


async def enforce_rate_limit(context: AppContext, limit: str, action: str, subject: str) -> None:
    """Count one `action` by `subject` (an email, user id or address); raise 429 past `limit`."""
    limiter = FixedWindowRateLimiter(context.services.rate_limit_storage)
    parsed_limit = limits.parse(limit)
    subject_hash = hashlib.sha256(subject.encode()).hexdigest()
    if await limiter.hit(parsed_limit, action, subject_hash):
        return
    window = await limiter.get_window_stats(parsed_limit, action, subject_hash)
    wait_seconds = max(1, math.ceil(window.reset_time - time.time()))
    raise RequestError(
        HTTPStatus.TOO_MANY_REQUESTS,
        "rate_limited",
        f"Too many attempts. Try again in {math.ceil(wait_seconds / 60)} min.",
        headers={"Retry-After": str(wait_seconds)},
    )
