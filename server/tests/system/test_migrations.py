import subprocess
import sys

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.processes import SERVER_DIRECTORY, build_environment
from dev.provisioning import create_temporary_database, drop_database
from sectorline.database import db


@pytest.fixture
def empty_database_url(database_url, create_test_app):
    """An empty database, with the context of an application that uses it."""
    with (
        create_temporary_database(database_url) as url,
        create_test_app(database_url=url).app_context(),
    ):
        yield url


def run_prepare_command(environment):
    return subprocess.run(
        [sys.executable, "-m", "dev", "prepare"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


@pytest.mark.usefixtures("empty_database_url")
def test_migrations_build_the_schema_of_the_models():
    flask_migrate.upgrade()

    with db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


@pytest.mark.usefixtures("empty_database_url")
def test_migrations_can_be_reverted():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_prepare_creates_and_migrates_the_database(settings, empty_database_url):
    drop_database(empty_database_url)

    result = run_prepare_command(build_environment(settings) | {"DATABASE_URL": empty_database_url})

    assert result.returncode == 0, result.stderr
    assert "analyses" in inspect(db.engine).get_table_names()


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_prepare_names_an_unreachable_service_in_one_line(settings, closed_port, variable, scheme):
    url = f"{scheme}://127.0.0.1:{closed_port}/0"

    result = run_prepare_command(build_environment(settings) | {variable: url})

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert variable in line
