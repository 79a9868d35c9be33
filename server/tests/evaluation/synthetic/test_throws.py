import numpy as np
import pytest

from evaluation.synthetic import skeleton
from evaluation.synthetic.motion import Technique, compute_hip_centres
from evaluation.synthetic.throws import create_throw, create_walk, list_fault_keys
from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import Landmark

SEGMENT_LENGTHS_M = {
    ("HIP", "KNEE"): skeleton.THIGH_LENGTH_M,
    ("KNEE", "ANKLE"): skeleton.SHANK_LENGTH_M,
    ("HEEL", "TOE"): skeleton.FOOT_LENGTH_M,
    ("SHOULDER", "ELBOW"): skeleton.UPPER_ARM_LENGTH_M,
    ("ELBOW", "WRIST"): skeleton.FOREARM_LENGTH_M,
}
THROW_ARGUMENTS = [
    *({"technique": technique} for technique in Technique),
    *({"technique": technique, "is_standing": True} for technique in Technique),
    *(
        {"technique": technique, "faults": {fault_key: 1.0}}
        for technique in Technique
        for fault_key in list_fault_keys(technique)
    ),
]


@pytest.fixture(
    scope="module",
    params=THROW_ARGUMENTS,
    ids=lambda arguments: " ".join(map(str, arguments.values())),
)
def throw(request):
    return create_throw(**request.param)


def compute_speeds_m_per_sec(motion):
    return np.linalg.norm(np.gradient(motion.landmarks_m, motion.times_sec, axis=0), axis=-1)


def test_segments_keep_their_lengths(throw):
    for side in ("LEFT", "RIGHT"):
        for parts, length_m in SEGMENT_LENGTHS_M.items():
            start_m, end_m = (throw.landmarks_m[:, Landmark[f"{side}_{part}"]] for part in parts)

            np.testing.assert_allclose(np.linalg.norm(end_m - start_m, axis=-1), length_m)


def test_grounded_feet_do_not_slide(throw):
    toes_m = throw.landmarks_m[:, [Landmark.LEFT_TOE, Landmark.RIGHT_TOE]]
    is_grounded = toes_m[..., 1] <= skeleton.SOLE_HEIGHT_M + 1e-9

    steps_m = np.linalg.norm(np.diff(toes_m, axis=0), axis=-1)

    assert steps_m[is_grounded[1:] & is_grounded[:-1]].sum() < 0.01


def test_no_joint_moves_faster_than_an_elite_hand(throw):
    assert compute_speeds_m_per_sec(throw).max() < 27


def test_two_bone_chain_bends_toward_the_bend_direction():
    root, target, bend_direction = np.array([[0.0, 0, 0], [0, -0.8, 0], [1, 0, 0]])

    middle, end = skeleton.solve_two_bone_chain(root, target, bend_direction, (0.5, 0.5))

    assert middle == pytest.approx([0.3, -0.4, 0])
    assert end == pytest.approx(target)


def test_fault_of_severity_zero_changes_nothing():
    faults = dict.fromkeys(list_fault_keys(Technique.HAMMER), 0.0)

    motion = create_throw(Technique.HAMMER, faults)

    np.testing.assert_allclose(motion.landmarks_m, create_throw(Technique.HAMMER).landmarks_m)


def test_timing_fault_moves_the_release_with_its_pose():
    motions = [create_throw(Technique.HAMMER, {"hammer.fast_winds": value}) for value in (0, 1)]

    clean, rushed = (
        motion.sample_at(np.array([motion.key_moments_sec["release"]])) for motion in motions
    )

    assert rushed.times_sec[0] < clean.times_sec[0] - 1
    np.testing.assert_allclose(rushed.landmarks_m, clean.landmarks_m, atol=1e-6)


def test_left_handed_throw_mirrors_the_throwing_hand():
    right_handed = create_throw(Technique.DISCUS)

    left_handed = create_throw(Technique.DISCUS, handedness=Handedness.LEFT)

    np.testing.assert_allclose(
        left_handed.landmarks_m[:, Landmark.LEFT_WRIST],
        right_handed.landmarks_m[:, Landmark.RIGHT_WRIST] * [1, 1, -1],
    )


@pytest.mark.parametrize("technique", Technique)
@pytest.mark.parametrize("duration_sec", [8, 20])
def test_long_clip_is_continuous_and_has_the_requested_duration(technique, duration_sec):
    motion = create_throw(technique, duration_sec=duration_sec)

    assert motion.duration_sec == pytest.approx(duration_sec)
    assert compute_speeds_m_per_sec(motion).max() < 27


def test_duration_shorter_than_the_throw_is_rejected():
    with pytest.raises(ValueError, match="duration_sec=2 is shorter"):
        create_throw(Technique.DISCUS, duration_sec=2)


def test_walker_crosses_the_circle():
    hip_x_m = compute_hip_centres(create_walk().landmarks_m)[:, 0]

    assert hip_x_m[[0, -1]] == pytest.approx([-1.75, 1.75])
