from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest

from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.netting_selection import select_netting_filter
from tests.engine.pose.factories import create_frame, create_pose, create_texture


@pytest.mark.parametrize(
    ("confidences", "expected_filter"),
    [
        pytest.param((0.30, 0.46, 0.39), NettingFilter.BLUR, id="blur gains most"),
        pytest.param((0.20, 0.40, 0.45), NettingFilter.CLOSING, id="closing gains most"),
        pytest.param((0.40, 0.41, 0.42), NettingFilter.NONE, id="gain too small"),
        pytest.param((0.60, 0.70, 0.70), NettingFilter.NONE, id="clear view"),
    ],
)
def test_filter_is_used_only_if_it_clearly_helps(confidences, expected_filter):
    confidence_by_filter = dict(zip(NettingFilter, confidences, strict=True))
    samples = [(create_frame(create_texture()), create_pose().region)]

    def estimate_pose(frame, region, netting_filter):
        return create_pose(confidence=confidence_by_filter[netting_filter])

    with ThreadPoolExecutor(1) as executor:
        landmarker = SimpleNamespace(estimate_pose=estimate_pose)
        assert select_netting_filter(landmarker, executor, samples) is expected_filter
