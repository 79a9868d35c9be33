"""What an athlete's other throws add to one analysis."""

from collections import Counter
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy import select

from sectorline.analyses.models import Analysis
from sectorline.analyses.result_models import FixRecord
from sectorline.analyses.schemas import ScoreChange, TrackingStatus
from sectorline.database import db
from sectorline.engine.interface import AthleteHistory
from sectorline.engine.report import CheckStatus, FixKind
from sectorline.progress.comparison import compute_score_change
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker import list_trackings


@dataclass(frozen=True)
class ResultContext:
    score_change: ScoreChange | None
    cue: str
    tracking_statuses: dict[str, TrackingStatus]
    resolved_fix_titles: list[str]


def get_result_context(analysis: Analysis) -> ResultContext:
    trackings = list_trackings(AthleteScope.from_analysis(analysis))
    cues_by_failing_key = {
        measurement.fix_key: measurement.cue
        for measurement in analysis.measurements
        if measurement.status == CheckStatus.FAILED
    }
    tracked_cues = (
        cues_by_failing_key[tracking.fix_key]
        for tracking in trackings
        if tracking.status == TrackingStatus.ACTIVE and tracking.fix_key in cues_by_failing_key
    )
    # The phase score can resolve an entry whose fault this result still lists.
    fault_keys = {fix.fix_key for fix in analysis.fixes if fix.kind == FixKind.FAULT}
    return ResultContext(
        score_change=compute_score_change(analysis),
        cue=next(tracked_cues, analysis.fixes[0].cue),
        tracking_statuses={tracking.fix_key: tracking.status for tracking in trackings},
        resolved_fix_titles=[
            tracking.title
            for tracking in trackings
            if tracking.resolved_at == analysis.thrown_at and tracking.fix_key not in fault_keys
        ],
    )


def get_athlete_history(analysis: Analysis) -> AthleteHistory:
    scope = AthleteScope.from_analysis(analysis)
    time_zone = ZoneInfo(analysis.user.time_zone)
    day_start = analysis.thrown_at.astimezone(time_zone).replace(
        hour=0, minute=0, second=0, microsecond=0
    )
    earlier_faults = db.session.execute(
        select(FixRecord.fix_key, Analysis.thrown_at)
        .join_from(FixRecord, Analysis)
        .where(scope.match_throws(), Analysis.thrown_at < day_start)
        .where(FixRecord.kind == FixKind.FAULT)
    )
    fault_days = {
        (fix_key, thrown_at.astimezone(time_zone).date()) for fix_key, thrown_at in earlier_faults
    }
    return AthleteHistory(
        tracked_fix_keys=frozenset(tracking.fix_key for tracking in list_trackings(scope)),
        practice_day_counts=Counter(fix_key for fix_key, _ in fault_days),
    )
