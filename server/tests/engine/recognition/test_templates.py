"""Each template, acted out by a stick figure, must be told apart from the others."""

import numpy as np
import pytest

from sectorline.engine.enums import Handedness, NoThrowReason, ThrowEvent
from sectorline.engine.motion.landmark_groups import ARMS, LEGS
from sectorline.engine.motion.smoothing import interpolate_columns
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark, PoseSequence
from sectorline.engine.recognition.posture import ARM_PARTS, LEG_PARTS, BodyPart
from sectorline.engine.recognition.recogniser import recognise_throw
from sectorline.engine.recognition.templates import load_templates

THROW_TEMPLATES = {template.name: template for template in load_templates() if template.event}
OTHER_TEMPLATES = {template.name: template for template in load_templates() if not template.event}
RELEASE_SEC = 3.0


def create_side_view_poses(template):
    times_sec = np.arange(0, RELEASE_SEC + 0.5, 1 / 30)

    def sample_values(values):
        is_defined = ~np.isnan(values[:, 0])
        step_times_sec = RELEASE_SEC + template.times_sec[is_defined]
        return interpolate_columns(times_sec, step_times_sec, values[is_defined])

    yaw_rad = np.radians(sample_values(template.yaw_deg[:, None]))
    to_right_shoulder = np.hstack([np.sin(yaw_rad), np.cos(yaw_rad), 0 * yaw_rad]) / 3
    neck = sample_values(template.positions[BodyPart.TRUNK])
    points = np.zeros((len(times_sec), LANDMARK_COUNT, 3))
    points[:, Landmark.RIGHT_SHOULDER] = neck + to_right_shoulder
    points[:, Landmark.LEFT_SHOULDER] = neck - to_right_shoulder
    for part in ARM_PARTS:
        points[:, Landmark[part.name]] = neck + sample_values(template.positions[part])
    for part in LEG_PARTS:
        points[:, Landmark[part.name]] = sample_values(template.positions[part])
    for root, middle, end in (ARMS[0], *LEGS):
        points[:, middle] = (points[:, root] + points[:, end]) / 2

    world_xyz_m = points[:, :, [0, 2, 1]] * (0.5, -0.5, -0.5)
    xy_px = 500 + 200 * world_xyz_m[:, :, :2]
    confidence = np.full(points.shape[:2], 0.8)
    return PoseSequence(1000, 1000, 30.0, times_sec[-1], times_sec, xy_px, world_xyz_m, confidence)


@pytest.mark.parametrize("name", THROW_TEMPLATES)
def test_throw_template_is_recognised_with_its_release(name):
    template = THROW_TEMPLATES[name]

    throw = recognise_throw(
        create_side_view_poses(template), template.event, Handedness.RIGHT, None
    )

    assert throw.release_sec == pytest.approx(RELEASE_SEC, abs=0.03)


@pytest.mark.parametrize(
    ("name", "similar_event"),
    [
        ("pitch", ThrowEvent.JAVELIN),
        ("bowling", ThrowEvent.JAVELIN),
        ("serve", ThrowEvent.SHOT),
        ("forehand", ThrowEvent.DISCUS),
        ("two_handed_swing", ThrowEvent.HAMMER),
    ],
)
def test_other_sport_is_refused_as_no_throw(name, similar_event):
    poses = create_side_view_poses(OTHER_TEMPLATES[name])

    refusal = recognise_throw(poses, similar_event, Handedness.RIGHT, None)

    assert refusal.reason is NoThrowReason.NO_THROW
