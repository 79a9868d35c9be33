from typing import Literal
from uuid import UUID

from sectorline.schema import CamelCaseModel
from sectorline.storage.interface import UploadTarget


class VideoCreation(CamelCaseModel):
    id: UUID
    size_bytes: int
    content_type: str
    trim_start_sec: float
    trim_end_sec: float
    rotation_deg: Literal[0, 90, 180, 270] = 0
    """A clockwise turn that the user asked for, applied after the file's own rotation."""


class VideoUpload(CamelCaseModel):
    id: UUID
    upload_target: UploadTarget | None
    """None when the video is cut or being analysed, so that there is nothing to upload."""
