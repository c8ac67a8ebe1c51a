from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel
from downroute.reminders.models import DevicePlatform, ReminderKind, ReminderState


class ReminderFields(ApiModel):
    target_id: UUID
    kind: ReminderKind
    fire_at: UtcDateTime


class ReminderWrite(ReminderFields):
    state: Literal[ReminderState.SCHEDULED, ReminderState.MUTED]


class Reminder(ReminderFields):
    id: UUID
    state: ReminderState


class ReminderListWrite(ApiModel):
    reminders: Annotated[list[ReminderWrite], Field(max_length=5000)]


class ReminderList(ApiModel):
    reminders: list[Reminder]


class DeviceRegistration(ApiModel):
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1024)]
    platform: DevicePlatform
