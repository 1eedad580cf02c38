"""The bodies of `PATCH /sync` and `GET /sync`, built from the registered entities."""

from functools import reduce
from operator import or_
from typing import TYPE_CHECKING, Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import (
    BaseModel,
    Discriminator,
    Field,
    Tag,
    create_model,
    model_validator,
)
from typing_extensions import TypeAliasType

from newel.entities import ENTITIES, ENTITIES_BY_NAME
from newel.homes.entities import HOME
from newel.schemas import ApiModel
from newel.sync import changes
from newel.sync.entity import Entity
from newel.sync.schema_factory import (
    INPUT_CONFIG,
    OUTPUT_CONFIG,
    build_partial_schema,
    build_schema,
)

MAX_MUTATION_CHANGES = 500
MAX_REQUEST_CHANGES = 5_000
MAX_REQUEST_BYTES = 10 * 1024 * 1024
# The largest integer that a JavaScript number holds exactly.
MAX_SAFE_INTEGER = 2**53 - 1

Timestamps = dict[str, Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]]


class CreateChange(BaseModel):
    entity: str
    operation: Literal["create"]
    id: UUID
    fields: Any
    timestamps: Timestamps = {}

    def to_change(self) -> changes.Change:
        values = {name: getattr(self.fields, name) for name in self.fields.model_fields_set}
        return changes.Change(ENTITIES_BY_NAME[self.entity], True, self.id, values, self.timestamps)


class UpdateChange(BaseModel):
    entity: str
    operation: Literal["update"]
    id: UUID
    fields: Any
    timestamps: Timestamps

    @model_validator(mode="after")
    def check_timestamps(self) -> Self:
        wire_names = ENTITIES_BY_NAME[self.entity].wire_names
        for name in self.fields:
            if wire_names[name] not in self.timestamps:
                raise ValueError(f"timestamps has no entry for field {wire_names[name]}")
        return self

    def to_change(self) -> changes.Change:
        entity = ENTITIES_BY_NAME[self.entity]
        return changes.Change(entity, False, self.id, self.fields, self.timestamps)


def _build_create_change(entity: Entity) -> object:
    name = f"{entity.model.__name__}Create"
    fields = build_schema(name, entity.client_fields, INPUT_CONFIG)
    return _build_tagged_change(CreateChange, entity, fields, f"{entity.name}.create")


def _build_update_change(entity: Entity) -> object:
    name = f"{entity.model.__name__}Update"
    deletion_field = {"deleted_at": entity.row_fields["deleted_at"]}
    fields = build_partial_schema(name, entity.client_fields | deletion_field)
    return _build_tagged_change(UpdateChange, entity, fields, f"{entity.name}.update")


def _build_tagged_change(base: type[BaseModel], entity: Entity, fields: type, tag: str) -> object:
    annotations: dict[str, Any] = {"entity": Literal[entity.name], "fields": fields}
    model = create_model(f"{fields.__name__}Change", __base__=base, **annotations)
    return Annotated[model, Tag(tag)]


def _get_change_tag(value: object) -> str | None:
    return f"{value.get('entity')}.{value.get('operation')}" if isinstance(value, dict) else None


def _build_row_list(entity: Entity) -> object:
    row = build_schema(f"{entity.model.__name__}Row", entity.row_fields, OUTPUT_CONFIG)
    return list[row]  # type: ignore[valid-type]


if TYPE_CHECKING:
    Change = CreateChange | UpdateChange
    EntityRows = dict[str, list[dict[str, Any]]]
else:
    _change_types = [
        # A home is created by `POST /homes`.
        *(_build_create_change(entity) for entity in ENTITIES if entity is not HOME),
        *(_build_update_change(entity) for entity in ENTITIES),
    ]
    _discriminator = Discriminator(
        _get_change_tag,
        custom_error_type="unknown_change",
        custom_error_message="entity and operation must name a supported change",
    )
    Change = TypeAliasType("Change", Annotated[reduce(or_, _change_types), _discriminator])
    EntityRows = create_model(
        "EntityRows",
        __doc__="Rows by entity name. An entity without rows is omitted.",
        **{entity.name: (_build_row_list(entity), []) for entity in ENTITIES},
    )


class Mutation(ApiModel):
    """One user action. It is applied once, however often it is sent."""

    id: UUID
    changes: list[Change] = Field(max_length=MAX_MUTATION_CHANGES)


class PushRequest(ApiModel):
    home_id: UUID
    mutations: list[Mutation] = Field(max_length=MAX_REQUEST_CHANGES)

    @model_validator(mode="after")
    def check_change_count(self) -> Self:
        change_count = sum(len(mutation.changes) for mutation in self.mutations)
        if change_count > MAX_REQUEST_CHANGES:
            raise ValueError(
                f"a request holds at most {MAX_REQUEST_CHANGES} changes, got {change_count}"
            )
        return self


class PushResponse(ApiModel):
    revision: int = Field(description="The home's head revision. It is not a pull cursor.")
    server_time: int = Field(description="Milliseconds since the epoch.")
    rows: EntityRows


class PullResponse(ApiModel):
    revision: int = Field(description="The `since` of the next pull.")
    has_more: bool
    is_snapshot: bool = Field(description="Whether `rows` replaces the whole replica.")
    access_version: int
    server_time: int = Field(description="Milliseconds since the epoch.")
    rows: EntityRows
