"""Deletes objects that no row refers to.

A row is always committed before its objects are written. Keys are therefore listed first and
rows read second: a listed key that no row accounts for can be deleted, however new it is.
"""

from datetime import timedelta
from itertools import groupby

from sqlalchemy import select

from sectorline.analyses.queries import list_video_analyses
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.extensions import get_object_store
from sectorline.job_queue import ORPHAN_SWEEP_INTERVAL_MIN
from sectorline.users.locking import try_lock_user
from sectorline.videos.keys import VideoKeys
from sectorline.videos.models import Video

ABANDONED_UPLOAD_AGE = timedelta(hours=23)


def delete_unreferenced_objects(video_keys: VideoKeys) -> None:
    _delete_unreferenced_keys(video_keys, set(get_object_store().list_keys(video_keys.prefix)))


def sweep_current_shard() -> None:
    """Check one of the 256 user id prefixes in turn, so that no run keeps a worker for long."""
    run_index = int(get_utc_now().timestamp()) // (60 * ORPHAN_SWEEP_INTERVAL_MIN)
    delete_orphan_objects(prefix=f"{run_index % 256:02x}")


def delete_orphan_objects(prefix: str) -> None:
    """Delete uploads that arrived after their cancel, and objects whose deletion job was lost."""
    for video_keys, keys in groupby(get_object_store().list_keys(prefix), VideoKeys.parse_key):
        if video_keys:
            _delete_unreferenced_keys(video_keys, set(keys))


def delete_abandoned_uploads() -> None:
    """Delete uploads that were never cut. The row stays if a failed analysis refers to it."""
    abandoned_videos = select(Video).where(
        ~Video.is_cut,
        Video.storage_key.is_not(None),
        Video.uploaded_at < get_utc_now() - ABANDONED_UPLOAD_AGE,
    )
    for keys in [video.object_keys for video in db.session.scalars(abandoned_videos)]:
        try_lock_user(keys.user_id)
        if video := db.session.scalar(abandoned_videos.where(Video.id == keys.video_id)):
            _release_upload(video)
        db.session.commit()
        delete_unreferenced_objects(keys)


def _release_upload(video: Video) -> None:
    analyses = list_video_analyses(video.id)
    if not analyses:
        db.session.delete(video)
    elif not any(analysis.is_pending for analysis in analyses):
        video.storage_key = None


def _delete_unreferenced_keys(video_keys: VideoKeys, listed_keys: set[str]) -> None:
    db.session.expire_all()
    unreferenced_keys = _select_unreferenced_keys(video_keys, listed_keys)
    db.session.commit()
    get_object_store().delete_objects(unreferenced_keys)


def _select_unreferenced_keys(video_keys: VideoKeys, listed_keys: set[str]) -> set[str]:
    # Analyses are read first: once none is pending, no job will change the video's row.
    analyses = list_video_analyses(video_keys.video_id)
    video = db.session.get(Video, video_keys.video_id)
    if video is None or video.user_id != video_keys.user_id:
        return listed_keys
    if any(analysis.is_pending for analysis in analyses):
        return set()
    referenced_keys = {video.storage_key, video.thumbnail_key, video_keys.pose_cache}
    for analysis in analyses:
        referenced_keys.add(analysis.thumbnail_key)
        referenced_keys.update(key_frame.image_key for key_frame in analysis.key_frames)
    return listed_keys - referenced_keys
