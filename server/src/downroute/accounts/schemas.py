from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator, model_validator

from downroute.accounts.models import CodePurpose, Rank
from downroute.core.fields import Email, IcaoCode, SingleLineText, replace_error_message
from downroute.core.schemas import ApiModel

MINUTES_PER_DAY = 24 * 60

Password = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=r"^[^\x00]*$")]
NewPassword = Annotated[Password, Field(min_length=8)]
Code = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$"),
    replace_error_message("Enter the six digits from the email."),
]


class Registration(ApiModel):
    email: Email
    password: NewPassword


class PasswordLogin(ApiModel):
    email: Email
    password: Password


class CodeRequest(ApiModel):
    email: Email
    purpose: CodePurpose


class CodeLogin(ApiModel):
    email: Email
    code: Code


class PasswordReset(CodeLogin):
    password: NewPassword


class IdentityProof(ApiModel):
    """The pilot's password, or an emailed sign-in code."""

    password: Password | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def check_single_proof(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise ValueError("Enter your password or an emailed code.")
        return self


class User(ApiModel):
    """The signed-in pilot. The profile fields are null until onboarding."""

    id: UUID
    email: str
    display_name: str | None
    rank: Rank | None
    home_base: str | None
    airline: str | None
    avatar_url: str | None
    cover_url: str | None
    is_moderator: bool
    pro_until: datetime | None
    created_at: datetime


class AuthSession(ApiModel):
    token: str
    user: User


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. Null clears the airline or a photo."""

    display_name: Annotated[SingleLineText, Field(min_length=1, max_length=60)] | None = None
    rank: Rank | None = None
    home_base: IcaoCode | None = None
    airline: Annotated[SingleLineText, Field(max_length=60)] | None = None
    avatar_id: UUID | None = None
    cover_id: UUID | None = None

    @field_validator("display_name", "rank", "home_base")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("Your name, rank and home base can't be empty.")
        return value

    @field_validator("airline")
    @classmethod
    def replace_blank_with_null(cls, value: str | None) -> str | None:
        return value or None


class FdpBand(ApiModel):
    """Applies from `startMinute` after local midnight until the next band starts."""

    start_minute: Annotated[int, Field(ge=0, lt=MINUTES_PER_DAY)]
    limits_min: Annotated[
        list[Annotated[int, Field(ge=1, le=MINUTES_PER_DAY)]],
        Field(min_length=1, max_length=20, description="The limit for 1 sector, 2 sectors, ..."),
    ]


class CustomFdpTable(ApiModel):
    bands: Annotated[list[FdpBand], Field(min_length=1, max_length=48)]

    @field_validator("bands")
    @classmethod
    def check_distinct_starts(cls, bands: list[FdpBand]) -> list[FdpBand]:
        if len({band.start_minute for band in bands}) < len(bands):
            raise ValueError("Two rows of the FDP table start at the same time.")
        return bands


class UserSettings(ApiModel):
    report_lead_min: Annotated[int, Field(ge=0, le=MINUTES_PER_DAY)]
    fdp_table: Annotated[
        Literal["easa", "faa", "custom"] | None,
        Field(description="Null selects the table by the home base's country."),
    ]
    custom_fdp_table: CustomFdpTable | None
    pressure_unit: Literal["hpa", "inhg"]
    temperature_unit: Literal["celsius", "fahrenheit"]
    visibility_unit: Literal["metric", "statute_miles"]
    runway_length_unit: Literal["meters", "feet"]

    @model_validator(mode="after")
    def check_custom_table(self) -> Self:
        if self.fdp_table == "custom" and self.custom_fdp_table is None:
            raise ValueError("Fill in your own FDP table before selecting it.")
        return self


DEFAULT_SETTINGS = UserSettings(
    report_lead_min=90,
    fdp_table=None,
    custom_fdp_table=None,
    pressure_unit="hpa",
    temperature_unit="celsius",
    visibility_unit="metric",
    runway_length_unit="meters",
)
