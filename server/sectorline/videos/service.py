from uuid import UUID

from sectorline.analyses.queries import list_video_analyses
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.extensions import get_object_store
from sectorline.job_queue import TaskName, enqueue_task
from sectorline.limits import INPUT_LIMITS
from sectorline.media.errors import UnusableVideoError
from sectorline.media.validation import TrimRange, resolve_trim_range
from sectorline.quota.service import check_quota
from sectorline.storage.interface import UploadTarget
from sectorline.users.locking import lock_user
from sectorline.users.models import User
from sectorline.videos.models import Video
from sectorline.videos.schemas import VideoCreation


def prepare_upload(user: User, creation: VideoCreation) -> UploadTarget | None:
    """Register the video and return a new target, or None if there is nothing left to upload."""
    _check_declared_file(creation)
    lock_user(user.id)
    video = db.session.get(Video, creation.id)
    if video is None:
        check_quota(user)
        video = Video(id=creation.id, user_id=user.id)
    elif video.user_id != user.id:
        raise ApiError(ErrorCode.CONFLICT, f"video id={creation.id} is in use")
    elif video.is_cut or any(analysis.is_pending for analysis in list_video_analyses(video.id)):
        return None

    video.storage_key = video.object_keys.upload
    video.size_bytes = creation.size_bytes
    video.duration_sec = creation.trim_end_sec - creation.trim_start_sec
    video.trim_start_sec = creation.trim_start_sec
    video.trim_end_sec = creation.trim_end_sec
    video.rotation_deg = creation.rotation_deg
    video.uploaded_at = get_utc_now()
    db.session.add(video)
    db.session.commit()
    return get_object_store().create_upload_target(
        video.storage_key, INPUT_LIMITS.max_video_size_bytes
    )


def get_uploaded_video(user: User, video_id: UUID) -> Video:
    """Return the user's video, or raise upload_missing if its file is not in the object store."""
    video = db.session.get(Video, video_id)
    if video is None or video.user_id != user.id or not (video.is_cut or _has_video_object(video)):
        raise ApiError(ErrorCode.UPLOAD_MISSING, f"video id={video_id} has no uploaded file")
    return video


def cancel_upload(user: User, video_id: UUID) -> None:
    lock_user(user.id)
    video = db.session.get(Video, video_id)
    if video is None or video.user_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"video id={video_id} does not exist")
    if list_video_analyses(video.id):
        raise ApiError(ErrorCode.CONFLICT, f"video id={video_id} is used by an analysis")
    db.session.delete(video)
    db.session.commit()
    enqueue_task(TaskName.DELETE_VIDEO_OBJECTS, user.id, video_id)


def _has_video_object(video: Video) -> bool:
    """A job may have replaced the upload with the clip since video was read."""
    keys = video.object_keys
    return any(get_object_store().has_object(key) for key in (keys.upload, keys.clip))


def _check_declared_file(creation: VideoCreation) -> None:
    """Refuse a file before it is uploaded. The job checks the file itself afterwards."""
    content_type, size_bytes = creation.content_type, creation.size_bytes
    if content_type.lower() not in INPUT_LIMITS.video_content_types:
        message = f"{content_type=} is not one of {INPUT_LIMITS.video_content_types}"
        raise ApiError(ErrorCode.UNSUPPORTED_FORMAT, message)
    if size_bytes > INPUT_LIMITS.max_video_size_bytes:
        message = f"{size_bytes=} exceeds {INPUT_LIMITS.max_video_size_bytes}"
        raise ApiError(ErrorCode.VIDEO_TOO_LARGE, message)
    if size_bytes <= 0:
        raise ApiError(ErrorCode.VIDEO_CORRUPT, f"{size_bytes=} is not positive")
    try:
        trim_range = TrimRange(creation.trim_start_sec, creation.trim_end_sec)
        resolve_trim_range(trim_range, duration_sec=trim_range.end_sec)
    except UnusableVideoError as error:
        raise ApiError(error.error_code, error.message) from error
