from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sectorline.analyses.schemas import AnalysisSummary, TrackingStatus
from sectorline.engine.enums import CameraView, ThrowEvent, ThrowType
from sectorline.engine.report import MeasurementUnit
from sectorline.schema import CamelCaseModel
from sectorline.text import AthleteLabel


class ProgressQuery(CamelCaseModel):
    event: ThrowEvent
    label: AthleteLabel = None
    """Omitted or empty for the account holder."""


class TrendPoint(CamelCaseModel):
    analysis_id: UUID
    thrown_at: datetime
    score: float
    camera_view: CameraView
    throw_type: ThrowType
    model_version: str


class DistancePoint(CamelCaseModel):
    analysis_id: UUID
    thrown_at: datetime
    distance: float
    implement_weight_kg: float | None


class ResolutionReason(StrEnum):
    ABSENT_FROM_TOP_THREE = auto()
    PHASE_SCORE_ROSE = auto()
    MANUAL = auto()


class MetricTrend(CamelCaseModel):
    label: str
    unit: MeasurementUnit
    unit_description: str
    start_value: float | None
    """The last value before started_at."""
    latest_value: float | None
    """The latest value after started_at."""
    is_failing: bool


class TrackedFix(CamelCaseModel):
    fix_key: str
    title: str
    phase_name: str
    status: TrackingStatus
    started_at: datetime
    resolved_at: datetime | None
    resolution_reason: ResolutionReason | None
    absent_count: int
    required_absent_count: int
    phase_score_gain: float | None
    """None without a baseline or with fewer than two later sub-scores."""
    required_phase_score_gain: float
    metric: MetricTrend | None
    has_returned: bool


class FixTrackingUpdate(CamelCaseModel):
    event: ThrowEvent
    fix_key: str = Field(pattern=r"^[a-z]+\.[a-z_]+$", max_length=80)
    athlete_label: AthleteLabel = None
    status: TrackingStatus


class PlateauFinding(CamelCaseModel):
    fix_key: str
    label: str
    unit: MeasurementUnit
    unit_description: str
    longest_mean: float
    shortest_mean: float


class Plateau(CamelCaseModel):
    """The longest against the shortest third of one group of like throws."""

    camera_view: CameraView
    throw_type: ThrowType
    implement_weight_kg: float | None
    throw_count: int
    required_throw_count: int
    findings: list[PlateauFinding]


class Progress(CamelCaseModel):
    score_points: list[TrendPoint]
    score_noise: float
    """A score change of at most this size reads "about the same"."""
    distance_points: list[DistancePoint]
    personal_bests: list[DistancePoint]
    tracked_fixes: list[TrackedFix]
    plateau: Plateau | None
    """None when no completed throw has a distance."""


class ComparisonReason(StrEnum):
    PREVIOUS = auto()
    BEST_SCORE = auto()
    LONGEST = auto()


class ComparisonSuggestion(CamelCaseModel):
    reasons: list[ComparisonReason]
    analysis: AnalysisSummary


class ComparisonSuggestionList(CamelCaseModel):
    suggestions: list[ComparisonSuggestion]


class ChangeDirection(StrEnum):
    BETTER = auto()
    WORSE = auto()
    SAME = auto()


class MetricChange(CamelCaseModel):
    fix_key: str
    label: str
    unit: MeasurementUnit
    earlier_value: float
    later_value: float
    direction: ChangeDirection


class Comparison(CamelCaseModel):
    earlier_analysis_id: UUID
    later_analysis_id: UUID
    is_like_for_like: bool
    """False when the camera view, throw type or model version differs."""
    changes: list[MetricChange]
