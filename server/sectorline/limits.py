"""Limits on user input. openapi.json carries them to the app, which checks the same values."""

from collections.abc import Mapping

from sectorline.engine.enums import ThrowEvent
from sectorline.schema import CamelCaseModel


class Range(CamelCaseModel):
    minimum: float
    maximum: float

    def __contains__(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum


class InputLimits(CamelCaseModel):
    video_content_types: tuple[str, ...] = ("video/mp4", "video/quicktime")
    max_video_size_bytes: int = 150_000_000
    max_video_side_px: int = 8192
    max_video_frame_rate: int = 1000
    clip_duration_sec: Range = Range(minimum=2, maximum=20)
    distance_m: Mapping[ThrowEvent, Range] = {
        ThrowEvent.DISCUS: Range(minimum=2, maximum=82),
        ThrowEvent.SHOT: Range(minimum=1, maximum=26),
        ThrowEvent.HAMMER: Range(minimum=2, maximum=92),
        ThrowEvent.JAVELIN: Range(minimum=2, maximum=105),
    }
    implement_weight_kg: Mapping[ThrowEvent, Range] = {
        ThrowEvent.DISCUS: Range(minimum=0.3, maximum=4),
        ThrowEvent.SHOT: Range(minimum=1, maximum=12),
        ThrowEvent.HAMMER: Range(minimum=1, maximum=16),
        ThrowEvent.JAVELIN: Range(minimum=0.1, maximum=1.5),
    }
    max_display_name_length: int = 60
    max_athlete_label_length: int = 40
    max_title_length: int = 80
    max_note_length: int = 1000
    sign_in_code_length: int = 6
    sign_in_code_lifetime_min: int = 10
    sign_in_resend_delay_sec: int = 30


INPUT_LIMITS = InputLimits()
