from dataclasses import asdict, replace
from unittest.mock import patch

import pytest
from numpy.testing import assert_equal

from evaluation.synthetic.motion import Technique
from sectorline.engine.pose import cache
from sectorline.engine.pose.cache import load_poses, save_poses
from tests.support.poses import keep_samples, project_throw


@pytest.fixture
def poses():
    return project_throw(Technique.DISCUS)[0]


@pytest.fixture
def cache_path(tmp_path):
    return tmp_path / "poses"


def test_saved_poses_load_unchanged(poses, cache_path):
    save_poses(poses, cache_path)

    assert_equal(asdict(load_poses(cache_path)), asdict(poses))


def test_empty_sequence_is_cached(poses, cache_path):
    save_poses(keep_samples(poses, []), cache_path)

    assert load_poses(cache_path).xy_px.shape == (0, 33, 2)


def test_absent_camera_offset_stays_absent(poses, cache_path):
    save_poses(replace(poses, camera_offset_px=None), cache_path)

    assert load_poses(cache_path).camera_offset_px is None


def test_unknown_pan_stays_unknown(poses, cache_path):
    save_poses(replace(poses, is_pan_known=False), cache_path)

    assert load_poses(cache_path).is_pan_known is False


def test_interrupted_save_leaves_no_file(poses, cache_path):
    with patch("numpy.savez_compressed", side_effect=TimeoutError), pytest.raises(TimeoutError):
        save_poses(poses, cache_path)

    assert not cache_path.exists()


def test_absent_file_loads_as_none(cache_path):
    assert load_poses(cache_path) is None


def test_file_of_another_extractor_version_loads_as_none(poses, cache_path, monkeypatch):
    save_poses(poses, cache_path)
    monkeypatch.setattr(cache, "EXTRACTOR_VERSION", cache.EXTRACTOR_VERSION + 1)

    assert load_poses(cache_path) is None
