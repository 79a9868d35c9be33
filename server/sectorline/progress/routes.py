from uuid import UUID

from apiflask import APIBlueprint

from sectorline.analyses.queries import get_owned_analysis
from sectorline.auth.tokens import get_current_user
from sectorline.progress.comparison import compare_analyses, list_comparison_suggestions
from sectorline.progress.schemas import (
    Comparison,
    ComparisonSuggestionList,
    FixTrackingUpdate,
    Progress,
    ProgressQuery,
    TrackedFix,
)
from sectorline.progress.scope import AthleteScope
from sectorline.progress.service import build_progress
from sectorline.progress.tracked_fixes import build_tracked_fixes
from sectorline.progress.tracker import set_tracking_status
from sectorline.text import build_athlete_key

blueprint = APIBlueprint("progress", __name__)


@blueprint.get("/progress")
@blueprint.input(ProgressQuery, location="query", arg_name="query")
@blueprint.output(Progress)
def get_progress(query: ProgressQuery) -> Progress:
    scope = AthleteScope(get_current_user().id, build_athlete_key(query.label), query.event)
    return build_progress(scope)


@blueprint.put("/fix-tracking")
@blueprint.input(FixTrackingUpdate, arg_name="update")
@blueprint.output(TrackedFix)
def put_fix_tracking(update: FixTrackingUpdate) -> TrackedFix:
    athlete_key = build_athlete_key(update.athlete_label)
    scope = AthleteScope(get_current_user().id, athlete_key, update.event)
    tracking = set_tracking_status(scope, update.fix_key, update.status)
    return build_tracked_fixes(scope, [tracking])[0]


@blueprint.get("/analyses/<uuid:analysis_id>/comparison-suggestions")
@blueprint.output(ComparisonSuggestionList)
def get_comparison_suggestions(analysis_id: UUID) -> ComparisonSuggestionList:
    analysis = get_owned_analysis(get_current_user(), analysis_id)
    return ComparisonSuggestionList(suggestions=list_comparison_suggestions(analysis))


@blueprint.get("/analyses/<uuid:analysis_id>/comparisons/<uuid:other_analysis_id>")
@blueprint.output(Comparison)
def get_comparison(analysis_id: UUID, other_analysis_id: UUID) -> Comparison:
    user = get_current_user()
    return compare_analyses(
        get_owned_analysis(user, analysis_id), get_owned_analysis(user, other_analysis_id)
    )
