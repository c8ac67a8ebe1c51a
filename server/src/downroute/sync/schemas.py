from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field

from downroute.core.schemas import ApiError, ApiModel

# JavaScript's Number.MAX_SAFE_INTEGER.
Version = Annotated[int, Field(ge=0, le=2**53 - 1)]
BaseVersionQuery = Annotated[Version, Query(alias="baseVersion")]


class VersionedRecord(ApiModel):
    id: UUID
    version: int


class VersionedWrite(ApiModel):
    base_version: Annotated[
        Version | None,
        Field(description="The version that was edited; null to create or restore the record."),
    ]


RecordT = TypeVar("RecordT", bound=VersionedRecord)


class Conflict(ApiError, Generic[RecordT]):  # noqa: N818 (a body, not an exception)
    """`current` is the stored record that the write conflicts with; null when it is deleted."""

    current: RecordT | None
