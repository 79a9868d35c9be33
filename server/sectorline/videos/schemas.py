from typing import Literal
from uuid import UUID

from sectorline.schema import CamelCaseModel


class VideoCreation(CamelCaseModel):
    id: UUID
    size_bytes: int
    content_type: str
    trim_start_sec: float
    trim_end_sec: float
    rotation_deg: Literal[0, 90, 180, 270] = 0
    """A clockwise turn that the user asked for, applied after the file's own rotation."""


class UploadTarget(CamelCaseModel):
    """A multipart POST to url: fields first, then the video as "file"."""

    url: str
    fields: dict[str, str]


class VideoUpload(CamelCaseModel):
    id: UUID
    upload_target: UploadTarget | None
    """None when an analysis already uses the video, so that there is nothing to upload."""
