"""Derives wire schemas from the fields of a table model, so that each field is declared once."""

from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, create_model, with_config
from pydantic.alias_generators import to_camel
from pydantic.fields import FieldInfo
from sqlmodel import SQLModel
from typing_extensions import TypedDict

Fields = dict[str, FieldInfo]

# An unknown key is refused, because ignoring it would lose the edit silently.
INPUT_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid", defer_build=True)
OUTPUT_CONFIG = ConfigDict(
    alias_generator=to_camel, json_schema_serialization_defaults_required=True, defer_build=True
)


def get_declared_fields(model: type[SQLModel]) -> Fields:
    return dict(model.model_fields)


def build_schema(name: str, fields: Fields, config: ConfigDict) -> type[BaseModel]:
    """Build a model in which an omitted field takes its default."""
    definitions: dict[str, Any] = {
        field_name: (_get_annotation(field), field.default) for field_name, field in fields.items()
    }
    return create_model(name, __config__=config, **definitions)


def build_partial_schema(name: str, fields: Fields) -> Any:  # noqa: ANN401
    """Build a `TypedDict` in which an omitted field stays omitted."""
    annotations = {field_name: _get_annotation(field) for field_name, field in fields.items()}
    return with_config(INPUT_CONFIG)(TypedDict(name, annotations, total=False))  # type: ignore[operator]


def _get_annotation(field: FieldInfo) -> object:
    return Annotated[field.annotation, *field.metadata] if field.metadata else field.annotation
