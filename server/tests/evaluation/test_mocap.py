import numpy as np
import pytest

from evaluation.mocap.recordings import read_recording
from evaluation.mocap.true_values import compute_true_values
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import ShotStyle, ThrowEvent
from sectorline.engine.pose.sequence import Landmark

CHECKS = list_checks(ThrowEvent.SHOT, ShotStyle.ROTATIONAL)


def write_recording(motion, csv_path):
    columns = {"time_sec": motion.times_sec} | {
        f"{landmark.name.lower()}_{axis}": motion.landmarks_m[:, landmark, axis_index]
        for landmark in Landmark
        for axis_index, axis in enumerate("yzx")
    }
    rows = np.column_stack(list(columns.values()))
    np.savetxt(csv_path, rows, delimiter=",", header=",".join(columns), comments="")


def is_in_target_range(check, value):
    is_too_low = check.too_low and value < check.too_low.school_limit
    is_too_high = check.too_high and value > check.too_high.school_limit
    return not (is_too_low or is_too_high)


def test_key_moments_of_a_recording_match_its_keyframes(tmp_path):
    motion = create_throw(Technique.SHOT_ROTATIONAL).sample_frames(100)
    write_recording(motion, tmp_path / "put.csv")

    moments_sec = read_recording(tmp_path / "put.csv").key_moments_sec

    expected_sec = {name: motion.key_moments_sec[name] for name in moments_sec}
    assert len(moments_sec) == 5
    assert moments_sec == pytest.approx(expected_sec, abs=0.05)


@pytest.mark.parametrize("check", CHECKS, ids=lambda check: check.key)
def test_planted_fault_takes_the_true_value_out_of_the_target_range(check):
    clean_value, faulty_value = (
        compute_true_values(create_throw(Technique.SHOT_ROTATIONAL, {check.key: severity}))[
            check.key
        ]
        for severity in (0.0, 1.0)
    )

    assert is_in_target_range(check, clean_value)
    assert not is_in_target_range(check, faulty_value)
