from apiflask import APIBlueprint
from flask import Response

from sectorline.auth.tokens import get_current_user
from sectorline.export.service import export_analyses_csv

blueprint = APIBlueprint("export", __name__)

CSV_RESPONSE = {
    "description": "Every analysis with its measurements",
    "content": {"text/csv": {"schema": {"type": "string"}}},
}


@blueprint.get("/me/export")
@blueprint.doc(responses={200: CSV_RESPONSE})
def export_analyses() -> Response:
    return Response(export_analyses_csv(get_current_user()), mimetype="text/csv")
