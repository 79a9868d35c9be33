"""The whole engine, with the real pose model, on the rendered sample clips."""

from dataclasses import replace

import pytest

from dev.demo import SAMPLE_DIRECTORY
from dev.settings import DevSettings
from sectorline.engine.enums import Handedness, NoThrowReason, ShotStyle, ThrowEvent
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.pose_engine import PoseAnalysisEngine
from sectorline.engine.report import parse_report

DISCUS_REQUEST = AnalysisRequest(
    SAMPLE_DIRECTORY / "discus.mp4", ThrowEvent.DISCUS, Handedness.RIGHT
)
SHOT_REQUEST = AnalysisRequest(
    SAMPLE_DIRECTORY / "shot-glide.mp4", ThrowEvent.SHOT, Handedness.RIGHT, ShotStyle.GLIDE
)


@pytest.fixture(scope="module")
def pose_engine():
    return PoseAnalysisEngine(DevSettings().pose_model_directory)


@pytest.fixture(scope="module")
def cached_request(pose_engine, tmp_path_factory):
    return replace(DISCUS_REQUEST, pose_cache_path=tmp_path_factory.mktemp("cache") / "poses.npz")


@pytest.fixture(scope="module")
def first_report(pose_engine, cached_request):
    """This analysis also writes the pose cache."""
    return pose_engine.analyse_clip(cached_request)


def list_scores(report_json):
    report = parse_report(report_json)
    sub_scores = [phase.sub_score for phase in report.phases]
    return [report.score, *sub_scores, *(item.score for item in report.measurements)]


def test_another_clip_in_between_changes_no_report(pose_engine, first_report):
    pose_engine.analyse_clip(SHOT_REQUEST)

    assert parse_report(first_report).verdict == "throw"
    assert pose_engine.analyse_clip(DISCUS_REQUEST) == first_report


def test_cached_poses_give_the_same_report_without_the_clip(
    pose_engine, cached_request, first_report, tmp_path
):
    report = pose_engine.analyse_clip(replace(cached_request, clip_path=tmp_path / "absent.mp4"))

    assert report == first_report


def test_focus_changes_no_score(pose_engine, cached_request, first_report):
    focused_report = pose_engine.analyse_clip(replace(cached_request, focus_areas=("release",)))

    assert list_scores(focused_report) == list_scores(first_report)


def test_refuses_an_empty_scene(pose_engine):
    request = replace(DISCUS_REQUEST, clip_path=SAMPLE_DIRECTORY / "empty-field.mp4")

    assert parse_report(pose_engine.analyse_clip(request)).reason is NoThrowReason.NO_PERSON
