from uuid import UUID

from apiflask import APIBlueprint

from sectorline.auth.tokens import get_current_user
from sectorline.extensions import get_settings, limiter
from sectorline.videos.schemas import VideoCreation, VideoUpload
from sectorline.videos.service import cancel_upload, prepare_upload

blueprint = APIBlueprint("videos", __name__)


@blueprint.post("/videos")
@limiter.limit(
    lambda: get_settings().upload_rate_limit, key_func=lambda: str(get_current_user().id)
)
@blueprint.input(VideoCreation, arg_name="body")
@blueprint.output(VideoUpload)
def create_video(body: VideoCreation) -> VideoUpload:
    return VideoUpload(id=body.id, upload_target=prepare_upload(get_current_user(), body))


@blueprint.delete("/videos/<uuid:video_id>")
@blueprint.output({}, status_code=204)
def delete_video(video_id: UUID) -> str:
    cancel_upload(get_current_user(), video_id)
    return ""
