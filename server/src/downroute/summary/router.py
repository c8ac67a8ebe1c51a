from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy import select

from downroute.accounts.models import User
from downroute.accounts.sessions import (
    BearerCredentials,
    CurrentSession,
    UnauthenticatedError,
    authenticate_token,
    encode_token,
)
from downroute.airports.service import read_weather
from downroute.core.dependencies import Context, Database
from downroute.roster.models import Duty, DutyType
from downroute.summary import schemas

SUMMARY_SCOPE = "summary"
MAX_DUTY_COUNT = 20
WORKING_TYPES = (DutyType.FLIGHT, DutyType.STANDBY, DutyType.RESERVE, DutyType.TRAINING)

router = APIRouter(prefix="/me", tags=["summary"])


async def authenticate_summary_reader(
    credentials: BearerCredentials, database: Database, context: Context
) -> User:
    if credentials is None:
        raise UnauthenticatedError
    token = credentials.credentials
    return (await authenticate_token(database, context.settings, token, SUMMARY_SCOPE)).user


@router.get("/watch-token")
async def get_watch_token(session: CurrentSession, context: Context) -> schemas.WatchToken:
    """Return a token that opens only the summary, and ends with this session."""
    token = encode_token(context.settings, session.session_id, SUMMARY_SCOPE)
    return schemas.WatchToken(token=token)


@router.get("/summary")
async def get_summary(
    user: Annotated[User, Depends(authenticate_summary_reader)], database: Database
) -> schemas.Summary:
    """Return the coming working duties and, with Pro, the reports of their airports."""
    now = datetime.now(UTC)
    rows = await database.scalars(
        select(Duty)
        .where(Duty.user_id == user.id, Duty.end_at > now, Duty.type.in_(WORKING_TYPES))
        .order_by(Duty.report_at)
        .limit(MAX_DUTY_COUNT)
    )
    duties = [schemas.SummaryDuty.model_validate(row) for row in rows]
    sectors = [sector for duty in duties for sector in duty.sectors]
    icaos = {icao for sector in sectors for icao in (sector.dep, sector.arr)}
    if user.home_base:
        icaos.add(user.home_base)
    return schemas.Summary(
        generated_at=now,
        home_base=user.home_base,
        pro_until=user.pro_until,
        duties=duties,
        weather=await read_weather(database, list(icaos)) if user.is_pro else [],
    )
