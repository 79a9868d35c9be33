import pytest

from tests.support.api import (
    get_clip_bytes,
    get_outcome,
    get_used_count,
    script_engine,
    submit_analysis,
    upload_video,
)
from tests.support.engine import raise_engine_error


def test_no_throw_verdict_is_refunded_and_carries_its_reason(client, run_jobs):
    script_engine(client, {"kind": "no_throw", "reason": "wrong_event", "detectedEvent": "shot"})
    path = submit_analysis(client)

    run_jobs()

    no_throw = client.get(path).json["noThrow"]
    assert get_outcome(client, path) == ("failed", "no_throw_detected")
    assert (no_throw["reason"], no_throw["detectedEvent"]) == ("wrong_event", "shot")
    assert get_used_count(client) == 0


@pytest.mark.parametrize(
    ("damage_file", "trim_end_sec", "expected_error_code"),
    [
        (lambda content: content[: len(content) // 2], 2, "video_corrupt"),
        (lambda _: b"Training notes, not a video.", 2, "unsupported_format"),
        (lambda content: content, 9, "trim_out_of_range"),
    ],
)
def test_unusable_upload_is_refunded_with_its_own_error_code(
    client, run_jobs, damage_file, trim_end_sec, expected_error_code
):
    video_id = upload_video(client, damage_file(get_clip_bytes()), trimEndSec=trim_end_sec)
    path = submit_analysis(client, video_id)

    run_jobs()

    assert get_outcome(client, path) == ("failed", expected_error_code)
    assert get_used_count(client) == 0


def test_engine_exception_is_a_refunded_internal_error(client, engine, run_jobs):
    engine.side_effects = [raise_engine_error]
    path = submit_analysis(client)

    run_jobs()

    assert get_outcome(client, path) == ("failed", "internal_error")
    assert get_used_count(client) == 0
