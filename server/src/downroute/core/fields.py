"""Field types for request bodies. They reject the values that PostgreSQL cannot store."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

MIN_YEAR = 1920
MAX_YEAR = 2200


def replace_error_message(message: str) -> WrapValidator:
    """Report any failure of the preceding constraints as `message`."""

    def validate_value(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
        try:
            return handler(value)
        except ValidationError:
            raise ValueError(message) from None

    return WrapValidator(validate_value)


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Enter a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# Give each use a length: Annotated[SingleLineText, Field(max_length=60)].
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x08\x0a-\x1f\x7f]*$")
]
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

NonNegativeInt32 = Annotated[int, Field(ge=0, le=2**31 - 1)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
UtcDateTime = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]

# EmailStr lowercases only the domain.
Email = Annotated[
    EmailStr, AfterValidator(str.lower), replace_error_message("Enter a valid email address.")
]
IcaoCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{4}$"),
    replace_error_message("Enter a four-letter ICAO code."),
]
