"""What a metric returns, and what it raises when the clip cannot show its value."""

from dataclasses import dataclass
from enum import Enum, auto

from sectorline.engine.pose.sequence import Landmark

MIN_CONFIDENCE = 0.5
"""Hidden joints read below it, and joints behind cage netting above it."""


@dataclass(frozen=True)
class Observation:
    value: float
    """In degrees or percent, as the check states."""
    time_sec: float
    """The clip time of the frame that shows the value."""
    landmarks: tuple[Landmark, ...]
    """Of the right-handed motion. For a joint angle, the second of three is the vertex."""
    confidence: float
    """From 0 to 1."""
    timing_error: float = 0.0
    """How much the value would change if its key moment were one frame out."""


class UnmeasuredReason(Enum):
    UNSUPPORTED_VIEW = auto()
    NOT_PERFORMED = auto()
    """A partial throw leaves the movement out."""
    BEFORE_CLIP = auto()
    AFTER_CLIP = auto()
    NOT_TRACKED = auto()
    FORESHORTENED = auto()
    UNKNOWN_PAN = auto()


class UnmeasurableError(Exception):
    def __init__(self, reason: UnmeasuredReason) -> None:
        super().__init__(f"reason={reason.name}")
        self.reason = reason
