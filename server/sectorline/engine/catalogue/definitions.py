"""The validated shape of the checks and drills in this package's YAML files.

Coaching text is a string.Template: $throw is the side of the throwing arm and $block the other
side. In an observation, $value is the size of the measurement and $direction the word for its sign.
"""

from enum import StrEnum, auto
from string import Template
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator

from sectorline.engine.enums import (
    FOCUS_AREAS_BY_EVENT,
    OPPOSITE_HANDEDNESS,
    PHASE_NAMES_BY_EVENT,
    CameraView,
    Handedness,
    ShotStyle,
    ThrowEvent,
)
from sectorline.engine.report import MeasurementUnit

SIDE_IDENTIFIERS = {"throw", "block"}
CUE_WORD_COUNTS = range(2, 5)


def substitute_sides(template: str, handedness: Handedness, **values: str) -> str:
    block_side = OPPOSITE_HANDEDNESS[handedness]
    return Template(template).substitute(throw=handedness, block=block_side, **values)


def render_text(template: str, handedness: Handedness, **values: str) -> str:
    """Return template worded for handedness, starting with a capital letter."""
    text = substitute_sides(template, handedness, **values)
    return text[0].upper() + text[1:]


def _validate_text(template: str) -> str:
    if not set(Template(template).get_identifiers()) <= SIDE_IDENTIFIERS:
        raise ValueError(f"{template=} may use only {SIDE_IDENTIFIERS}")
    return template


def _validate_observation(template: str) -> str:
    optional_identifiers = SIDE_IDENTIFIERS | {"direction"}
    if set(Template(template).get_identifiers()) - optional_identifiers != {"value"}:
        raise ValueError(f"{template=} must use $value, and otherwise only {optional_identifiers}")
    return template


def _validate_cue(cue: str) -> str:
    if len(cue.split()) not in CUE_WORD_COUNTS:
        raise ValueError(f"{cue=} must have a word count in {CUE_WORD_COUNTS}")
    return cue


CoachingText = Annotated[str, Field(min_length=1), AfterValidator(_validate_text)]
Cue = Annotated[CoachingText, AfterValidator(_validate_cue)]


class CatalogueModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class DrillLevel(StrEnum):
    BEGINNER = auto()
    ADVANCED = auto()


class DrillDefinition(CatalogueModel):
    name: str = Field(pattern=r"^[^$]+$")
    level: DrillLevel
    prescription: CoachingText
    cues: tuple[CoachingText, ...] = Field(min_length=1)
    equipment: CoachingText
    how_to: CoachingText
    safety_note: CoachingText


class Fault(CatalogueModel):
    """One direction in which a check can fail."""

    elite_limit: float
    school_limit: float
    """The end of the target range."""
    fault_value: float
    title: CoachingText
    cue: Cue | None = None
    """Replaces the check's cue. Required when the check can fail in both directions."""
    remark: CoachingText
    """Completes the check's observation."""
    explanation: CoachingText
    drills: tuple[str, ...]


class Check(CatalogueModel):
    key: str = Field(pattern=r"^[a-z]+\.[a-z_]+$")
    shot_style: ShotStyle | None = None
    """Set when the check applies to one style of shot put only."""
    metric: str
    label: str = Field(pattern=r"^[A-Z][a-z -]+$", max_length=20)
    phase: str
    focus_areas: frozenset[str] = Field(min_length=1)
    views: tuple[CameraView, ...] = Field(min_length=1)
    max_side_offset_deg: float | None = Field(default=None, gt=0, lt=90)
    """How far from side-on the camera may be, for a check that supports only some oblique views."""
    weight: int = Field(ge=1, le=5)
    cause: str
    """Checks with an equal cause are symptoms of one mistake."""
    unit: MeasurementUnit
    unit_description: CoachingText
    noise: float = Field(gt=0)
    plausible_range: tuple[float, float]
    """A value outside it is a tracking error."""
    cue: Cue
    observation: Annotated[str, AfterValidator(_validate_observation)]
    direction_words: tuple[str, str] = ("", "")
    """The observation's $direction for a negative value, and for any other."""
    pass_remark: CoachingText
    """Completes the observation when the value is inside the target range."""
    strength: CoachingText
    refinement_title: CoachingText
    refinement_advice: CoachingText
    too_low: Fault | None = None
    too_high: Fault | None = None

    @property
    def event(self) -> ThrowEvent:
        return ThrowEvent(self.key.partition(".")[0])

    @property
    def faults(self) -> tuple[Fault, ...]:
        return tuple(fault for fault in (self.too_low, self.too_high) if fault)

    def get_title(self, handedness: Handedness) -> str:
        """Return a title that holds in whichever direction the check fails."""
        title = self.faults[0].title if len(self.faults) == 1 else self.refinement_title
        return render_text(title, handedness)

    @model_validator(mode="after")
    def validate_event_names(self) -> Self:
        if self.phase not in PHASE_NAMES_BY_EVENT[self.event]:
            raise ValueError(f"phase={self.phase} is not a phase of event={self.event}")
        if not self.focus_areas <= set(FOCUS_AREAS_BY_EVENT[self.event]):
            raise ValueError(f"focus_areas={self.focus_areas} are not all of event={self.event}")
        return self

    @model_validator(mode="after")
    def validate_limits(self) -> Self:
        limits = [self.plausible_range[0]]
        if low := self.too_low:
            limits += [low.fault_value, low.school_limit, low.elite_limit]
        if high := self.too_high:
            limits += [high.elite_limit, high.school_limit, high.fault_value]
        limits.append(self.plausible_range[1])
        if not self.faults or limits != sorted(set(limits)):
            raise ValueError(f"{limits=} must hold a fault's limits and increase strictly")
        if any(abs(fault.fault_value - fault.school_limit) <= self.noise for fault in self.faults):
            raise ValueError(f"noise={self.noise} is as large as the fault")
        return self

    @model_validator(mode="after")
    def validate_directional_cues(self) -> Self:
        if self.too_low and self.too_high and not all(fault.cue for fault in self.faults):
            raise ValueError("too_low and too_high each need a cue")
        return self

    @model_validator(mode="after")
    def validate_direction_words(self) -> Self:
        is_signed = self.plausible_range[0] < 0
        if is_signed and not ("$direction" in self.observation and all(self.direction_words)):
            raise ValueError(f"observation={self.observation!r} needs $direction and its words")
        return self
