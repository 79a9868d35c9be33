"""The dev application: the product with stand-ins handed in, CORS and the /dev routes."""

from apiflask import APIBlueprint, APIFlask
from flask_cors import CORS

from dev.directory_store import DirectoryObjectStore
from dev.fake_engine import EngineResponse, FakeAnalysisEngine
from dev.settings import DevSettings
from sectorline.app import create_app
from sectorline.auth.tokens import get_current_user
from sectorline.config import S3Settings, load_settings
from sectorline.engine.interface import AnalysisEngine
from sectorline.lazy_engine import LazyPoseEngine
from sectorline.logs import configure_logging
from sectorline.schema import CamelCaseModel
from sectorline.storage.interface import ObjectStore
from sectorline.storage.s3 import S3ObjectStore


class EngineScript(CamelCaseModel):
    responses: list[EngineResponse]


def load_dev_app() -> tuple[DevSettings, APIFlask]:
    """Set up a dev process from its environment."""
    settings = load_settings(DevSettings)
    configure_logging(settings)
    return settings, create_dev_app(settings, LazyPoseEngine(settings.pose_model_directory))


def create_dev_app(settings: DevSettings, default_engine: AnalysisEngine) -> APIFlask:
    engine = FakeAnalysisEngine(settings, default_engine)
    object_store = _create_object_store(settings)
    app = create_app(settings, engine, object_store)
    app.register_blueprint(_create_engine_blueprint(engine))
    if isinstance(object_store, DirectoryObjectStore):
        app.register_blueprint(object_store.create_blueprint())
    CORS(app, max_age=3600)
    return app


def _create_object_store(settings: DevSettings) -> ObjectStore:
    if settings.s3_endpoint_url:
        return S3ObjectStore(load_settings(S3Settings))
    return DirectoryObjectStore(settings.data_directory, settings.secret_key.get_secret_value())


def _create_engine_blueprint(engine: FakeAnalysisEngine) -> APIBlueprint:
    blueprint = APIBlueprint("engine_responses", __name__)

    @blueprint.put("/dev/engine-responses")
    @blueprint.input(EngineScript, arg_name="body")
    @blueprint.output({}, status_code=204)
    def put_engine_responses(body: EngineScript) -> str:
        engine.set_responses(str(get_current_user().id), body.responses)
        return ""

    return blueprint
