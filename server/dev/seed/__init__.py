from dev.samples.feeds import load_sample_feeds
from dev.samples.ground_maps import load_ground_maps
from dev.seed.accounts import seed_accounts
from dev.seed.airports import seed_airports
from dev.seed.community import seed_community
from dev.seed.records import seed_records
from dev.seed.subscriptions import seed_subscriptions
from dev.settings import AIRPORT_TABLE_PATH, DevSettings
from downroute.airports.importer import import_airport_table
from downroute.core.database import begin_transaction
from downroute.services import Services


async def seed_database(settings: DevSettings, services: Services) -> None:
    """Refresh the airport table, and add the sample data unless the database already has it."""
    async with begin_transaction(settings) as database:
        await import_airport_table(database, AIRPORT_TABLE_PATH)
        await load_sample_feeds(database)
        await load_ground_maps(database, settings.ground_map_directory)
        users = await seed_accounts(database, services)
        if users is None:
            return
        await seed_records(database, users)
        await seed_airports(database, users)
        await seed_subscriptions(database, users)
        await seed_community(database, users)
