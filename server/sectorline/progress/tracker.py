"""Starts, resolves and reopens tracked fixes."""

from sqlalchemy import select

from sectorline.analyses.models import NEWEST_FIRST, Analysis
from sectorline.analyses.result_models import FixRecord
from sectorline.analyses.schemas import TrackingStatus
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.progress.models import FixTracking
from sectorline.progress.observations import load_observations
from sectorline.progress.schemas import ResolutionReason
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker_rules import find_resolution
from sectorline.users.locking import lock_user


def list_trackings(scope: AthleteScope) -> list[FixTracking]:
    """Return active entries before resolved ones, and the most recent of each first."""
    statement = (
        select(FixTracking)
        .where(scope.match_trackings())
        .order_by(FixTracking.resolved_at.desc().nulls_first(), FixTracking.started_at.desc())
    )
    return list(db.session.scalars(statement))


def set_tracking_status(scope: AthleteScope, fix_key: str, status: TrackingStatus) -> FixTracking:
    """Apply the user's choice. Repeating it changes nothing."""
    lock_user(scope.user_id)
    tracking = db.session.scalar(
        select(FixTracking).where(scope.match_trackings(), FixTracking.fix_key == fix_key)
    ) or _start_tracking(scope, fix_key)

    if status == TrackingStatus.RESOLVED and tracking.resolved_at is None:
        tracking.resolved_at = get_utc_now()
        tracking.resolution_reason = ResolutionReason.MANUAL
    elif status == TrackingStatus.ACTIVE and tracking.resolved_at is not None:
        tracking.started_at = get_utc_now()
        tracking.resolved_at = None
        tracking.resolution_reason = None
    db.session.commit()
    return tracking


def update_fix_tracking(scope: AthleteScope) -> None:
    """Resolve the entries that now meet a rule. The caller commits."""
    observations_by_fix_key = load_observations(scope)
    for tracking in list_trackings(scope):
        if tracking.status == TrackingStatus.RESOLVED:
            continue
        resolution = find_resolution(observations_by_fix_key[tracking.fix_key], tracking.started_at)
        if resolution:
            tracking.resolved_at = resolution.resolved_at
            tracking.resolution_reason = resolution.reason


def _start_tracking(scope: AthleteScope, fix_key: str) -> FixTracking:
    latest_fix = db.session.scalar(
        select(FixRecord)
        .join(Analysis)
        .where(scope.match_analyses(), FixRecord.fix_key == fix_key)
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    if latest_fix is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"no {scope.event} analysis of this athlete has {fix_key=}"
        )
    tracking = FixTracking(
        user_id=scope.user_id,
        athlete_key=scope.athlete_key,
        event=scope.event,
        fix_key=fix_key,
        title=latest_fix.title,
        phase_name=latest_fix.phase_name,
        started_at=get_utc_now(),
    )
    db.session.add(tracking)
    return tracking
