"""Points one of the current application's dependencies at a closed loopback port."""

from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import patch

from flask import current_app

from sectorline.database import db
from sectorline.storage.s3 import S3ObjectStore
from tests.support.database import listen_to_event


def simulate_object_store_outage(unreachable_s3_settings):
    object_store = S3ObjectStore(unreachable_s3_settings)
    dependencies = replace(current_app.extensions["dependencies"], object_store=object_store)
    return patch.dict(current_app.extensions, dependencies=dependencies)


@contextmanager
def simulate_database_outage(closed_port):
    def redirect_connection(_dialect, _record, _arguments, parameters):
        parameters.update(host="127.0.0.1", port=closed_port)

    with listen_to_event(db.engine, "do_connect", redirect_connection):
        db.engine.dispose()
        yield
