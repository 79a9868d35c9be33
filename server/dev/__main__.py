"""The dev entry points: python -m dev prepare | migrate | api | worker | scheduler."""

import logging

import click
import flask_migrate
from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import load_dev_app
from dev.provisioning import create_bucket, create_database, delete_redis_keys, drop_database
from sectorline.config import S3Settings, load_settings
from sectorline.health import ping_redis
from sectorline.videos.cleanup import delete_orphan_objects


@click.group()
def cli() -> None:
    """Run one process of the dev stack. dev/settings.py lists the environment variables."""


@cli.command("prepare")
@click.option("--recreate", is_flag=True, help="First delete all rows, Redis keys and objects.")
def prepare_services(recreate: bool) -> None:
    """Create and migrate the database at DATABASE_URL, and check Redis."""
    settings, app = load_dev_app()
    logging.getLogger("alembic").setLevel(logging.WARNING)
    try:
        ping_redis(settings.redis_url)
        if recreate:
            delete_redis_keys(settings)
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except RedisError as error:
        message = f"Redis is unreachable. Start it, or set REDIS_URL. ({error})"
        raise click.ClickException(message) from error
    except DBAPIError as error:
        raise click.ClickException(
            f"PostgreSQL cannot provide the database {make_url(settings.database_url).database}. "
            "Start it and create your role with `createuser --createdb`, or set DATABASE_URL. "
            f"({str(error.orig).splitlines()[0]})"
        ) from error

    if settings.s3_endpoint_url:
        create_bucket(load_settings(S3Settings))
    with app.app_context():
        flask_migrate.upgrade()
        if recreate:
            delete_orphan_objects(prefix="")


@cli.command("migrate")
@click.argument("message")
def generate_migration(message: str) -> None:
    """Write a migration for the changes to the models. Run prepare first."""
    _, app = load_dev_app()
    with app.app_context():
        flask_migrate.migrate(message=message)


@cli.command("api")
@click.option("--reload", "use_reloader", is_flag=True, help="Restart when a source file changes.")
def run_api(use_reloader: bool) -> None:
    """Serve the API and Socket.IO on API_HOST and API_PORT."""
    settings, app = load_dev_app()
    app.run(settings.api_host, settings.api_port, use_reloader=use_reloader, load_dotenv=False)


@cli.command("worker")
def run_worker() -> None:
    """Run jobs in threads, because Celery's prefork pool fails on macOS."""
    settings, app = load_dev_app()
    pool_options = ["--pool=threads", f"--concurrency={settings.worker_concurrency}"]
    app.extensions["celery"].start(["--quiet", "worker", "--without-mingle", *pool_options])


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs."""
    _, app = load_dev_app()
    app.extensions["celery"].start(["--quiet", "beat"])


cli()
