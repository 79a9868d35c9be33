"""Invariants of a report, whatever tracking and recognition get wrong."""

from dataclasses import replace
from functools import cache

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import CameraView
from sectorline.engine.pose.sequence import Landmark
from sectorline.engine.report import CheckStatus, FixKind, parse_report
from tests.engine.coaching.factories import (
    create_recognised_throw,
    create_report,
    find_by_key,
    hide_landmarks,
    trim_motion,
)

seeded = settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
create_cached_throw = cache(create_throw)


@st.composite
def draw_degraded_throw(draw):
    motion = create_cached_throw(draw(st.sampled_from(Technique)), is_standing=draw(st.booleans()))
    release_sec = motion.key_moments_sec["release"]
    start_sec = draw(st.floats(0, release_sec - 0.3))
    throw = create_recognised_throw(
        trim_motion(motion, start_sec, release_sec + draw(st.floats(0, 1))),
        view=draw(st.sampled_from(CameraView)),
        noise_m=draw(st.floats(0, 0.1)),
        playback_speed=draw(st.sampled_from([1.0, 0.5, 0.1])),
    )
    misjudged = replace(
        throw,
        release_sec=throw.release_sec + draw(st.floats(-0.2, 0.2)),
        throw_yaw_deg=throw.throw_yaw_deg + draw(st.floats(-180, 180)),
    )
    hidden = draw(st.lists(st.sampled_from(Landmark), max_size=4))
    return hide_landmarks(misjudged, hidden, draw(st.slices(len(throw.motion.times_sec))))


def create_accepted_report(throw):
    report = create_report(throw)
    assume(report.verdict == "throw")
    return report


@seeded
@given(draw_degraded_throw())
def test_report_survives_validation(throw):
    report = create_report(throw)

    assert parse_report(report.model_dump_json()) == report


@seeded
@given(draw_degraded_throw())
def test_each_check_is_either_measured_or_explained(throw):
    report = create_accepted_report(throw)

    keys = [item.fix_key for item in report.measurements + report.unmeasured_checks]

    assert sorted(keys) == sorted(check.key for check in list_checks(throw.event, throw.shot_style))


@seeded
@given(draw_degraded_throw())
def test_fix_is_a_fault_only_if_its_check_failed(throw):
    report = create_accepted_report(throw)

    for fix in report.fixes:
        status = find_by_key(report.measurements, fix.fix_key).status
        assert (fix.kind is FixKind.FAULT) == (status is CheckStatus.FAILED)


@seeded
@given(draw_degraded_throw())
def test_gauge_holds_the_value_and_the_target(throw):
    for measurement in create_accepted_report(throw).measurements:
        marks = {measurement.value, measurement.target_min, measurement.target_max} - {None}
        assert measurement.scale_min <= min(marks) <= max(marks) <= measurement.scale_max


@seeded
@given(draw_degraded_throw())
def test_phases_and_their_key_frames_are_in_time_order(throw):
    times_sec = [
        time_sec
        for phase in create_accepted_report(throw).phases
        for time_sec in (phase.start_sec, phase.key_frame_sec, phase.end_sec)
        if time_sec is not None
    ]

    assert times_sec == sorted(times_sec)


@seeded
@given(draw_degraded_throw())
def test_phase_outside_the_clip_has_no_score(throw):
    phases = create_accepted_report(throw).phases

    assert all(phase.sub_score is None for phase in phases if phase.start_sec is None)
