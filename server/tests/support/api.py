"""The steps of a submission, as the app takes them."""

from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from tests.media.videos import write_video


@cache
def get_clip_bytes():
    """Return a 3 s clip of 160 x 96 px at 10 frames a second."""
    with TemporaryDirectory() as directory:
        return write_video(Path(directory) / "clip.mp4", duration_sec=3, rate=10).read_bytes()


def build_video_body(**fields):
    defaults = {"sizeBytes": 1000, "contentType": "video/mp4", "trimStartSec": 0, "trimEndSec": 2}
    return {"id": str(uuid4()), **defaults, **fields}


def build_analysis_body(video_id, **fields):
    defaults = {"event": "discus", "focusAreas": ["overall"]}
    return {"id": str(uuid4()), "videoId": str(video_id), **defaults, **fields}


def post_file(client, upload_target, content):
    form = {**upload_target["fields"], "file": (BytesIO(content), "clip.mp4")}
    return client.post(upload_target["url"], data=form)


def upload_video(client, content=None, **fields):
    """Register and upload a video, and return its id."""
    video = client.post("/videos", json=build_video_body(**fields)).json
    assert post_file(client, video["uploadTarget"], content or get_clip_bytes()).status_code == 204
    return video["id"]


def post_analysis(client, video_id=None, **fields):
    body = build_analysis_body(video_id or upload_video(client), **fields)
    return client.post("/analyses", json=body)


def submit_analysis(client, video_id=None, **fields):
    """Submit an analysis, of a new upload unless video_id is given, and return its path."""
    response = post_analysis(client, video_id, **fields)
    assert response.status_code == 200, response.json
    return f"/analyses/{response.json['id']}"


def script_engine(client, *responses):
    assert client.put("/dev/engine-responses", json={"responses": responses}).status_code == 204


def get_used_count(client):
    return client.get("/me").json["quota"]["usedCount"]


def get_outcome(client, analysis_path):
    analysis = client.get(analysis_path).json
    return analysis["status"], analysis["errorCode"]


def get_error(response):
    return response.status_code, response.json["errorCode"]
