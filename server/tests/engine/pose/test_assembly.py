from sectorline.engine.pose.assembly import build_pose_sequence
from sectorline.engine.pose.decoding import ClipFormat
from tests.engine.pose.factories import create_search_frames, create_track


def test_pan_is_unknown_in_featureless_frames():
    clip_format = ClipFormat(width_px=640, height_px=360, frame_rate=30, frame_count=5)

    poses = build_pose_sequence(clip_format, create_search_frames(5), create_track(range(5)))

    assert not poses.is_pan_known
