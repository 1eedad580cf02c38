"""The base class of all tables, and the constraints that follow from their fields."""

from annotated_types import Ge, Gt, Le
from pydantic.alias_generators import to_snake
from sqlalchemy import CheckConstraint, ColumnElement, Enum, Table, and_
from sqlalchemy.orm import declared_attr
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_index",
}


class TableModel(SQLModel):
    """A model whose table is named in snake_case."""

    @declared_attr.directive
    def __tablename__(cls) -> str:  # noqa: N805
        return to_snake(cls.__name__)


def get_table(model: type[SQLModel]) -> Table:
    """Return the Core table of `model`, for statements that need no ORM objects."""
    return model.metadata.tables[str(model.__tablename__)]


def add_check_constraints(model: type[SQLModel]) -> None:
    """Add a CHECK constraint for each enum field and each numeric range of `model`."""
    table = get_table(model)
    for name, field in model.model_fields.items():
        column = table.c[name]
        conditions: list[ColumnElement[bool]] = []
        if isinstance(column.type, Enum):
            conditions.append(column.in_(column.type.enums))
        for constraint in field.metadata:
            match constraint:
                case Ge(ge=minimum):
                    conditions.append(column >= minimum)
                case Gt(gt=exclusive_minimum):
                    conditions.append(column > exclusive_minimum)
                case Le(le=maximum):
                    conditions.append(column <= maximum)
        if conditions:
            check = CheckConstraint(and_(*conditions), name=f"{table.name}_{name}_check")
            table.append_constraint(check)
