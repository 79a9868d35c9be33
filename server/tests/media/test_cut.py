import pytest

from evaluation.rotation_tag import set_rotation_tag
from sectorline.media.cut import choose_frame_rate, cut_clip
from sectorline.media.validation import TrimRange
from tests.media.videos import (
    H264_ARGUMENTS,
    HEVC_ARGUMENTS,
    MARKED_PICTURE,
    describe_file,
    find_marked_corner,
    measure_min_psnr_db,
    read_first_frame,
    read_first_luma,
    write_video,
)

CORNER_BY_ROTATION = [(90, "top right"), (180, "bottom right"), (270, "bottom left")]


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.mp4"


@pytest.fixture
def clip_path(tmp_path):
    return tmp_path / "clip.mp4"


def test_cut_has_the_length_of_the_trim_range(source_path, clip_path):
    write_video(source_path, duration_sec=6)

    clip = cut_clip(source_path, clip_path, TrimRange(1.5, 4))

    assert clip.duration_sec == pytest.approx(2.5, abs=0.04)


def test_cut_starts_at_the_trim_start(source_path, clip_path):
    picture = "color=black:size={size}:rate={rate},drawbox=color=white:t=fill:enable='eq(n,45)'"
    write_video(source_path, duration_sec=4, picture=picture)

    cut_clip(source_path, clip_path, TrimRange(1.5, 4))

    assert read_first_frame(clip_path).min() > 240


def test_trim_end_just_past_the_video_track_is_clamped(source_path, clip_path):
    write_video(source_path, duration_sec=3)

    clip = cut_clip(source_path, clip_path, TrimRange(0, 3.2))

    assert clip.duration_sec == pytest.approx(3, abs=0.04)


def test_hevc_in_quicktime_becomes_8_bit_bt709_h264(tmp_path, clip_path):
    source_path = write_video(tmp_path / "IMG 0001.MOV", output=HEVC_ARGUMENTS)

    cut_clip(source_path, clip_path)

    stream = describe_file(clip_path)["streams"][0]
    assert (stream["codec_name"], stream["pix_fmt"]) == ("h264", "yuv420p")
    assert {stream["color_space"], stream["color_transfer"], stream["color_primaries"]} == {"bt709"}


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"])
def test_hdr_grey_card_stays_mid_grey(source_path, clip_path, transfer):
    tags = f"color_trc={transfer}:color_primaries=bt2020:colorspace=bt2020nc"
    output = (*HEVC_ARGUMENTS, "-filter:v", f"format=yuv420p10le,setparams={tags}")
    write_video(source_path, picture="color=0x616161:size={size}", output=output)

    cut_clip(source_path, clip_path)

    # An 18% card is 38% of either HDR signal (luma 99) and 43% of an SDR signal (luma 110).
    assert read_first_luma(clip_path) == pytest.approx(110, abs=3)


@pytest.mark.parametrize(("rotation_deg", "expected_corner"), CORNER_BY_ROTATION)
def test_rotation_tag_is_applied_once(source_path, clip_path, rotation_deg, expected_corner):
    set_rotation_tag(write_video(source_path), rotation_deg)

    cut_clip(source_path, clip_path)

    assert "side_data_list" not in describe_file(clip_path)["streams"][0]
    assert find_marked_corner(read_first_frame(clip_path)) == expected_corner


@pytest.mark.parametrize(("rotation_deg", "expected_corner"), CORNER_BY_ROTATION)
def test_requested_rotation_is_clockwise(source_path, clip_path, rotation_deg, expected_corner):
    cut_clip(write_video(source_path), clip_path, rotation_deg=rotation_deg)

    assert find_marked_corner(read_first_frame(clip_path)) == expected_corner


@pytest.mark.parametrize("size", ["1920x1080", "3840x2160"])
def test_larger_picture_is_reduced_to_720p(source_path, clip_path, size):
    write_video(source_path, size=size, rate=2)

    clip = cut_clip(source_path, clip_path)

    assert (clip.width_px, clip.height_px) == (1280, 720)


def test_downscaled_source_with_b_frames_keeps_its_detail(source_path, clip_path):
    output = (*H264_ARGUMENTS, "-x264-params", "bframes=3:deblock=1")
    write_video(source_path, size="1920x240", picture="testsrc2=size={size}", output=output)

    cut_clip(source_path, clip_path)

    assert measure_min_psnr_db(clip_path, source_path) > 35


def test_non_square_pixels_are_made_square(source_path, clip_path):
    write_video(source_path, picture=f"{MARKED_PICTURE},setsar=2")

    clip = cut_clip(source_path, clip_path)

    assert (clip.width_px, clip.height_px) == (320, 96)


def test_variable_frame_rate_keeps_its_base_rate(source_path, clip_path):
    picture = f"{MARKED_PICTURE},select='not(eq(mod(n,5),2))'"
    write_video(source_path, picture=picture, output=(*H264_ARGUMENTS, "-fps_mode", "vfr"))

    cut_clip(source_path, clip_path)

    assert describe_file(clip_path)["streams"][0]["avg_frame_rate"] == "30/1"


@pytest.mark.parametrize(
    ("source_rate", "expected_rate"),
    [(29.97, 29.97), (60, 60), (60.04, 60), (100, 50), (119.88, 59.94), (240.3, 60)],
)
def test_frame_rate_is_the_source_rate_up_to_60(source_rate, expected_rate):
    assert choose_frame_rate(source_rate) == expected_rate


def test_audio_is_removed(source_path, clip_path):
    write_video(source_path, output=("-f", "lavfi", "-t", 2, "-i", "sine", *H264_ARGUMENTS))

    cut_clip(source_path, clip_path)

    assert [stream["codec_type"] for stream in describe_file(clip_path)["streams"]] == ["video"]


def test_location_tag_is_removed(source_path, clip_path):
    write_video(source_path, output=(*H264_ARGUMENTS, "-metadata", "location=+51.5000-000.1000/"))

    cut_clip(source_path, clip_path)

    assert "location" in describe_file(source_path)["format"]["tags"]
    assert "location" not in describe_file(clip_path)["format"]["tags"]


def test_keyframes_are_half_a_second_apart(source_path, clip_path):
    cut_clip(write_video(source_path), clip_path)

    packets = describe_file(clip_path)["packets"]
    keyframe_times_sec = [float(packet["pts_time"]) for packet in packets if "K" in packet["flags"]]
    assert keyframe_times_sec == [0, 0.5, 1, 1.5]


def test_index_precedes_the_frames(source_path, clip_path):
    cut_clip(write_video(source_path), clip_path)

    content = clip_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
