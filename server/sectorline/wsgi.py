"""The production entry point of the API and of `flask db`. It exits if a setting is missing."""

import gc

from sectorline.app import create_app
from sectorline.config import S3Settings, Settings, load_settings
from sectorline.lazy_engine import LazyPoseEngine
from sectorline.logs import configure_logging
from sectorline.storage.s3 import S3ObjectStore

settings = load_settings(Settings)
configure_logging(settings)
engine = LazyPoseEngine(settings.pose_model_directory)
app = create_app(settings, engine, S3ObjectStore(load_settings(S3Settings)))
# A large response triggers a full collection, which would otherwise scan every imported module.
gc.freeze()
