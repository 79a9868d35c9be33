from concurrent.futures import ThreadPoolExecutor
from unittest.mock import create_autospec

from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.dense_pass import DensePass
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.sampling import DenseFrames
from tests.engine.pose.factories import create_frame, create_pose, create_texture, create_track

FRAME_INDICES = [0, 1, 2]


class RecordingLandmarker:
    def __init__(self, confidence):
        self.confidence = confidence
        self.mirror_flags_by_index = {index: [] for index in FRAME_INDICES}

    def generate_pose_pair(self, frame, region, netting_filter, is_mirrored_first):
        for is_mirrored in (is_mirrored_first, not is_mirrored_first):
            self.mirror_flags_by_index[frame.index].append(is_mirrored)
            yield create_pose(confidence=self.confidence)


def list_mirror_flags(confidence, paired_indices):
    """Run a dense pass. For each frame, return whether each of its estimates was mirrored."""
    reader = create_autospec(ClipReader, instance=True)
    reader.read_frames.return_value = [
        create_frame(create_texture(seed=index), index) for index in FRAME_INDICES
    ]
    landmarker = RecordingLandmarker(confidence)
    with ThreadPoolExecutor() as executor:
        dense_pass = DensePass(landmarker, NettingFilter.NONE, create_track([0, 2]), executor)
        dense_pass.estimate_poses(reader, DenseFrames(FRAME_INDICES, paired_indices))
    return list(landmarker.mirror_flags_by_index.values())


def test_clear_frame_has_a_second_estimate_only_if_it_is_paired():
    mirror_flags = list_mirror_flags(confidence=0.8, paired_indices={1})

    assert [len(flags) for flags in mirror_flags] == [1, 2, 1]


def test_low_confidence_frame_has_a_second_estimate():
    mirror_flags = list_mirror_flags(confidence=0.4, paired_indices=set())

    assert [len(flags) for flags in mirror_flags] == [2, 2, 2]


def test_single_estimates_alternate_between_crop_and_mirror_image():
    assert list_mirror_flags(confidence=0.8, paired_indices=set()) == [[False], [True], [False]]
