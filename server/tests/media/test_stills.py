import pytest

from sectorline.engine.report import BoundingBox
from sectorline.media.cut import cut_clip
from sectorline.media.stills import encode_frame_jpegs, encode_thumbnail_jpeg, read_frame
from tests.media.videos import MARKED_PICTURE, decode_jpeg, write_video


@pytest.fixture(scope="module")
def clip_path(tmp_path_factory):
    """The marked picture, except that frame 37 is white."""
    directory = tmp_path_factory.mktemp("stills")
    picture = f"{MARKED_PICTURE},drawbox=color=white:t=fill:enable='eq(n,37)'"
    cut_clip(write_video(directory / "source.mp4", picture=picture), directory / "clip.mp4")
    return directory / "clip.mp4"


def test_each_frame_is_the_one_at_its_requested_time(clip_path):
    images = encode_frame_jpegs(clip_path, [37 / 30, 36 / 30, 38 / 30, 0.3])

    assert [decode_jpeg(image).min() > 240 for image in images] == [True, False, False, False]


@pytest.mark.parametrize("rate", [29.97, 60])
def test_seek_reaches_each_frame_around_a_keyframe(tmp_path, rate):
    picture = "color=size={size}:rate={rate},geq=lum='235*eq(X,N)':cb=128"
    clip_path = tmp_path / "clip.mp4"
    cut_clip(write_video(tmp_path / "source.mp4", rate=rate, picture=picture), clip_path)

    frames = [read_frame(clip_path, index / rate) for index in range(40)]

    assert [frame[0, :, 0].argmax() for frame in frames] == list(range(40))


def test_time_at_the_end_of_the_clip_gives_the_last_frame(clip_path):
    assert decode_jpeg(encode_frame_jpegs(clip_path, [2.0])[0]).shape == (96, 160, 3)


def test_thumbnail_is_cropped_to_the_athlete(clip_path):
    box_inside_red_square = BoundingBox(x=0, y=0, width=0.1, height=0.15)

    thumbnail = decode_jpeg(encode_thumbnail_jpeg(clip_path, 0, box_inside_red_square))

    assert thumbnail[..., 2].min() > 200
