from alembic import context
from sqlalchemy import NullPool, create_engine

import downroute.registry  # noqa: F401 (imports every feature, and with it every model)
from downroute.core.database import Base, parse_database_url
from downroute.settings import DatabaseSettings

# The `alembic` command passes no URL, so it reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
