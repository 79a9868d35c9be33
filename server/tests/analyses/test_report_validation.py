import json

import pytest

from dev.canned_checks import CANNED_DRILLS
from dev.canned_report import build_canned_report
from sectorline.engine.enums import ThrowEvent
from tests.support.api import get_outcome, get_used_count, script_engine, submit_analysis


def build_report_response(event=ThrowEvent.DISCUS, **changed_fields):
    report = build_canned_report(event).model_dump(mode="json") | changed_fields
    return {"kind": "malformed", "text": json.dumps(report)}


def build_fix_response(**changed_fields):
    first_fix, *other_fixes = build_canned_report(ThrowEvent.DISCUS).model_dump(mode="json")[
        "fixes"
    ]
    return build_report_response(fixes=[first_fix | changed_fields, *other_fixes])


@pytest.mark.parametrize(("score", "expected"), [(7.26, 7.3), (11.2, 10), (-1, 0)])
def test_score_is_rounded_and_clamped(client, run_jobs, score, expected):
    script_engine(client, build_report_response(score=score))
    path = submit_analysis(client)

    run_jobs()

    assert client.get(path).json["score"] == expected


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"kind": "malformed"}, id="malformed JSON"),
        pytest.param({"kind": "malformed", "text": ""}, id="empty"),
        pytest.param(build_report_response(fixes=[]), id="no fixes"),
        pytest.param(build_fix_response(rank=2), id="duplicate rank"),
        pytest.param(build_fix_response(drills=[]), id="no drills"),
        pytest.param(build_fix_response(drills=[CANNED_DRILLS[0].model_dump()] * 4), id="4 drills"),
        pytest.param(build_fix_response(fixKey="discus.other"), id="unmeasured fix"),
        pytest.param(build_report_response(phases=[]), id="no phases"),
        pytest.param(build_report_response(strengths=[]), id="no strength"),
        pytest.param(build_report_response(ThrowEvent.JAVELIN), id="another event"),
    ],
)
def test_invalid_report_is_a_refunded_bad_response(client, run_jobs, response):
    script_engine(client, response)
    path = submit_analysis(client)

    run_jobs()

    assert get_outcome(client, path) == ("failed", "bad_response")
    assert client.get(path).json["result"] is None
    assert get_used_count(client) == 0
