"""Flask extensions, and typed access to the parts that create_app was given."""

from dataclasses import dataclass

from flask import current_app
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate

from sectorline.config import Settings
from sectorline.engine.interface import AnalysisEngine
from sectorline.storage.interface import ObjectStore

jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    engine: AnalysisEngine
    object_store: ObjectStore


def _get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies


def get_settings() -> Settings:
    return _get_dependencies().settings


def get_analysis_engine() -> AnalysisEngine:
    return _get_dependencies().engine


def get_object_store() -> ObjectStore:
    return _get_dependencies().object_store
