"""The key moments of a throw, as sample indices of its motion."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto

from sectorline.engine.enums import ThrowType
from sectorline.engine.events.observation import UnmeasurableError, UnmeasuredReason


class KeyMoment(StrEnum):
    """Sides are those of a right-handed thrower."""

    START = auto()
    BACKSWING = auto()
    """The end of the wind-up of a turning throw."""
    CROUCH = auto()
    """The gather before a glide."""
    LAST_WIND_START = auto()
    WIND_PEAK = auto()
    """The hands pass over the head in the hammer's last wind."""
    ENTRY_START = auto()
    """The wind peak, or as near to it as the clip goes."""
    WITHDRAWAL = auto()
    """The javelin starts to go back."""
    RIGHT_TOE_OFF = auto()
    LEFT_TOE_OFF = auto()
    RIGHT_TOUCHDOWN = auto()
    LEFT_MID_SWING = auto()
    """In a turning throw, the left foot is halfway from the back of the circle to the front."""
    LEFT_TOUCHDOWN = auto()
    ARM_STRIKE = auto()
    RELEASE = auto()
    RECOVERY_END = auto()


@dataclass(frozen=True)
class Timeline:
    indices: Mapping[KeyMoment, int]
    """The moments that are in the clip."""
    throw_type: ThrowType
    missing_reason: UnmeasuredReason
    """Why a moment before the release is absent from indices."""
    turn_count: int | None = None
    """Hammer only."""
    turn_ranges: tuple[tuple[int, int], ...] = ()
    """Hammer only: the first and last index of each turn that is wholly in the clip."""
    has_fixed_feet: bool = False
    """True for a standing discus throw or put. Its touchdowns mark where the unwinding starts."""

    def get_index(self, moment: KeyMoment) -> int:
        if moment in self.indices:
            return self.indices[moment]
        is_after_release = moment is KeyMoment.RECOVERY_END
        raise UnmeasurableError(
            UnmeasuredReason.AFTER_CLIP if is_after_release else self.missing_reason
        )

    def get_range(self, first: KeyMoment, last: KeyMoment) -> tuple[int, int]:
        return self.get_index(first), self.get_index(last)


def interpolate_index(first_index: int, last_index: int, fraction: float) -> int:
    return round(first_index + fraction * (last_index - first_index))
