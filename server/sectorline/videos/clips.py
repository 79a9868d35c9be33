"""Gives a job the cut clip of a video. The upload is cut once, on first use."""

from dataclasses import asdict
from pathlib import Path

from sqlalchemy import update

from sectorline.database import db
from sectorline.extensions import get_object_store
from sectorline.media.cut import ClipProperties, cut_clip
from sectorline.media.stills import encode_thumbnail_jpeg
from sectorline.media.validation import TrimRange
from sectorline.storage.interface import ObjectNotFoundError
from sectorline.timing import StageTimer
from sectorline.videos.models import Video


def fetch_clip(video: Video, output_directory: Path, timer: StageTimer) -> Path:
    """Return the path of the clip. Raise ObjectNotFoundError or UnusableVideoError."""
    upload_path, clip_path = output_directory / "upload", output_directory / "clip.mp4"
    with timer.measure_stage("download"):
        # The upload is also absent if another analysis of the video has just cut it.
        if video.is_cut or not try_download_object(video.object_keys.upload, upload_path):
            get_object_store().download_object(video.object_keys.clip, clip_path)
            return clip_path
    with timer.measure_stage("cut"):
        trim_range = TrimRange(video.trim_start_sec, video.trim_end_sec)
        properties = cut_clip(upload_path, clip_path, trim_range, video.rotation_deg)
    with timer.measure_stage("store_clip"):
        _replace_upload_with_clip(video, clip_path, properties)
    return clip_path


def try_download_object(key: str, output_path: Path) -> bool:
    try:
        get_object_store().download_object(key, output_path)
    except ObjectNotFoundError:
        return False
    return True


def _replace_upload_with_clip(video: Video, clip_path: Path, properties: ClipProperties) -> None:
    object_store, keys = get_object_store(), video.object_keys
    thumbnail = encode_thumbnail_jpeg(clip_path, properties.duration_sec / 2)
    object_store.put_object(keys.clip, clip_path.read_bytes())
    object_store.put_object(keys.thumbnail, thumbnail)
    db.session.execute(
        update(Video)
        .where(Video.id == video.id)
        .values(
            is_cut=True,
            storage_key=keys.clip,
            thumbnail_key=keys.thumbnail,
            size_bytes=clip_path.stat().st_size,
            **asdict(properties),
        )
    )
    db.session.commit()
    object_store.delete_objects([keys.upload])
