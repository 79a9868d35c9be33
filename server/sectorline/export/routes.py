from typing import Any

from apiflask import APIBlueprint
from flask import Response

from sectorline.auth.tokens import get_current_user
from sectorline.export.service import export_analyses_csv

blueprint = APIBlueprint("export", __name__)

CSV_RESPONSES: dict[int | str, Any] = {
    200: {
        "description": "Every analysis with its measurements",
        "content": {"text/csv": {"schema": {"type": "string"}}},
    }
}


@blueprint.get("/me/export")
@blueprint.doc(responses=CSV_RESPONSES)
def export_analyses() -> Response:
    return Response(export_analyses_csv(get_current_user()), mimetype="text/csv")
