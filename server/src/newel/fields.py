"""Field types that give a value its validation rule and its column type in one declaration."""

from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, EmailStr
from sqlalchemy import BigInteger, Enum, ForeignKey, String, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

MAX_NAME_LENGTH = 200
MAX_COMMENT_LENGTH = 2_000
MAX_URL_LENGTH = 4_000
MAX_NOTE_LENGTH = 100_000
MAX_LIST_LENGTH = 500
MAX_MILLIUNITS = 1_000_000_000_000
MAX_QUANTITY = 1_000_000_000
MAX_DAY_COUNT = 36_500
MIN_YEAR = 1800
MAX_YEAR = 2999

# PostgreSQL cannot store the NUL character in text.
TEXT_PATTERN = r"^[^\x00]*$"
WEB_URL_PATTERN = r"^[hH][tT][tT][pP][sS]?://[^\x00]+$"

DateT = TypeVar("DateT", bound=date)


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def refuse_encoded_word(address: str) -> str:
    # A To header would decode it (RFC 2047), and so name another recipient.
    if "=?" in address:
        raise ValueError('an e-mail address must not contain "=?"')
    return address


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN)]
Label = Annotated[str, Field(max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN)]
OptionalLabel = Annotated[str | None, Field(max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN)]
Comment = Annotated[str, Field(max_length=MAX_COMMENT_LENGTH, pattern=TEXT_PATTERN)]
NoteText = Annotated[str, Field(max_length=MAX_NOTE_LENGTH, pattern=TEXT_PATTERN)]
OptionalNoteText = Annotated[str | None, Field(max_length=MAX_NOTE_LENGTH, pattern=TEXT_PATTERN)]
OptionalUrl = Annotated[str | None, Field(max_length=MAX_URL_LENGTH, pattern=WEB_URL_PATTERN)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(refuse_encoded_word)]

Money = Annotated[int, Field(ge=0, le=MAX_MILLIUNITS, sa_type=BigInteger)]
OptionalMoney = Annotated[int | None, Field(ge=0, le=MAX_MILLIUNITS, sa_type=BigInteger)]
SignedMoney = Annotated[int, Field(ge=-MAX_MILLIUNITS, le=MAX_MILLIUNITS, sa_type=BigInteger)]
Quantity = Annotated[float, Field(ge=0, le=MAX_QUANTITY)]
OptionalQuantity = Annotated[float | None, Field(ge=0, le=MAX_QUANTITY)]
DayCount = Annotated[int, Field(ge=0, le=MAX_DAY_COUNT)]
OptionalDayCount = Annotated[int | None, Field(ge=0, le=MAX_DAY_COUNT)]
# A float, so that a row can be moved between two others by writing that row alone.
SortOrder = Annotated[float, Field(ge=-1e15, le=1e15)]

CalendarDate = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]

IdList = Annotated[list[UUID], Field(max_length=MAX_LIST_LENGTH, sa_type=ARRAY(Uuid))]
LabelList = Annotated[list[Label], Field(max_length=MAX_LIST_LENGTH, sa_type=ARRAY(String))]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Build a text column type for `enum_class`; a PostgreSQL enum is harder to migrate."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def declare_reference(table_name: str) -> Any:  # noqa: ANN401
    """Declare a required foreign key to `table_name`, whose removal removes this row."""
    return Field(sa_column_args=[_build_foreign_key(table_name, "CASCADE")], index=True)


def declare_optional_reference(table_name: str) -> Any:  # noqa: ANN401
    """Declare a nullable foreign key to `table_name`, whose removal clears it."""
    foreign_key = _build_foreign_key(table_name, "SET NULL")
    return Field(default=None, sa_column_args=[foreign_key], index=True)


def _build_foreign_key(table_name: str, on_delete: str) -> ForeignKey:
    # Checked at commit, so that the rows of one request can be written in any order.
    return ForeignKey(f"{table_name}.id", ondelete=on_delete, deferrable=True, initially="DEFERRED")
