"""Reads of one user's analyses."""

from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import selectinload

from sectorline.analyses.cursor import Cursor
from sectorline.analyses.models import NEWEST_FIRST, PENDING_STATUSES, Analysis
from sectorline.analyses.schemas import AnalysisListQuery
from sectorline.database import db
from sectorline.engine.report import PoseTrack
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.text import build_athlete_key
from sectorline.users.models import User


def get_owned_analysis(user: User, analysis_id: UUID) -> Analysis:
    """Return the analysis. Another user's analysis is not_found, like one that does not exist."""
    analysis = db.session.get(Analysis, analysis_id)
    if analysis is None or analysis.user_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"analysis id={analysis_id} does not exist")
    return analysis


def get_pose_track(user: User, analysis_id: UUID) -> PoseTrack:
    pose_track = get_owned_analysis(user, analysis_id).pose_track
    if pose_track is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"analysis id={analysis_id} is not complete")
    return PoseTrack.model_validate(pose_track)


def list_analyses(user: User, query: AnalysisListQuery) -> tuple[list[Analysis], Cursor | None]:
    """Return one page, newest throw first, and the cursor of the next page if there is one."""
    statement = select(Analysis).where(Analysis.user_id == user.id)
    if query.event:
        statement = statement.where(Analysis.event == query.event)
    if "label" in query.model_fields_set:
        statement = statement.where(Analysis.athlete_key == build_athlete_key(query.label))
    if query.status:
        statement = statement.where(Analysis.status == query.status)
    if query.cursor:
        sort_key = tuple_(Analysis.thrown_at, Analysis.created_at, Analysis.id)
        statement = statement.where(sort_key < tuple(Cursor.decode(query.cursor)))

    statement = statement.options(selectinload(Analysis.video)).order_by(*NEWEST_FIRST)
    analyses = list(db.session.scalars(statement.limit(query.limit + 1)))
    if len(analyses) <= query.limit:
        return analyses, None
    last = analyses[query.limit - 1]
    return analyses[: query.limit], Cursor(last.thrown_at, last.created_at, last.id)


def list_video_analyses(video_id: UUID) -> list[Analysis]:
    """Return the analyses of a video, oldest first."""
    statement = select(Analysis).where(Analysis.video_id == video_id).order_by(Analysis.created_at)
    return list(db.session.scalars(statement))


def count_pending_analyses(user: User) -> int:
    statement = select(func.count()).where(
        Analysis.user_id == user.id, Analysis.status.in_(PENDING_STATUSES)
    )
    return db.session.execute(statement).scalar_one()
