from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, model_validator

from sectorline.engine.enums import (
    FOCUS_AREAS_BY_EVENT,
    OVERALL_FOCUS_AREA,
    CameraView,
    Handedness,
    ShotStyle,
    ThrowEvent,
    ThrowType,
)
from sectorline.engine.report import (
    BoundingBox,
    JointPosition,
    Measurement,
    NoThrowDetails,
    ReportFix,
    ReportPhase,
    UnmeasuredCheck,
)
from sectorline.error_codes import ErrorCode
from sectorline.schema import CamelCaseModel
from sectorline.text import AthleteLabel, Note, Title, clean_line

THROW_YEARS = range(1970, 9999)


def _convert_thrown_at_to_utc(thrown_at: datetime) -> datetime:
    if thrown_at.year not in THROW_YEARS:
        raise ValueError(f"year={thrown_at.year} is outside {THROW_YEARS[0]} to {THROW_YEARS[-1]}")
    return thrown_at.astimezone(UTC)


class AnalysisStatus(StrEnum):
    QUEUED = auto()
    ANALYSING = auto()
    COMPLETE = auto()
    FAILED = auto()


class TrackingStatus(StrEnum):
    ACTIVE = auto()
    RESOLVED = auto()


class AnalysisUpdate(CamelCaseModel):
    """Omitted fields keep their values, and null clears any but thrownAt."""

    title: Title = None
    note: Note = None
    athlete_label: AthleteLabel = None
    distance: float | None = None
    """Metres."""
    implement_weight_kg: float | None = None
    thrown_at: Annotated[AwareDatetime, AfterValidator(_convert_thrown_at_to_utc)] | None = None


class AnalysisCreation(AnalysisUpdate):
    """A second analysis of a video_id is a re-analysis, and keeps the first one's thrown_at."""

    id: UUID = Field(default_factory=uuid4)
    """A request that gives an id can be repeated at no charge."""
    video_id: UUID
    event: ThrowEvent
    focus_areas: list[str] = Field(min_length=1)
    handedness: Handedness | None = None
    shot_style: ShotStyle | None = None

    @model_validator(mode="after")
    def validate_focus_areas(self) -> Self:
        self.focus_areas = list(dict.fromkeys(self.focus_areas))
        for focus_area in self.focus_areas:
            if focus_area not in FOCUS_AREAS_BY_EVENT[self.event]:
                raise ValueError(f"{focus_area=} is not a focus area of event={self.event}")
        if OVERALL_FOCUS_AREA in self.focus_areas and len(self.focus_areas) > 1:
            raise ValueError(f"focusAreas={self.focus_areas} combines overall with another area")
        return self


class AnalysisListQuery(CamelCaseModel):
    event: Annotated[ThrowEvent | None, BeforeValidator(clean_line)] = None
    """Omitted or empty for every event."""
    label: AthleteLabel = None
    """Omitted for every athlete, and empty for the account holder."""
    status: AnalysisStatus | None = None
    cursor: str | None = None
    limit: int = Field(default=30, ge=1, le=100)


class AnalysisSummary(CamelCaseModel):
    id: UUID
    video_id: UUID
    event: ThrowEvent
    focus_areas: list[str]
    status: AnalysisStatus
    error_code: ErrorCode | None
    no_throw: NoThrowDetails | None
    score: float | None
    throw_type: ThrowType | None
    title: str | None
    athlete_label: str | None
    distance: float | None
    implement_weight_kg: float | None
    thrown_at: datetime
    thumbnail_url: str | None


class AnalysisPage(CamelCaseModel):
    items: list[AnalysisSummary]
    next_cursor: str | None


class Clip(CamelCaseModel):
    url: str
    duration_sec: float
    frame_rate: float
    width_px: int
    height_px: int


class KeyFrame(CamelCaseModel):
    """A whole frame of the clip as a JPEG, with the thrower's joints in it."""

    time_sec: float
    image_url: str
    athlete_box: BoundingBox
    joint_positions: list[JointPosition]


class ResultFix(ReportFix):
    evidence: Measurement
    key_frame: KeyFrame
    tracking_status: TrackingStatus | None


class ResultPhase(ReportPhase):
    key_frame: KeyFrame | None


class ScoreChange(CamelCaseModel):
    """The difference from the athlete's previous throw of the same view, type and model."""

    previous_analysis_id: UUID
    difference: float
    is_within_noise: bool
    has_skipped_throws: bool
    """True when an unlike throw lies between the two."""


class AnalysisResult(CamelCaseModel):
    score: float
    score_change: ScoreChange | None
    cue: str
    """For the next throw: a tracked fix's cue while it still fails, else the first fix's."""
    resolved_fix_titles: list[str] = Field(default_factory=list)
    """The tracked fixes that this throw resolved. A phone's older cache lacks the field."""
    model_version: str
    camera_view: CameraView
    throw_type: ThrowType
    turn_count: int | None
    release_sec: float
    strengths: list[str]
    phases: list[ResultPhase]
    fixes: list[ResultFix]
    measurements: list[Measurement]
    unmeasured_checks: list[UnmeasuredCheck]
    clip: Clip


class AnalysisDetail(AnalysisSummary):
    handedness: Handedness
    shot_style: ShotStyle | None
    note: str | None
    created_at: datetime
    completed_at: datetime | None
    remaining_retry_count: int
    result: AnalysisResult | None


class AnalysisStatusEvent(CamelCaseModel):
    """The payload of the Socket.IO event "analysis_status"."""

    id: UUID
    status: AnalysisStatus


class ImplementWeight(CamelCaseModel):
    event: ThrowEvent
    weight_kg: float


class Athlete(CamelCaseModel):
    """An athlete's defaults for Setup, from their latest analyses."""

    label: str | None
    """None for the account holder, who is always listed first."""
    handedness: Handedness
    shot_style: ShotStyle | None
    implement_weights: list[ImplementWeight]


class AthleteList(CamelCaseModel):
    athletes: list[Athlete]
