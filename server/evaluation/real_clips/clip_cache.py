"""Cuts each clip and extracts its poses once, so that a change of rules is quick to judge."""

import hashlib
from enum import StrEnum, auto
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from sectorline.engine.pose.cache import load_poses, save_poses
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose_extractor import PoseExtractor
from sectorline.media.cut import CUT_TIMEOUT_SEC, cut_clip
from sectorline.media.ffmpeg import build_input_arguments, run_program

CACHE_DIRECTORY = Path(__file__).parents[2] / ".cache" / "clips"


class Variant(StrEnum):
    """A change to a clip that should not change its report."""

    ORIGINAL = auto()
    MIRRORED = auto()
    REENCODED = auto()
    LATER_START = auto()


_LOSSLESS_ARGUMENTS = ["-preset", "ultrafast", "-qp", "0"]
_FFMPEG_ARGUMENTS_BY_VARIANT = {
    Variant.MIRRORED: ["-filter:v", "hflip", *_LOSSLESS_ARGUMENTS],
    Variant.REENCODED: ["-preset", "veryfast", "-crf", "23"],
    Variant.LATER_START: [
        *("-filter:v", "trim=start_frame=3,setpts=PTS-STARTPTS"),
        *_LOSSLESS_ARGUMENTS,
    ],
}


def get_cache_path(source_path: Path, variant: Variant, suffix: str) -> Path:
    content_digest = hashlib.sha256(source_path.read_bytes()).hexdigest()[:24]
    return CACHE_DIRECTORY / f"{content_digest}-{variant}{suffix}"


def get_clip_poses(source_path: Path, variant: Variant, model_directory: Path) -> PoseSequence:
    """Return the poses of a variant, from the cache if the current extractor made them."""
    pose_path = get_cache_path(source_path, variant, ".npz")
    poses = load_poses(pose_path)
    if poses is None:
        clip_path = pose_path.with_suffix(".mp4")
        if not clip_path.exists():
            _write_cut_clip(source_path, variant, clip_path)
        poses = _get_extractor(model_directory).extract_poses(clip_path)
        save_poses(poses, pose_path)
    return poses


def _write_cut_clip(source_path: Path, variant: Variant, clip_path: Path) -> None:
    """Create clip_path by a rename, so that an interrupted run leaves no partial clip."""
    clip_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=clip_path.parent) as working_directory:
        upload_path = source_path
        if variant is not Variant.ORIGINAL:
            upload_path = Path(working_directory) / "upload.mp4"
            arguments = [
                *build_input_arguments(source_path),
                *("-an", "-codec:v", "libx264", "-threads", "1"),
                *_FFMPEG_ARGUMENTS_BY_VARIANT[variant],
                str(upload_path),
            ]
            run_program("ffmpeg", arguments, CUT_TIMEOUT_SEC)
        cut_path = Path(working_directory) / "cut.mp4"
        cut_clip(upload_path, cut_path)
        cut_path.rename(clip_path)


@cache
def _get_extractor(model_directory: Path) -> PoseExtractor:
    return PoseExtractor(model_directory, thread_count=1)
