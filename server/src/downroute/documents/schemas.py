from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, computed_field, field_validator

from downroute.core.fields import CalendarDate, SingleLineText
from downroute.core.schemas import ApiModel
from downroute.documents.models import DocumentType
from downroute.media.models import get_media_url
from downroute.sync.schemas import VersionedRecord, VersionedWrite


class DocumentFields(ApiModel):
    type: DocumentType
    title: Annotated[SingleLineText, Field(max_length=120)] = ""
    number: Annotated[SingleLineText, Field(max_length=60)] = ""
    issue_date: CalendarDate | None
    expiry_date: Annotated[CalendarDate | None, Field(description="Null when it never expires.")]
    photo_id: UUID | None = None

    @field_validator("expiry_date")
    @classmethod
    def check_expiry_date(cls, expiry_date: date | None, info: ValidationInfo) -> date | None:
        issue_date = info.data.get("issue_date")
        if issue_date and expiry_date and expiry_date < issue_date:
            raise ValueError("The expiry date can't be before the issue date.")
        return expiry_date


class DocumentWrite(DocumentFields, VersionedWrite):
    pass


class Document(DocumentFields, VersionedRecord):
    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        """Relative to the API's address. It requires the owner's token."""
        return get_media_url(self.photo_id) if self.photo_id else None
