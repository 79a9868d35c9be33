"""The application factory."""

from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import request
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from sectorline import health
from sectorline.analyses import routes as analysis_routes
from sectorline.analyses.state import fail_timed_out_analyses
from sectorline.auth import routes as auth_routes
from sectorline.auth.tokens import authenticate_request, is_token_required
from sectorline.config import (
    CONNECT_TIMEOUT_SEC,
    DATABASE_POOL_SIZE,
    REDIS_SOCKET_OPTIONS,
    Settings,
)
from sectorline.database import begin_snapshot, db
from sectorline.engine.interface import AnalysisEngine
from sectorline.error_handlers import register_error_handlers
from sectorline.export import routes as export_routes
from sectorline.extensions import Dependencies, jwt, limiter, mail, migrate
from sectorline.job_queue import init_celery
from sectorline.logs import register_request_logging
from sectorline.progress import routes as progress_routes
from sectorline.sockets import init_sockets
from sectorline.storage.interface import ObjectStore
from sectorline.users import routes as user_routes
from sectorline.videos import routes as video_routes

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"
MAX_REQUEST_SIZE_BYTES = 64 * 1024
BLUEPRINTS = (
    auth_routes.blueprint,
    user_routes.blueprint,
    video_routes.blueprint,
    analysis_routes.blueprint,
    progress_routes.blueprint,
    export_routes.blueprint,
    health.blueprint,
)


def create_api() -> APIFlask:
    """Return the routes alone, which is all that the OpenAPI document needs."""
    app = APIFlask(
        "sectorline",
        title="Sectorline API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_app(config: Settings, engine: AnalysisEngine, object_store: ObjectStore) -> APIFlask:
    app = create_api()
    app.config.update(_build_flask_config(config))
    app.extensions["dependencies"] = Dependencies(config, engine, object_store)

    register_request_logging(app)
    register_error_handlers(app)
    app.before_request(_prepare_request)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    init_celery(app, config)
    init_sockets(app, config)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0
    )
    return app


def _prepare_request() -> None:
    if not is_token_required():
        return
    if request.method == "GET":
        begin_snapshot()
    user = authenticate_request()
    fail_timed_out_analyses(user.id)


def _build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "JWT_SECRET_KEY": Key.load(settings.secret_key.get_secret_value(), "HS256"),
        "MAX_CONTENT_LENGTH": MAX_REQUEST_SIZE_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": DATABASE_POOL_SIZE,
            # An overflow connection is closed after use, so a busy API would keep reconnecting.
            "max_overflow": 0,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SEC, "options": "-c timezone=UTC"},
        },
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_SOCKET_OPTIONS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }
