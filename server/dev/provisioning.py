"""Creates and removes the database, Redis keys and bucket of a dev or test stack."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from sectorline.config import CONNECT_TIMEOUT_SEC, S3Settings, Settings
from sectorline.storage.s3 import S3ObjectStore, create_s3_client


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with _connect_to_cluster(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": make_url(database_url).database}):
            name = _quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    """End only this role's sessions. WITH (FORCE) needs a superuser while autovacuum runs."""
    with _connect_to_cluster(database_url) as connection:
        statement = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = :name AND usename = current_user"
        )
        connection.execute(statement, {"name": make_url(database_url).database})
        name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the PostgreSQL server of server_url."""
    url = make_url(server_url).set(database=f"sectorline_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


def create_bucket(settings: S3Settings) -> None:
    """Create the bucket unless it exists."""
    client = create_s3_client(settings, settings.endpoint_url)
    with suppress(client.exceptions.BucketAlreadyOwnedByYou, client.exceptions.BucketAlreadyExists):
        client.create_bucket(Bucket=settings.bucket)


@contextmanager
def create_temporary_bucket(store_settings: S3Settings) -> Iterator[S3Settings]:
    """Yield the settings of a new, empty bucket in the store of store_settings."""
    settings = store_settings.model_copy(update={"bucket": f"sectorline-test-{uuid4().hex}"})
    create_bucket(settings)
    try:
        yield settings
    finally:
        object_store = S3ObjectStore(settings)
        object_store.delete_objects(object_store.list_keys(""))
        create_s3_client(settings, settings.endpoint_url).delete_bucket(Bucket=settings.bucket)


def _connect_to_cluster(database_url: str) -> Connection:
    engine = create_engine(
        make_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )
    return engine.connect()


def _quote_database_name(connection: Connection, database_url: str) -> str:
    name = make_url(database_url).database or ""
    return connection.dialect.identifier_preparer.quote_identifier(name)
