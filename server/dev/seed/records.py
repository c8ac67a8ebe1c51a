"""Stores the sample duties, log entries and documents."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedUsers
from dev.seed.logbook import LogbookProfile, build_log_entry
from dev.seed.roster import FRANKFURT, LONDON, ROSTER, Network, build_roster, get_next_duty_date
from downroute.airports.models import Airport
from downroute.documents.models import DocumentType
from downroute.documents.schemas import DocumentFields
from downroute.documents.service import document_store
from downroute.logbook import service as logbook
from downroute.logbook.models import PilotRole, PreviousExperience
from downroute.roster import service as roster

LOG_ENTRY_COUNT = 150
UNLOGGED_SECTOR_COUNT = 4
EARLIER_ROSTER_COUNT = 4

FIRST_OFFICER = LogbookProfile(
    PilotRole.COPILOT,
    [("A320", "G-ALBC"), ("A320", "G-ALBK"), ("A319", "G-ALNE"), ("A321", "G-ALXA")],
)
CAPTAIN = LogbookProfile(
    PilotRole.PIC, [("A320", "D-ARFB"), ("A320", "D-ARFH"), ("A321", "D-ARXC"), ("A319", "D-ARNA")]
)

# Type, title, number, days since issue, and days until expiry.
DOCUMENTS = [
    (DocumentType.LICENCE, "ATPL(A)", "FCL.482913", 1240, None),
    (DocumentType.MEDICAL, "Class 1 medical", "MED-77120", 345, 20),
    (DocumentType.RATING, "A320 type rating", "", 120, 245),
    (DocumentType.PASSPORT, "Passport", "539201874", 2100, 1550),
    (DocumentType.OTHER, "Dangerous goods training", "DG-20418", 742, -12),
]


async def seed_flying(
    database: AsyncSession, user_id: UUID, network: Network, profile: LogbookProfile, now: datetime
) -> None:
    next_duty_date = get_next_duty_date(now)
    duties = build_roster(network, next_duty_date)
    await roster.duty_store.write_records(
        database, user_id, {uuid4(): roster.get_column_values(duty) for duty in duties}
    )

    roster_length = timedelta(days=max(ROSTER) - min(ROSTER) + 1)
    earlier_sectors = [
        sector
        for count in range(EARLIER_ROSTER_COUNT, 0, -1)
        for duty in build_roster(network, next_duty_date - count * roster_length)
        for sector in duty.sectors
    ]
    past_sectors = [sector for duty in duties for sector in duty.sectors if sector.sta < now]
    logged_sectors = [*earlier_sectors, *past_sectors[:-UNLOGGED_SECTOR_COUNT]][-LOG_ENTRY_COUNT:]
    query = select(Airport).where(Airport.icao.in_({sector.dep for sector in earlier_sectors}))
    airports = {airport.icao: airport for airport in await database.scalars(query)}
    entries = [
        build_log_entry(sector, profile, airports, is_on_roster=sector in past_sectors)
        for sector in logged_sectors
    ]
    await logbook.log_entry_store.write_records(
        database, user_id, {uuid4(): logbook.get_column_values(entry) for entry in entries}
    )


async def seed_documents(database: AsyncSession, user_id: UUID, today: date) -> None:
    documents = [
        DocumentFields(
            type=document_type,
            title=title,
            number=number,
            issue_date=today - timedelta(days=age_days),
            expiry_date=None if remaining_days is None else today + timedelta(days=remaining_days),
        )
        for document_type, title, number, age_days, remaining_days in DOCUMENTS
    ]
    await document_store.write_records(
        database, user_id, {uuid4(): document.model_dump() for document in documents}
    )


def build_previous_experience(
    user_id: UUID, pic_min: int, copilot_min: int, dual_min: int
) -> PreviousExperience:
    block_min = pic_min + copilot_min + dual_min
    return PreviousExperience(
        user_id=user_id,
        block_min=block_min,
        pic_min=pic_min,
        copilot_min=copilot_min,
        dual_min=dual_min,
        night_min=block_min // 5,
        landings_day=block_min // 240,
        landings_night=block_min // 1100,
    )


async def seed_records(database: AsyncSession, users: SeedUsers) -> None:
    now = datetime.now(UTC)
    await seed_flying(database, users.pilot.id, LONDON, FIRST_OFFICER, now)
    await seed_flying(database, users.pro.id, FRANKFURT, CAPTAIN, now)
    await seed_documents(database, users.pilot.id, now.date())
    await seed_documents(database, users.pro.id, now.date())
    database.add(build_previous_experience(users.pilot.id, 6_315, 118_540, 8_270))
    database.add(build_previous_experience(users.pro.id, 254_725, 287_410, 9_135))
