"""Builds the report of a recognised throw."""

from collections.abc import Sequence

from sectorline.engine import ranking, wording
from sectorline.engine.catalogue.definitions import substitute_sides
from sectorline.engine.drill_selection import select_drills
from sectorline.engine.enums import PHASE_NAMES_BY_EVENT, Handedness, Joint
from sectorline.engine.events.phases import find_phase_ranges, find_timeline
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.measuring import SkippedCheck, run_checks
from sectorline.engine.motion.pose_track import TIME_DECIMALS
from sectorline.engine.pose.sequence import OPPOSITE_INDICES, Landmark
from sectorline.engine.recognition.recognised_throw import RecognisedThrow
from sectorline.engine.refusal_reason import select_refusal_reason
from sectorline.engine.report import (
    FIX_COUNT,
    FixKind,
    Measurement,
    NoThrowReport,
    PoseTrack,
    Report,
    ReportFix,
    ReportPhase,
    ThrowReport,
    UnmeasuredCheck,
)
from sectorline.engine.scoring import ScoredCheck, compute_mean_score
from sectorline.engine.unmeasured_wording import describe_unmeasured_phase, explain_skipped_check


def build_throw_report(
    throw: RecognisedThrow, request: AnalysisRequest, pose_track: PoseTrack, model_version: str
) -> Report:
    """Return the throw's report, or a refusal if fewer than FIX_COUNT checks are measurable."""
    timeline = find_timeline(throw)
    scored_checks, skipped_checks = run_checks(throw, timeline)
    if len(scored_checks) < FIX_COUNT:
        reason = select_refusal_reason(skipped_checks)
        return NoThrowReport(model_version=model_version, reason=reason)

    handedness, focus_areas = request.handedness, request.focus_areas
    fixes = ranking.rank_fixes(scored_checks, focus_areas, request.athlete_history.tracked_fix_keys)
    displaced_keys = ranking.find_displaced_fix_keys(scored_checks, fixes, focus_areas)
    strengths = ranking.select_strengths(scored_checks, fixes)
    phase_times_sec = {
        name: [_snap_to_frame(throw.motion.times_sec[index], pose_track) for index in indices]
        for name, indices in find_phase_ranges(throw.event, timeline).items()
    }
    return ThrowReport(
        model_version=model_version,
        event=throw.event,
        score=compute_mean_score(scored_checks),
        camera_view=throw.camera_view,
        throw_type=timeline.throw_type,
        turn_count=timeline.turn_count,
        release_sec=round(throw.release_sec, TIME_DECIMALS),
        strengths=[wording.describe_strength(scored, handedness) for scored in strengths],
        phases=[
            _build_phase(name, phase_times_sec.get(name), scored_checks, skipped_checks, request)
            for name in PHASE_NAMES_BY_EVENT[throw.event]
        ],
        fixes=_build_fixes(fixes, request),
        measurements=[
            _build_measurement(
                scored, handedness, pose_track, is_displaced=scored.check.key in displaced_keys
            )
            for scored in scored_checks
        ],
        unmeasured_checks=[_build_unmeasured_check(skipped) for skipped in skipped_checks],
        pose_track=pose_track,
    )


def _build_phase(
    name: str,
    times_sec: Sequence[float] | None,
    scored_checks: Sequence[ScoredCheck],
    skipped_checks: Sequence[SkippedCheck],
    request: AnalysisRequest,
) -> ReportPhase:
    start_sec, key_frame_sec, end_sec = times_sec or (None, None, None)
    measured = [scored for scored in scored_checks if scored.check.phase == name]
    unmeasured = [skipped for skipped in skipped_checks if skipped.check.phase == name]
    return ReportPhase(
        name=name,
        sub_score=compute_mean_score(measured) if measured else None,
        comment=(
            wording.describe_phase(measured, request.handedness, request.focus_areas)
            if measured
            else describe_unmeasured_phase(unmeasured)
        ),
        start_sec=start_sec,
        end_sec=end_sec,
        key_frame_sec=key_frame_sec,
    )


def _snap_to_frame(time_sec: float, pose_track: PoseTrack) -> float:
    """Return the time of the nearest tracked frame, so that a still and its skeleton agree."""
    frame_times_sec = (frame.time_sec for frame in pose_track.frames)
    return min(frame_times_sec, key=lambda frame_sec: abs(frame_sec - time_sec), default=time_sec)


def _build_fixes(ranked_checks: Sequence[ScoredCheck], request: AnalysisRequest) -> list[ReportFix]:
    fixes: list[ReportFix] = []
    for scored in ranked_checks:
        fixes.append(_build_fix(scored, fixes, request))
    return fixes


def _build_fix(
    scored: ScoredCheck, higher_fixes: Sequence[ReportFix], request: AnalysisRequest
) -> ReportFix:
    used_drill_names = {drill.name for fix in higher_fixes for drill in fix.drills}
    practice_day_count = request.athlete_history.practice_day_counts.get(scored.check.key, 0)
    return ReportFix(
        rank=len(higher_fixes) + 1,
        fix_key=scored.check.key,
        kind=FixKind.FAULT if scored.is_failed else FixKind.REFINEMENT,
        impact=ranking.classify_impact(scored),
        title=wording.get_fix_title(scored, request.handedness),
        explanation=wording.explain_fix(scored, request.handedness),
        cue=wording.get_cue(scored, request.handedness),
        phase_name=scored.check.phase,
        drills=select_drills(scored, request.handedness, practice_day_count, used_drill_names),
    )


def _build_measurement(
    scored: ScoredCheck, handedness: Handedness, pose_track: PoseTrack, *, is_displaced: bool
) -> Measurement:
    check, observation = scored.check, scored.observation
    scale_min, scale_max = _compute_gauge_range(scored)
    return Measurement(
        fix_key=check.key,
        label=check.label,
        phase_name=check.phase,
        value=observation.value,
        unit=check.unit,
        unit_description=substitute_sides(check.unit_description, handedness),
        target_min=check.too_low.school_limit if check.too_low else None,
        target_max=check.too_high.school_limit if check.too_high else None,
        scale_min=scale_min,
        scale_max=scale_max,
        noise=scored.noise,
        score=scored.score,
        status=scored.status,
        time_sec=_snap_to_frame(observation.time_sec, pose_track),
        joints=[_get_joint(landmark, handedness) for landmark in observation.landmarks],
        cue=wording.get_cue(scored, handedness),
        is_displaced=is_displaced,
    )


def _compute_gauge_range(scored: ScoredCheck) -> tuple[float, float]:
    """Return a range that holds the value and every limit, with a margin of one noise."""
    check = scored.check
    marks = [scored.observation.value]
    for fault in check.faults:
        marks += [fault.elite_limit, fault.fault_value]
    min_value, max_value = check.plausible_range
    return max(min(marks) - check.noise, min_value), min(max(marks) + check.noise, max_value)


def _get_joint(landmark: Landmark, handedness: Handedness) -> Joint:
    """Return the athlete's own joint for a landmark of the right-handed motion."""
    if handedness is Handedness.LEFT:
        landmark = Landmark(OPPOSITE_INDICES[landmark])
    return Joint[landmark.name]


def _build_unmeasured_check(skipped: SkippedCheck) -> UnmeasuredCheck:
    return UnmeasuredCheck(
        fix_key=skipped.check.key,
        label=skipped.check.label,
        phase_name=skipped.check.phase,
        reason=explain_skipped_check(skipped),
    )
