"""A value does not depend on where the camera stands, or on whether it pans."""

from dataclasses import replace

import pytest

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.cases import analyse_motion
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_throw
from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.enums import CameraView
from sectorline.engine.recognition.camera_view import SIDE_AZIMUTH_DEG, VIEW_TOLERANCE_DEG
from tests.engine.coaching.factories import create_recognised_throw, create_report, find_by_key

SWEEP_KEY = "discus.narrow_sweep"


def create_oblique_report(motion, side_offset_deg):
    azimuth_deg = SIDE_AZIMUTH_DEG + side_offset_deg
    return create_report(
        create_recognised_throw(motion, CameraView.OBLIQUE, azimuth_deg=azimuth_deg)
    )


def get_value(report, fix_key):
    return find_by_key(report.measurements, fix_key).value


@pytest.mark.parametrize("side_offset_deg", [-30, 30])
@pytest.mark.parametrize(
    ("technique", "fix_key"),
    [
        (Technique.DISCUS, "discus.base_width"),
        (Technique.DISCUS, "discus.release_trunk_lean"),
        (Technique.SHOT_GLIDE, "shot.base_width"),
        (Technique.JAVELIN, "javelin.short_impulse_step"),
    ],
)
def test_oblique_value_is_within_the_noise_of_the_side_value(technique, fix_key, side_offset_deg):
    motion = create_throw(technique)
    side_value = get_value(create_report(create_recognised_throw(motion)), fix_key)

    oblique_value = get_value(create_oblique_report(motion, side_offset_deg), fix_key)

    assert oblique_value == pytest.approx(side_value, abs=find_check(fix_key).noise)


def test_fault_is_ranked_just_outside_the_side_view():
    motion = create_throw(Technique.DISCUS, {SWEEP_KEY: 1.0})

    report = create_oblique_report(motion, VIEW_TOLERANCE_DEG + 2)

    assert report.fixes[0].fix_key == SWEEP_KEY


def test_check_is_not_measured_beyond_its_side_offset():
    side_offset_deg = find_check(SWEEP_KEY).max_side_offset_deg + 1

    report = create_oblique_report(create_throw(Technique.DISCUS), side_offset_deg)

    assert "too far round" in find_by_key(report.unmeasured_checks, SWEEP_KEY).reason


def test_score_does_not_jump_where_a_fault_stops_being_measured():
    motion = create_throw(Technique.DISCUS, {SWEEP_KEY: 1.0})
    limit_deg = find_check(SWEEP_KEY).max_side_offset_deg

    inside, outside = (create_oblique_report(motion, limit_deg + step) for step in (-0.5, 0.5))

    assert inside.score == pytest.approx(outside.score, abs=0.15)


def test_glide_length_is_unchanged_by_a_camera_that_follows_the_athlete():
    fix_key = "shot.glide_short_drive"
    throw = create_recognised_throw(create_throw(Technique.SHOT_GLIDE))
    pan_px = 100 * throw.motion.times_sec
    xy_px = throw.motion.xy_px - pan_px[:, None, None] * (1, 0)

    report = create_report(replace(throw, motion=replace(throw.motion, xy_px=xy_px, pan_px=pan_px)))

    assert get_value(report, fix_key) == get_value(create_report(throw), fix_key)


def test_glide_length_is_not_measured_if_the_pan_is_unknown():
    motion = create_throw(Technique.SHOT_GLIDE)
    poses = replace(project_poses(motion, CameraSetup()), is_pan_known=False)

    report = analyse_motion(motion, poses)

    assert "shot.glide_short_drive" in {check.fix_key for check in report.unmeasured_checks}
