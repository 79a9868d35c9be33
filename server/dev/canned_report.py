"""Builds a valid report to order, without looking at a clip."""

from pydantic import Field

from dev.canned_checks import CANNED_CHECKS, CANNED_DRILLS, CANNED_SKELETON, CannedCheck
from sectorline.engine.enums import PHASE_NAMES_BY_EVENT, CameraView, ThrowEvent, ThrowType
from sectorline.engine.report import (
    FIX_COUNT,
    CheckStatus,
    FixImpact,
    FixKind,
    Measurement,
    MeasurementUnit,
    PoseFrame,
    PoseTrack,
    ReportFix,
    ReportPhase,
    ThrowReport,
    UnmeasuredCheck,
)
from sectorline.schema import CamelCaseModel

FAKE_MODEL_VERSION = "fake-1"
TARGET_MIN_DEG = 160
FAILING_VALUE_DEG = 141
PASSING_VALUE_DEG = 168


class CannedResult(CamelCaseModel):
    score: float = 6.8
    fix_keys: list[str] | None = Field(default=None, max_length=FIX_COUNT)
    """The faults in rank order; None selects the first three checks. Refinements fill the rest."""
    phase_scores: dict[str, float] = Field(default_factory=dict)
    """Sub-scores by phase name. Any other measured phase gets score."""
    unmeasured_phases: list[str] = Field(default_factory=list)
    values: dict[str, float] = Field(default_factory=dict)
    """Measured values by fix key."""
    throw_type: ThrowType = ThrowType.FULL
    camera_view: CameraView = CameraView.SIDE
    model_version: str = FAKE_MODEL_VERSION


def build_canned_report(
    event: ThrowEvent, result: CannedResult | None = None, duration_sec: float = 2.0
) -> ThrowReport:
    result = result or CannedResult()
    phases = _build_phases(event, result, duration_sec)
    checks = {f"{event}.{check.slug}": check for check in CANNED_CHECKS}
    fault_keys = list(checks)[:FIX_COUNT] if result.fix_keys is None else result.fix_keys
    # Faults come first, so that they take the first ranks.
    checks = {key: CannedCheck(slug=key) for key in fault_keys} | checks

    measurements, unmeasured_checks = [], []
    for fix_key, check in checks.items():
        phase = phases[check.phase_index]
        if phase.sub_score is None:
            unmeasured_checks.append(_build_unmeasured_check(fix_key, check, phase))
            continue
        is_fault = fix_key in fault_keys
        value = result.values.get(fix_key, FAILING_VALUE_DEG if is_fault else PASSING_VALUE_DEG)
        measurements.append(_build_measurement(fix_key, check, phase, value, is_fault))

    coordinates = [coordinate for point in CANNED_SKELETON.values() for coordinate in point]
    return ThrowReport(
        model_version=result.model_version,
        event=event,
        score=result.score,
        camera_view=result.camera_view,
        throw_type=result.throw_type,
        turn_count=3 if event == ThrowEvent.HAMMER else None,
        release_sec=phases[-1].key_frame_sec,
        strengths=["You stay balanced from the start.", "Your rhythm builds from slow to fast."],
        phases=phases,
        fixes=[
            _build_fix(rank, checks[measurement.fix_key], measurement)
            for rank, measurement in enumerate(measurements[:FIX_COUNT], start=1)
        ],
        measurements=measurements,
        unmeasured_checks=unmeasured_checks,
        pose_track=PoseTrack(
            joints=list(CANNED_SKELETON),
            frames=[
                PoseFrame(time_sec=index / 10, coordinates=coordinates)
                for index in range(int(duration_sec * 10) + 1)
            ],
        ),
    )


def _build_phases(
    event: ThrowEvent, result: CannedResult, duration_sec: float
) -> list[ReportPhase]:
    phase_duration_sec = duration_sec / len(PHASE_NAMES_BY_EVENT[event])
    return [
        ReportPhase(
            name=name,
            sub_score=None,
            comment=f"The {name} is not in the clip.",
            start_sec=None,
            end_sec=None,
            key_frame_sec=None,
        )
        if name in result.unmeasured_phases
        else ReportPhase(
            name=name,
            sub_score=result.phase_scores.get(name, result.score),
            comment=f"You keep your shape through the {name}.",
            start_sec=round(index * phase_duration_sec, 3),
            end_sec=round((index + 1) * phase_duration_sec, 3),
            key_frame_sec=round((index + 0.5) * phase_duration_sec, 3),
        )
        for index, name in enumerate(PHASE_NAMES_BY_EVENT[event])
    ]


def _build_unmeasured_check(
    fix_key: str, check: CannedCheck, phase: ReportPhase
) -> UnmeasuredCheck:
    return UnmeasuredCheck(
        fix_key=fix_key,
        label=check.label,
        phase_name=phase.name,
        reason=f"{phase.comment} Film the whole throw to measure it.",
    )


def _build_measurement(
    fix_key: str, check: CannedCheck, phase: ReportPhase, value: float, is_fault: bool
) -> Measurement:
    return Measurement(
        fix_key=fix_key,
        label=check.label,
        phase_name=phase.name,
        value=value,
        unit=MeasurementUnit.DEGREES,
        unit_description="180° is straight",
        target_min=TARGET_MIN_DEG,
        target_max=None,
        scale_min=min(120, value),
        scale_max=max(180, value),
        noise=3,
        score=4.5 if is_fault else 8.5,
        status=CheckStatus.FAILED if is_fault else CheckStatus.PASSED,
        time_sec=phase.key_frame_sec,
        joints=check.joints,
        cue=check.cue,
        is_displaced=False,
    )


def _build_fix(rank: int, check: CannedCheck, measurement: Measurement) -> ReportFix:
    is_fault = measurement.status == CheckStatus.FAILED
    return ReportFix(
        rank=rank,
        fix_key=measurement.fix_key,
        kind=FixKind.FAULT if is_fault else FixKind.REFINEMENT,
        impact=list(FixImpact)[rank - 1] if is_fault else FixImpact.LOW,
        title=check.title,
        explanation=(
            f"{check.label} was {measurement.value:g}° in the {measurement.phase_name}. "
            f"At {TARGET_MIN_DEG}° or more, more of your speed goes into the throw."
        ),
        cue=check.cue,
        phase_name=measurement.phase_name,
        drills=CANNED_DRILLS,
    )
