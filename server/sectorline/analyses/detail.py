"""Presents one analysis in full."""

from sectorline.analyses.models import Analysis
from sectorline.analyses.result_models import KeyFrameRecord
from sectorline.analyses.schemas import (
    AnalysisDetail,
    AnalysisResult,
    AnalysisStatus,
    Clip,
    KeyFrame,
    ResultFix,
    ResultPhase,
)
from sectorline.analyses.summary import build_analysis_summary
from sectorline.engine.report import ReportFix, ReportPhase
from sectorline.extensions import get_object_store
from sectorline.progress.context import get_result_context
from sectorline.videos.models import Video


def build_analysis_detail(analysis: Analysis) -> AnalysisDetail:
    return AnalysisDetail(
        **dict(build_analysis_summary(analysis)),
        handedness=analysis.handedness,
        shot_style=analysis.shot_style,
        note=analysis.note,
        created_at=analysis.created_at,
        completed_at=analysis.completed_at,
        remaining_retry_count=analysis.remaining_retry_count,
        result=_build_result(analysis) if analysis.status == AnalysisStatus.COMPLETE else None,
    )


def _build_result(analysis: Analysis) -> AnalysisResult:
    context = get_result_context(analysis)
    measurements = {measurement.fix_key: measurement for measurement in analysis.measurements}
    key_frames: dict[float | None, KeyFrame] = {
        record.time_sec: _build_key_frame(record) for record in analysis.key_frames
    }
    return AnalysisResult(
        score=analysis.score,
        score_change=context.score_change,
        cue=context.cue,
        resolved_fix_titles=context.resolved_fix_titles,
        model_version=analysis.model_version,
        camera_view=analysis.camera_view,
        throw_type=analysis.throw_type,
        turn_count=analysis.turn_count,
        release_sec=analysis.release_sec,
        strengths=[strength.text for strength in analysis.strengths],
        phases=[
            ResultPhase(
                **dict(ReportPhase.model_validate(phase)),
                key_frame=key_frames.get(phase.key_frame_sec),
            )
            for phase in analysis.phases
        ],
        fixes=[
            ResultFix(
                **dict(ReportFix.model_validate(fix)),
                evidence=measurements[fix.fix_key],
                key_frame=key_frames[measurements[fix.fix_key].time_sec],
                tracking_status=context.tracking_statuses.get(fix.fix_key),
            )
            for fix in analysis.fixes
        ],
        measurements=analysis.measurements,
        unmeasured_checks=analysis.unmeasured_checks,
        clip=_build_clip(analysis.video),
    )


def _build_key_frame(record: KeyFrameRecord) -> KeyFrame:
    return KeyFrame(
        time_sec=record.time_sec,
        image_url=get_object_store().create_download_url(record.image_key),
        athlete_box=record.athlete_box,
        joint_positions=record.joint_positions,
    )


def _build_clip(video: Video) -> Clip:
    return Clip(
        url=get_object_store().create_download_url(video.object_keys.clip),
        duration_sec=video.duration_sec,
        frame_rate=video.frame_rate,
        width_px=video.width_px,
        height_px=video.height_px,
    )
