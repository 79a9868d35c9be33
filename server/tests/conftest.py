"""Fixtures on real PostgreSQL, Redis and SMTP.

Each pytest process creates a database on the server at DATABASE_URL, and each test has its own
Redis key prefix and object directory. A test that requests none of these fixtures needs no service.
"""

from contextlib import ExitStack
from datetime import timedelta
from functools import partial
from uuid import uuid4

import hypothesis
import pytest
from sqlalchemy import NullPool, create_engine

from dev.app import create_dev_app
from dev.provisioning import (
    create_temporary_bucket,
    create_temporary_database,
    delete_redis_keys,
    find_free_port,
)
from dev.settings import DevSettings
from sectorline.clock import get_utc_now
from sectorline.config import S3Settings
from sectorline.database import db
from sectorline.extensions import get_object_store
from tests.factories import create_user
from tests.support import clients
from tests.support.database import delete_all_rows
from tests.support.engine import StubEngine
from tests.support.jobs import run_queued_jobs
from tests.support.mail import run_smtp_server

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        db.metadata.create_all(create_engine(url, poolclass=NullPool))
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler


@pytest.fixture
def settings(database_url, smtp_server, tmp_path):
    settings = DevSettings(
        database_url=database_url,
        redis_key_prefix=f"sectorline-test-{uuid4().hex}",
        mail_server=smtp_server.hostname,
        mail_port=smtp_server.port,
        data_directory=tmp_path / "data",
        s3_endpoint_url=None,
    )
    yield settings
    delete_redis_keys(settings)


@pytest.fixture
def engine():
    return StubEngine()


@pytest.fixture
def create_test_app(settings, engine):
    """Return a function that creates an application, with the given settings changed."""
    with ExitStack() as exit_stack:

        def create_app(**changed_settings):
            app = create_dev_app(DevSettings(**dict(settings) | changed_settings), engine)
            exit_stack.callback(app.extensions["celery"].close)
            with app.app_context():
                exit_stack.callback(db.engine.dispose)
            return app

        yield create_app


@pytest.fixture
def app(create_test_app):
    """The application, with its context pushed. Requests and jobs get contexts of their own."""
    app = create_test_app()
    with app.app_context():
        yield app
        delete_all_rows()


@pytest.fixture
def object_store(app):
    return get_object_store()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def create_client(app):
    return partial(clients.create_client, app)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def run_jobs(app):
    return partial(run_queued_jobs, app)


@pytest.fixture
def clock(time_machine):
    """A clock for shift and move_to. It starts at noon UTC tomorrow, far from a quota reset."""
    time_machine.move_to((get_utc_now() + timedelta(days=1)).replace(hour=12, minute=0))
    return time_machine


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections."""
    return find_free_port()


@pytest.fixture(scope="session")
def s3_settings():
    if not DevSettings().s3_endpoint_url:
        pytest.skip("S3_ENDPOINT_URL is not set")
    with create_temporary_bucket(S3Settings()) as settings:
        yield settings


@pytest.fixture
def unreachable_s3_settings(closed_port):
    return S3Settings(
        endpoint_url=f"http://127.0.0.1:{closed_port}",
        public_endpoint_url=None,
        access_key_id="unused",
        secret_access_key="unused",
    )
