"""Turns an engine's report into the rows of an analysis."""

from collections.abc import Sequence
from typing import TypeVar

from pydantic import BaseModel

from sectorline.analyses.key_frames import (
    compute_athlete_box,
    find_joint_positions,
    list_key_frame_times,
)
from sectorline.analyses.models import Analysis
from sectorline.analyses.result_models import (
    DrillRecord,
    FixRecord,
    KeyFrameRecord,
    MeasurementRecord,
    PhaseRecord,
    StrengthRecord,
    UnmeasuredCheckRecord,
)
from sectorline.database import Base
from sectorline.engine.report import PoseTrack, ReportFix, ThrowReport

RecordT = TypeVar("RecordT", bound=Base)


def attach_report(analysis: Analysis, report: ThrowReport) -> None:
    """Set the result of analysis. Its images are the ones that store_report_images writes."""
    analysis.score = report.score
    analysis.model_version = report.model_version
    analysis.camera_view = report.camera_view
    analysis.throw_type = report.throw_type
    analysis.turn_count = report.turn_count
    analysis.release_sec = report.release_sec
    analysis.thumbnail_key = analysis.video_keys.build_release_thumbnail_key(analysis.id)
    analysis.pose_track = report.pose_track.model_dump(mode="json")
    analysis.strengths = [
        StrengthRecord(order=order, text=text) for order, text in enumerate(report.strengths)
    ]
    analysis.phases = _build_records(PhaseRecord, report.phases)
    analysis.fixes = [_build_fix_record(fix) for fix in report.fixes]
    analysis.measurements = _build_records(MeasurementRecord, report.measurements)
    analysis.unmeasured_checks = _build_records(UnmeasuredCheckRecord, report.unmeasured_checks)
    analysis.key_frames = [
        _build_key_frame_record(analysis, report.pose_track, time_sec)
        for time_sec in list_key_frame_times(report)
    ]


def _build_records(record_class: type[RecordT], items: Sequence[BaseModel]) -> list[RecordT]:
    return [
        record_class(order=order, **item.model_dump(by_alias=False))
        for order, item in enumerate(items)
    ]


def _build_fix_record(fix: ReportFix) -> FixRecord:
    return FixRecord(
        **fix.model_dump(by_alias=False, exclude={"drills"}),
        drills=_build_records(DrillRecord, fix.drills),
    )


def _build_key_frame_record(
    analysis: Analysis, pose_track: PoseTrack, time_sec: float
) -> KeyFrameRecord:
    joint_positions = find_joint_positions(pose_track, time_sec)
    return KeyFrameRecord(
        time_sec=time_sec,
        image_key=analysis.video_keys.build_key_frame_key(analysis.id, time_sec),
        athlete_box=compute_athlete_box(joint_positions).model_dump(),
        joint_positions=[position.model_dump(mode="json") for position in joint_positions],
    )
