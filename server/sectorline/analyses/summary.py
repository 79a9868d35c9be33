from sectorline.analyses.models import Analysis
from sectorline.analyses.schemas import AnalysisSummary
from sectorline.extensions import get_object_store


def build_analysis_summary(analysis: Analysis) -> AnalysisSummary:
    """Present an analysis for a list. It reads analysis.video unless the analysis is complete."""
    thumbnail_key = analysis.thumbnail_key or analysis.video.thumbnail_key
    return AnalysisSummary(
        id=analysis.id,
        video_id=analysis.video_id,
        event=analysis.event,
        focus_areas=analysis.focus_areas,
        status=analysis.status,
        error_code=analysis.error_code,
        no_throw=analysis.no_throw,
        score=analysis.score,
        throw_type=analysis.throw_type,
        title=analysis.title,
        athlete_label=analysis.athlete_label,
        distance=analysis.distance,
        implement_weight_kg=analysis.implement_weight_kg,
        thrown_at=analysis.thrown_at,
        thumbnail_url=thumbnail_key and get_object_store().create_download_url(thumbnail_key),
    )
