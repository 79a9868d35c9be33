from datetime import timedelta

import pytest

from dev.canned_report import CannedResult, build_canned_report
from sectorline.clock import get_utc_now
from sectorline.engine.enums import ThrowEvent
from tests.factories import create_completed_analysis


@pytest.fixture
def add_throw(user):
    """Return a function whose keywords are CannedResult fields and Analysis columns."""

    def create_throw(day_offset=0, event=ThrowEvent.DISCUS, **values):
        result_fields = {key: values.pop(key) for key in CannedResult.model_fields if key in values}
        report = build_canned_report(event, CannedResult(**result_fields))
        columns = {"thrown_at": get_utc_now() + timedelta(days=day_offset)} | values
        return create_completed_analysis(user, report, **columns)

    return create_throw


@pytest.fixture
def add_reanalysis(add_throw):
    def create_reanalysis(original, **values):
        return add_throw(video=original.video, thrown_at=original.thrown_at, **values)

    return create_reanalysis


@pytest.fixture
def get_progress(client):
    def fetch_progress(**query):
        return client.get("/progress", query_string={"event": "discus"} | query).json

    return fetch_progress


@pytest.fixture
def put_tracking(client):
    def put_tracking_status(status="active", **fields):
        body = {"event": "discus", "fixKey": "discus.early_arm", "status": status} | fields
        return client.put("/fix-tracking", json=body)

    return put_tracking_status
