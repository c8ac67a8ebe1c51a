"""The development entry point: `poetry -C server run python -m dev`."""

import argparse
import sys

import psycopg
import uvicorn
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.database import create_database_if_missing, drop_database
from dev.logs import configure_console_logs
from dev.settings import DevSettings
from downroute.core.database import parse_database_url
from downroute.migrations import upgrade_database
from downroute.settings import load_settings

parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API.")
parser.add_argument("--reset-database", action="store_true", help="start from the sample data")
arguments = parser.parse_args()

settings = load_settings(DevSettings)
try:
    if arguments.reset_database:
        drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    upgrade_database(settings.database_url)
except (psycopg.OperationalError, OperationalError):
    url = parse_database_url(settings.database_url).set(drivername="postgresql")
    sys.exit(f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL.")

configure_console_logs()
# Listens on every interface, so that a phone on the same network can connect.
uvicorn.run(create_dev_app(settings), host="0.0.0.0", port=settings.api_port, access_log=False)
