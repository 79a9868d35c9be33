"""Finds a throw's timeline and divides it into the phases of its event."""

from dataclasses import dataclass
from typing import NamedTuple

from sectorline.engine.enums import PHASE_NAMES_BY_EVENT, ShotStyle, ThrowEvent
from sectorline.engine.events.body import Body
from sectorline.engine.events.key_moments.glide import find_glide_timeline
from sectorline.engine.events.key_moments.hammer import find_hammer_timeline
from sectorline.engine.events.key_moments.javelin import find_javelin_timeline
from sectorline.engine.events.key_moments.rotation import find_rotation_timeline
from sectorline.engine.events.timeline import KeyMoment, Timeline
from sectorline.engine.recognition.recognised_throw import RecognisedThrow


@dataclass(frozen=True)
class PhaseDefinition:
    """A phase runs to the start of the next one that is in the clip."""

    start_moments: tuple[KeyMoment, ...]
    """It starts at the first of these that the timeline has."""
    key_frame_moments: tuple[KeyMoment, ...]
    """The first of these that the timeline has shows it best. With none, the phase is absent."""


class PhaseRange(NamedTuple):
    start_index: int
    key_frame_index: int
    end_index: int


_POWER_POSITION = PhaseDefinition((KeyMoment.RIGHT_TOUCHDOWN,), (KeyMoment.LEFT_TOUCHDOWN,))
_RELEASE = PhaseDefinition((KeyMoment.LEFT_TOUCHDOWN,), (KeyMoment.RELEASE,))
PHASE_DEFINITIONS_BY_EVENT = {
    ThrowEvent.DISCUS: (
        PhaseDefinition((KeyMoment.START,), (KeyMoment.BACKSWING,)),
        PhaseDefinition((KeyMoment.BACKSWING, KeyMoment.RIGHT_TOE_OFF), (KeyMoment.RIGHT_TOE_OFF,)),
        PhaseDefinition((KeyMoment.LEFT_TOE_OFF,), (KeyMoment.LEFT_TOE_OFF,)),
        _POWER_POSITION,
        _RELEASE,
    ),
    ThrowEvent.SHOT: (
        PhaseDefinition((KeyMoment.START,), (KeyMoment.CROUCH, KeyMoment.BACKSWING)),
        PhaseDefinition(
            (
                KeyMoment.CROUCH,
                KeyMoment.BACKSWING,
                KeyMoment.RIGHT_TOE_OFF,
                KeyMoment.LEFT_TOE_OFF,
            ),
            (KeyMoment.LEFT_TOE_OFF, KeyMoment.RIGHT_TOE_OFF),
        ),
        _POWER_POSITION,
        _RELEASE,
        PhaseDefinition((KeyMoment.RELEASE,), (KeyMoment.RECOVERY_END,)),
    ),
    ThrowEvent.HAMMER: (
        PhaseDefinition((KeyMoment.START,), (KeyMoment.WIND_PEAK,)),
        PhaseDefinition((KeyMoment.ENTRY_START,), (KeyMoment.RIGHT_TOE_OFF,)),
        PhaseDefinition((KeyMoment.RIGHT_TOE_OFF,), (KeyMoment.RIGHT_TOUCHDOWN,)),
        PhaseDefinition((KeyMoment.RIGHT_TOUCHDOWN, KeyMoment.RELEASE), (KeyMoment.RELEASE,)),
    ),
    ThrowEvent.JAVELIN: (
        PhaseDefinition((KeyMoment.START,), (KeyMoment.WITHDRAWAL,)),
        PhaseDefinition((KeyMoment.WITHDRAWAL,), (KeyMoment.RIGHT_TOUCHDOWN, KeyMoment.WITHDRAWAL)),
        PhaseDefinition(
            (KeyMoment.RIGHT_TOUCHDOWN, KeyMoment.LEFT_TOUCHDOWN), (KeyMoment.LEFT_TOUCHDOWN,)
        ),
        PhaseDefinition((KeyMoment.ARM_STRIKE,), (KeyMoment.RELEASE,)),
    ),
}
"""In the order of PHASE_NAMES_BY_EVENT."""


def find_timeline(throw: RecognisedThrow) -> Timeline:
    body = Body(throw)
    if throw.event is ThrowEvent.HAMMER:
        return find_hammer_timeline(body)
    if throw.event is ThrowEvent.JAVELIN:
        return find_javelin_timeline(body)
    if throw.shot_style is ShotStyle.GLIDE:
        return find_glide_timeline(body)
    return find_rotation_timeline(body)


def find_phase_ranges(event: ThrowEvent, timeline: Timeline) -> dict[str, PhaseRange]:
    """Return the range of each phase that is in the clip, by its name."""

    def find_index(moments: tuple[KeyMoment, ...]) -> int | None:
        indices = timeline.indices
        return next((indices[moment] for moment in moments if moment in indices), None)

    phases = zip(PHASE_NAMES_BY_EVENT[event], PHASE_DEFINITIONS_BY_EVENT[event], strict=True)
    ranges = {}
    end_index = max(timeline.indices.values())
    for name, definition in reversed(list(phases)):
        start_index = find_index(definition.start_moments)
        key_frame_index = find_index(definition.key_frame_moments)
        if start_index is not None and key_frame_index is not None:
            ranges[name] = PhaseRange(start_index, key_frame_index, end_index)
            end_index = start_index
    return ranges
