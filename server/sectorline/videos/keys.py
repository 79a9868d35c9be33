"""The layout of the object store: <user id>/<video id>/[<analysis id>/]<file name>."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID


def build_user_prefix(user_id: UUID) -> str:
    return f"{user_id}/"


@dataclass(frozen=True)
class VideoKeys:
    """The keys of one video's objects."""

    user_id: UUID
    video_id: UUID

    @classmethod
    def parse_key(cls, key: str) -> Self | None:
        """Return the video that key belongs to, or None if key is not in this layout."""
        try:
            user_id, video_id, _ = key.split("/", maxsplit=2)
            return cls(UUID(user_id), UUID(video_id))
        except ValueError:
            return None

    @property
    def prefix(self) -> str:
        return f"{build_user_prefix(self.user_id)}{self.video_id}/"

    @property
    def upload(self) -> str:
        return f"{self.prefix}upload"

    @property
    def clip(self) -> str:
        return f"{self.prefix}clip.mp4"

    @property
    def thumbnail(self) -> str:
        return f"{self.prefix}thumbnail.jpg"

    @property
    def pose_cache(self) -> str:
        return f"{self.prefix}poses.npz"

    def build_release_thumbnail_key(self, analysis_id: UUID) -> str:
        return f"{self.prefix}{analysis_id}/thumbnail.jpg"

    def build_key_frame_key(self, analysis_id: UUID, time_sec: float) -> str:
        return f"{self.prefix}{analysis_id}/frame-{round(time_sec * 1000)}.jpg"
