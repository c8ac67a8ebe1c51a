"""A second API process on the tests' database: `python -m tests.community.socket_process`."""

import uvicorn

from dev.fakes import ConsoleMailer, create_fake_services
from dev.settings import DevSettings
from downroute.app import create_app
from tests.production.processes import HOST

settings = DevSettings()
app = create_app(settings, create_fake_services(settings, ConsoleMailer()))
uvicorn.run(app, host=HOST, port=settings.api_port)
