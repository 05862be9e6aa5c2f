import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.sql.elements import KeyedColumnElement

from porchlight.clock import get_current_time

SEARCH_TEXT_COLUMN = "search_text"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid()),
        list[str]: ARRAY(Text()),
        dict[str, Any]: JSONB(),
        # Enums are stored by value in a text column, so a new value needs no migration.
        enum.Enum: Enum(
            enum.Enum, native_enum=False, length=32, values_callable=lambda members: [item.value for item in members]
        ),
    }

    @classmethod
    def list_data_columns(cls) -> list[KeyedColumnElement[Any]]:
        """Return the table's columns without the generated search text, which only search reads."""
        return [column for column in cls.__table__.columns if column.key != SEARCH_TEXT_COLUMN]


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
FamilyId = Annotated[UUID, mapped_column(ForeignKey("families.id", ondelete="CASCADE"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
