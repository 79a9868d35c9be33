"""The real models on rendered throws, whose true joint positions are known."""

import subprocess
import sys
from dataclasses import asdict

import numpy as np
import pytest
from numpy.testing import assert_equal

from dev.demo import SAMPLE_DIRECTORY
from dev.settings import DevSettings
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_throw
from evaluation.synthetic.write_samples import SAMPLE_CAMERA, SAMPLE_THROWS
from sectorline.engine.motion.mirroring import mirror_poses
from sectorline.engine.pose.pose import LIMB_JOINTS
from sectorline.engine.pose_extractor import PoseExtractor
from sectorline.media.ffmpeg import run_program

MODEL_DIRECTORY = DevSettings().pose_model_directory
DISCUS_PATH = SAMPLE_DIRECTORY / "discus.mp4"
EMPTY_FIELD_PATH = SAMPLE_DIRECTORY / "empty-field.mp4"

AUDITED_EXTRACTION_SCRIPT = """
import sys
from pathlib import Path

def print_event(event, arguments):
    if event.startswith(("socket.", "os.fork")):
        print(event, flush=True)

sys.addaudithook(print_event)
from sectorline.engine.pose_extractor import PoseExtractor
poses = PoseExtractor(Path(sys.argv[1])).extract_poses(Path(sys.argv[2]))
print("tracked" if len(poses.times_sec) else "empty")
"""


@pytest.fixture(scope="module")
def extractor():
    return PoseExtractor(MODEL_DIRECTORY, thread_count=2)


@pytest.fixture(scope="module")
def discus_poses(extractor):
    return extractor.extract_poses(DISCUS_PATH)


@pytest.fixture(scope="module")
def discus_motion():
    return create_throw(*SAMPLE_THROWS["discus"])


@pytest.fixture(scope="module")
def true_poses(discus_motion):
    return project_poses(discus_motion, SAMPLE_CAMERA)


@pytest.fixture
def filter_discus_clip(tmp_path):
    def write_clip(filter_graph):
        clip_path = tmp_path / "filtered.mp4"
        arguments = ["-i", str(DISCUS_PATH), "-filter_complex", filter_graph]
        run_program("ffmpeg", [*arguments, "-preset", "ultrafast", str(clip_path)], timeout_sec=120)
        return clip_path

    return write_clip


def list_frame_indices(poses):
    return np.rint(poses.times_sec * poses.frame_rate).astype(int).tolist()


def measure_median_error(poses, expected_poses):
    """Return the median distance between limb joints, as a fraction of the athlete's height."""
    _, indices, expected_indices = np.intersect1d(
        list_frame_indices(poses), list_frame_indices(expected_poses), return_indices=True
    )
    offsets_px = poses.xy_px[indices] - expected_poses.xy_px[expected_indices]
    height_px = np.ptp(expected_poses.xy_px[0, :, 1])
    return np.median(np.linalg.norm(offsets_px[:, LIMB_JOINTS], axis=2)) / height_px


def test_joints_are_close_to_their_true_positions(discus_poses, true_poses):
    assert measure_median_error(discus_poses, true_poses) < 0.02


def test_every_frame_of_the_delivery_is_sampled(discus_poses, discus_motion):
    release_index = round(discus_motion.key_moments_sec["release"] * 30)

    assert set(list_frame_indices(discus_poses)) >= {*range(release_index - 12, release_index + 8)}


def test_mirrored_clip_gives_mirrored_poses(extractor, discus_poses, filter_discus_clip):
    poses = extractor.extract_poses(filter_discus_clip("hflip"))

    assert measure_median_error(mirror_poses(poses), discus_poses) < 0.01


def test_poses_depend_neither_on_thread_count_nor_on_earlier_clips(discus_poses):
    single_thread_extractor = PoseExtractor(MODEL_DIRECTORY, thread_count=1)
    single_thread_extractor.extract_poses(SAMPLE_DIRECTORY / "shot-glide.mp4")

    poses = single_thread_extractor.extract_poses(DISCUS_PATH)

    assert_equal(asdict(poses), asdict(discus_poses))


def test_thrower_is_tracked_beside_a_larger_bystander(extractor, true_poses, filter_discus_clip):
    bystander = "[0]trim=end_frame=1,crop=iw/2:ih,scale=1.25*iw:-2[bystander]"
    clip_path = filter_discus_clip(
        f"{bystander};[0]pad=1800[wide];[wide][bystander]overlay=1000:-90"
    )

    assert measure_median_error(extractor.extract_poses(clip_path), true_poses) < 0.02


def test_each_repeated_picture_is_sampled_once(extractor, filter_discus_clip):
    clip_path = filter_discus_clip(
        "trim=start_frame=75:end_frame=100,setpts=3*(PTS-STARTPTS),fps=30"
    )

    assert list_frame_indices(extractor.extract_poses(clip_path))[:24] == list(range(0, 72, 3))


def test_long_wait_before_the_throw_is_sampled_sparsely(extractor, filter_discus_clip):
    poses = extractor.extract_poses(filter_discus_clip("tpad=start_mode=clone:start_duration=15"))

    assert 20 <= np.sum(poses.times_sec < 10) <= 30


def test_empty_field_gives_no_samples(extractor):
    poses = extractor.extract_poses(EMPTY_FIELD_PATH)

    assert poses.xy_px.shape == (0, 33, 2)


@pytest.mark.parametrize("filter_graph", ["scale=1280:2", "scale=2:1280", "scale=2:2", "fps=0.5"])
def test_degenerate_clip_gives_no_samples(extractor, filter_discus_clip, filter_graph):
    assert extractor.extract_poses(filter_discus_clip(filter_graph)).times_sec.size == 0


def test_importing_and_running_the_models_opens_no_socket_and_forks_no_process(filter_discus_clip):
    """A fresh interpreter, because this one has imported the runtime already."""
    clip_path = filter_discus_clip("trim=2.5:3,setpts=PTS-STARTPTS")
    command = [sys.executable, "-c", AUDITED_EXTRACTION_SCRIPT, MODEL_DIRECTORY, clip_path]

    output = subprocess.check_output(command, text=True)

    assert output.splitlines() == ["tracked"]
