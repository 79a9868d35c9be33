"""Prints the OpenAPI document: python -m sectorline.openapi. It needs no settings or database."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import TypeAdapter

from sectorline.analyses.schemas import AnalysisListQuery, AnalysisStatusEvent
from sectorline.app import create_api
from sectorline.auth.tokens import is_anonymous_allowed
from sectorline.engine.enums import (
    DiscusFocusArea,
    HammerFocusArea,
    JavelinFocusArea,
    ShotFocusArea,
)
from sectorline.errors import ErrorResponse
from sectorline.limits import INPUT_LIMITS
from sectorline.progress.schemas import ProgressQuery

Document = dict[str, Any]

SCHEMA_PATH = "#/components/schemas/"
SECURITY_SCHEME_NAME = "BearerAuth"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PATH}ErrorResponse"}}},
}
# Types that the app needs by name and that no request or response body refers to.
ADDITIONAL_TYPES = (
    AnalysisListQuery,
    AnalysisStatusEvent,
    DiscusFocusArea,
    ErrorResponse,
    HammerFocusArea,
    JavelinFocusArea,
    ProgressQuery,
    ShotFocusArea,
)


def build_openapi_document() -> Document:
    app = create_api()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
    )
    document = _flatten_schema_names(json.dumps(app.spec))
    _add_additional_schemas(document)
    _add_security_and_errors(document, app)
    document["x-input-limits"] = INPUT_LIMITS.model_dump(mode="json")
    return document


def _flatten_schema_names(document_json: str) -> Document:
    """APIFlask repeats a nested model as "Parent.Child" for each parent. Keep one "Child"."""
    document: Document = json.loads(re.sub(rf"(?<={SCHEMA_PATH})\w+\.", "", document_json))
    document["components"]["schemas"] = {
        name.rpartition(".")[2]: schema
        for name, schema in document["components"]["schemas"].items()
    }
    return document


def _add_additional_schemas(document: Document) -> None:
    schemas = document["components"]["schemas"]
    for schema_type in ADDITIONAL_TYPES:
        schema = TypeAdapter(schema_type).json_schema(ref_template=SCHEMA_PATH + "{model}")
        schemas |= schema.pop("$defs", {})
        schemas[schema_type.__name__] = schema
    document["components"]["schemas"] = dict(sorted(schemas.items()))


def _add_security_and_errors(document: Document, app: APIFlask) -> None:
    anonymous_paths = {
        rule.rule
        for rule in app.url_map.iter_rules()
        if is_anonymous_allowed(app.view_functions[rule.endpoint])
    }
    for path, operations in document["paths"].items():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            operation["security"] = [] if path in anonymous_paths else [{SECURITY_SCHEME_NAME: []}]
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
