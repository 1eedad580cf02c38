"""Validation of a response from the CPSC recall API."""

import datetime
import re
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_pascal

OptionalText = Annotated[str, BeforeValidator(lambda value: value or "")]
NullAsEmptyList = BeforeValidator(lambda value: value or [])


class InvalidResponseError(ValueError):
    """The content is not a successful CPSC API response."""


def _repair_url(url: object) -> object:
    """Force HTTPS and restore the slash that some notices lack (`https:/www.cpsc.gov`)."""
    return re.sub(r"^https?:/+", "https://", url.strip()) if isinstance(url, str) else url


class _CpscModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)


class NamedEntry(_CpscModel):
    name: OptionalText = ""


class Product(NamedEntry):
    model: OptionalText = ""
    type: OptionalText = ""


class Notice(_CpscModel):
    recall_number: str = Field(pattern=r"^\d{2}-?\d{3}\w{0,2}$")
    recall_date: datetime.datetime
    url: Annotated[str, BeforeValidator(_repair_url)] = Field(alias="URL", pattern=r"^https://\S")
    title: str
    description: OptionalText = ""
    products: Annotated[list[Product], NullAsEmptyList] = []
    hazards: Annotated[list[NamedEntry], NullAsEmptyList] = []
    manufacturers: Annotated[list[NamedEntry], NullAsEmptyList] = []
    importers: Annotated[list[NamedEntry], NullAsEmptyList] = []
    distributors: Annotated[list[NamedEntry], NullAsEmptyList] = []

    def list_firm_names(self) -> list[str]:
        return [firm.name for firm in (*self.manufacturers, *self.importers, *self.distributors)]


def parse_response(content: bytes) -> list[Notice]:
    """Return the notices in `content`, or raise `InvalidResponseError` at the first bad row."""
    try:
        rows = TypeAdapter(list[dict[str, Any]]).validate_json(content)
    except ValidationError as error:
        reason = error.errors()[0]["msg"]
        raise InvalidResponseError(f"expected a JSON array of recall objects: {reason}") from error
    return [_parse_row(row, row_number) for row_number, row in enumerate(rows, start=1)]


def _parse_row(row: dict[str, Any], row_number: int) -> Notice:
    if not row.get("RecallNumber"):
        # The API reports a failure with HTTP 200 and a row that holds only a message.
        message = row.get("Title") or row.get("Message") or row.get("Description") or row
        raise InvalidResponseError(
            f"row {row_number} has no RecallNumber and may be an API error: {message!s:.300}"
        )
    try:
        return Notice.model_validate(row)
    except ValidationError as error:
        detail = error.errors()[0]
        field_path = ".".join(str(part) for part in detail["loc"])
        raise InvalidResponseError(
            f"row {row_number} (RecallNumber {row['RecallNumber']}): {field_path}: {detail['msg']}"
        ) from error
