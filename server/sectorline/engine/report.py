"""The report that every engine returns, and its validation.

Times are seconds from the start of the cut clip. Coordinates are fractions of the upright frame,
from its top left corner.
"""

from enum import StrEnum, auto
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, TypeAdapter, model_validator

from sectorline.engine.enums import (
    PHASE_NAMES_BY_EVENT,
    CameraView,
    Handedness,
    Joint,
    NoThrowReason,
    ShotStyle,
    ThrowEvent,
    ThrowType,
)
from sectorline.schema import CamelCaseModel

MAX_SCORE = 10.0
FIX_COUNT = 3


def normalise_score(score: float) -> float:
    return round(min(max(score, 0.0), MAX_SCORE), 1)


Score = Annotated[float, AfterValidator(normalise_score)]
Text = Annotated[str, Field(min_length=1)]


class MeasurementUnit(StrEnum):
    DEGREES = auto()
    PERCENT = auto()


class CheckStatus(StrEnum):
    PASSED = auto()
    """Inside the target range."""
    BORDERLINE = auto()
    """Outside the target range by no more than the noise."""
    FAILED = auto()


class FixKind(StrEnum):
    FAULT = auto()
    REFINEMENT = auto()
    """A check that did not fail, and fills a rank because there are fewer than three faults."""


class FixImpact(StrEnum):
    HIGH = auto()
    MEDIUM = auto()
    LOW = auto()


class BoundingBox(CamelCaseModel):
    x: float
    y: float
    width: float
    height: float


class JointPosition(CamelCaseModel):
    joint: Joint
    x: float
    y: float


class Measurement(CamelCaseModel):
    """One check, measured."""

    fix_key: Text
    label: Text
    """The metric's name for athletes, such as "Block knee"."""
    phase_name: Text
    value: float
    unit: MeasurementUnit
    unit_description: Text
    """What the value means, such as "of leg length" or "180° is straight"."""
    target_min: float | None
    target_max: float | None
    """At least one limit is set. A limit of None leaves that side of the range open."""
    scale_min: float
    scale_max: float
    """The ends of a gauge that holds the value, the target range and the fault value."""
    noise: float = Field(gt=0)
    """One standard deviation of the measurement, in its unit."""
    score: Score
    status: CheckStatus
    time_sec: float = Field(ge=0)
    joints: list[Joint]
    """The measured joints. With degrees and three joints, the second is the angle's vertex."""
    cue: Text
    is_displaced: bool
    """True for a fault that misses the top three only because of the focus or a shared cause."""


class UnmeasuredCheck(CamelCaseModel):
    fix_key: Text
    label: Text
    phase_name: Text
    reason: Text
    """For athletes: why it was not measured, and how to film it."""


class Drill(CamelCaseModel):
    name: Text
    prescription: Text
    cues: list[Text] = Field(min_length=1)
    equipment: Text
    how_to: Text
    safety_note: Text


class ReportFix(CamelCaseModel):
    """A ranked fix. Its evidence is the measurement with the same fix_key."""

    rank: int
    fix_key: Text
    kind: FixKind
    impact: FixImpact
    title: Text
    explanation: Text
    cue: Text
    phase_name: Text
    drills: list[Drill] = Field(min_length=1, max_length=3)


class ReportPhase(CamelCaseModel):
    """A phase of the throw. Its times are None when it is not in the clip."""

    name: Text
    sub_score: Score | None
    comment: Text
    start_sec: float | None
    end_sec: float | None
    key_frame_sec: float | None


class PoseFrame(CamelCaseModel):
    time_sec: float
    coordinates: list[float | None]
    """x and y of each of PoseTrack.joints in turn. Both are None for a joint that was not seen."""


class PoseTrack(CamelCaseModel):
    """The thrower's skeleton, in time order, on the frames in which it was tracked."""

    joints: list[Joint]
    frames: list[PoseFrame]


class ThrowReport(CamelCaseModel):
    verdict: Literal["throw"] = "throw"
    model_version: Text
    event: ThrowEvent
    score: Score
    camera_view: CameraView
    throw_type: ThrowType
    turn_count: int | None
    """Hammer only."""
    release_sec: float = Field(ge=0)
    strengths: list[Text] = Field(min_length=1)
    phases: list[ReportPhase]
    fixes: list[ReportFix]
    measurements: list[Measurement]
    unmeasured_checks: list[UnmeasuredCheck]
    pose_track: PoseTrack

    @model_validator(mode="after")
    def validate_phases(self) -> Self:
        phase_names = tuple(phase.name for phase in self.phases)
        if phase_names != PHASE_NAMES_BY_EVENT[self.event]:
            raise ValueError(f"{phase_names=} are not the phases of event={self.event}")
        return self

    @model_validator(mode="after")
    def validate_fixes(self) -> Self:
        ranks = [fix.rank for fix in self.fixes]
        if ranks != list(range(1, FIX_COUNT + 1)):
            raise ValueError(f"{ranks=} must run from 1 to {FIX_COUNT}")
        fix_keys = {fix.fix_key for fix in self.fixes}
        measured_keys = {measurement.fix_key for measurement in self.measurements}
        if len(fix_keys & measured_keys) != FIX_COUNT:
            raise ValueError(f"{fix_keys=} must be {FIX_COUNT} distinct, measured checks")
        return self


class NoThrowDetails(CamelCaseModel):
    """Why a clip was refused. A detected_* field is set when the reason is that mismatch."""

    reason: NoThrowReason
    detected_event: ThrowEvent | None = None
    detected_handedness: Handedness | None = None
    detected_shot_style: ShotStyle | None = None


class NoThrowReport(NoThrowDetails):
    verdict: Literal["no_throw"] = "no_throw"
    model_version: Text


Report = Annotated[ThrowReport | NoThrowReport, Field(discriminator="verdict")]
_REPORT_ADAPTER: TypeAdapter[Report] = TypeAdapter(Report)


def parse_report(report_json: str) -> Report:
    """Parse an engine's answer. Raise pydantic.ValidationError if it is not a valid report."""
    return _REPORT_ADAPTER.validate_json(report_json)
