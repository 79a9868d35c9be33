"""The athletes of an account, and the defaults that their earlier analyses give."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on

from sectorline.analyses.models import Analysis
from sectorline.analyses.schemas import AnalysisStatus, Athlete, ImplementWeight
from sectorline.database import db
from sectorline.engine.enums import Handedness
from sectorline.text import build_athlete_key
from sectorline.users.models import User

_IS_COMPLETE = Analysis.status == AnalysisStatus.COMPLETE
_HAS_WEIGHT = Analysis.implement_weight_kg.is_not(None)


def list_athletes(user: User) -> list[Athlete]:
    """Return the account holder, then each label in its latest spelling, latest used first."""
    labels_by_key: dict[str, str | None] = {build_athlete_key(None): None}
    for analysis in _list_latest_analyses(user):
        labels_by_key.setdefault(analysis.athlete_key, analysis.athlete_label)
    completed_analyses = _list_latest_analyses(user, _IS_COMPLETE)
    analyses_with_weight = _list_latest_analyses(user, _HAS_WEIGHT)
    return [
        _build_athlete(user, label, completed_analyses, analyses_with_weight)
        for label in labels_by_key.values()
    ]


def get_athlete(user: User, label: str | None) -> Athlete:
    is_athlete = Analysis.athlete_key == build_athlete_key(label)
    completed_analyses = _list_latest_analyses(user, is_athlete, _IS_COMPLETE)
    analyses_with_weight = _list_latest_analyses(user, is_athlete, _HAS_WEIGHT)
    return _build_athlete(user, label, completed_analyses, analyses_with_weight)


def _list_latest_analyses(user: User, *conditions: ColumnElement[bool]) -> list[Analysis]:
    """Return the last submitted match of each athlete and event, newest first."""
    statement = (
        select(Analysis)
        .where(Analysis.user_id == user.id, *conditions)
        .ext(distinct_on(Analysis.athlete_key, Analysis.event))
        .order_by(Analysis.athlete_key, Analysis.event, Analysis.created_at.desc())
    )
    return sorted(db.session.scalars(statement), key=lambda item: item.created_at, reverse=True)


def _build_athlete(
    user: User,
    label: str | None,
    completed_analyses: list[Analysis],
    analyses_with_weight: list[Analysis],
) -> Athlete:
    athlete_key = build_athlete_key(label)
    athlete_analyses = [item for item in completed_analyses if item.athlete_key == athlete_key]
    return Athlete(
        label=label,
        handedness=_choose_handedness(user, athlete_analyses[0] if athlete_analyses else None),
        shot_style=next((item.shot_style for item in athlete_analyses if item.shot_style), None),
        implement_weights=[
            ImplementWeight(event=item.event, weight_kg=item.implement_weight_kg)
            for item in analyses_with_weight
            if item.athlete_key == athlete_key
        ],
    )


def _choose_handedness(user: User, last_completed: Analysis | None) -> Handedness:
    """For the account holder, a later change of the profile overrides the last analysis."""
    if last_completed is None:
        return user.handedness
    is_overridden = (
        last_completed.athlete_label is None
        and user.handedness_changed_at is not None
        and user.handedness_changed_at > last_completed.created_at
    )
    return user.handedness if is_overridden else last_completed.handedness
