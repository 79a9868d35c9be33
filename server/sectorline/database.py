"""The declarative base, the SQLAlchemy extension, snapshots and advisory locks."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ARRAY, DateTime, Double, Enum, MetaData, Text, func, select
from sqlalchemy.orm import DeclarativeBase


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def begin_snapshot() -> None:
    """Begin a transaction whose queries all see the same rows, whatever is deleted meanwhile."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@contextmanager
def try_advisory_lock(name: str) -> Iterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if this process dies."""
    with db.engine.begin() as connection:
        lock_key = func.hashtextextended(name, 0)
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))
