from uuid import UUID

from apiflask import APIBlueprint

from sectorline.analyses import athletes, editing, queries, submission
from sectorline.analyses.detail import build_analysis_detail
from sectorline.analyses.schemas import (
    AnalysisCreation,
    AnalysisDetail,
    AnalysisListQuery,
    AnalysisPage,
    AnalysisUpdate,
    AthleteList,
)
from sectorline.analyses.summary import build_analysis_summary
from sectorline.auth.tokens import get_current_user
from sectorline.engine.report import PoseTrack

blueprint = APIBlueprint("analyses", __name__)


@blueprint.post("/analyses")
@blueprint.input(AnalysisCreation, arg_name="body")
@blueprint.output(AnalysisDetail)
def create_analysis(body: AnalysisCreation) -> AnalysisDetail:
    return build_analysis_detail(submission.submit_analysis(get_current_user(), body))


@blueprint.get("/analyses")
@blueprint.input(AnalysisListQuery, location="query", arg_name="query")
@blueprint.output(AnalysisPage)
def list_analyses(query: AnalysisListQuery) -> AnalysisPage:
    analyses, next_cursor = queries.list_analyses(get_current_user(), query)
    return AnalysisPage(
        items=[build_analysis_summary(analysis) for analysis in analyses],
        next_cursor=next_cursor.encode() if next_cursor else None,
    )


@blueprint.get("/analyses/<uuid:analysis_id>")
@blueprint.output(AnalysisDetail)
def get_analysis(analysis_id: UUID) -> AnalysisDetail:
    return build_analysis_detail(queries.get_owned_analysis(get_current_user(), analysis_id))


@blueprint.patch("/analyses/<uuid:analysis_id>")
@blueprint.input(AnalysisUpdate, arg_name="body")
@blueprint.output(AnalysisDetail)
def update_analysis(analysis_id: UUID, body: AnalysisUpdate) -> AnalysisDetail:
    return build_analysis_detail(editing.update_analysis(get_current_user(), analysis_id, body))


@blueprint.delete("/analyses/<uuid:analysis_id>")
@blueprint.output({}, status_code=204)
def delete_analysis(analysis_id: UUID) -> str:
    editing.delete_analysis(get_current_user(), analysis_id)
    return ""


@blueprint.post("/analyses/<uuid:analysis_id>/retry")
@blueprint.output(AnalysisDetail)
def retry_analysis(analysis_id: UUID) -> AnalysisDetail:
    return build_analysis_detail(submission.retry_analysis(get_current_user(), analysis_id))


@blueprint.get("/analyses/<uuid:analysis_id>/poses")
@blueprint.output(PoseTrack)
def get_poses(analysis_id: UUID) -> PoseTrack:
    return queries.get_pose_track(get_current_user(), analysis_id)


@blueprint.get("/athlete-labels")
@blueprint.output(AthleteList)
def list_athletes() -> AthleteList:
    return AthleteList(athletes=athletes.list_athletes(get_current_user()))
