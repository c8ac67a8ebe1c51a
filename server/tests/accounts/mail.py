import re

from dev.fakes import ConsoleMailer
from tests.support import Pilot


async def request_emailed_code(pilot: Pilot, mailer: ConsoleMailer, purpose: str) -> str:
    await pilot.client.post("/auth/codes", json={"email": pilot.email, "purpose": purpose})
    [code] = re.findall(r"\b\d{6}\b", mailer.list_mail(pilot.email)[0].text)
    return str(code)
