from datetime import timedelta

import pytest

from dev.canned_report import CannedResult, build_canned_report
from sectorline.clock import get_utc_now
from sectorline.engine.enums import ThrowEvent
from tests.factories import create_completed_analysis


@pytest.fixture
def add_throw(user):
    """Return a function whose keywords are CannedResult fields and Analysis columns."""

    def add(day_offset=0, event=ThrowEvent.DISCUS, **values):
        result_fields = {key: values.pop(key) for key in CannedResult.model_fields if key in values}
        report = build_canned_report(event, CannedResult(**result_fields))
        columns = {"thrown_at": get_utc_now() + timedelta(days=day_offset)} | values
        return create_completed_analysis(user, report, **columns)

    return add


@pytest.fixture
def add_reanalysis(add_throw):
    def add(original, **values):
        return add_throw(video=original.video, thrown_at=original.thrown_at, **values)

    return add


@pytest.fixture
def get_progress(client):
    def get(**query):
        return client.get("/progress", query_string={"event": "discus"} | query).json

    return get


@pytest.fixture
def put_tracking(client):
    def put(status="active", **fields):
        body = {"event": "discus", "fixKey": "discus.early_arm", "status": status} | fields
        return client.put("/fix-tracking", json=body)

    return put
