from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from downroute.settings import ProductionSettings

# Shorter than the client's 15 s timeout, so that the pilot sees the server's message.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error
