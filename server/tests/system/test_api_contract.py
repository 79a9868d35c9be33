"""Schemathesis sends valid and invalid requests to each operation of openapi.json."""

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import SERVER_DIRECTORY
from sectorline.auth.tokens import create_session_token
from tests.factories import create_completed_analysis
from tests.support.api import get_error
from tests.support.clients import serve_app

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def substitute_values(generated, stored_values):
    if isinstance(generated, dict):
        generated.update({name: stored_values[name] for name in generated.keys() & stored_values})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_has_no_server_error_and_conforms_to_its_schema(app, user, operation):
    analysis = create_completed_analysis(user, distance=40)
    # Random ids would never get past not_found.
    stored_values = {
        "analysis_id": str(analysis.id),
        "other_analysis_id": str(create_completed_analysis(user).id),
        "videoId": str(analysis.video_id),
        "focusAreas": ["release"],
        "fixKey": "discus.early_arm",
        "contentType": "video/mp4",
    }
    headers = {"Authorization": f"Bearer {create_session_token(user)}"}
    cases = st.one_of(*map(operation.as_strategy, schemathesis.GenerationMode))

    @hypothesis.settings(max_examples=30, suppress_health_check=list(hypothesis.HealthCheck))
    @hypothesis.given(case=cases, uses_stored_values=st.booleans())
    def check_case(base_url, case, uses_stored_values):
        if uses_stored_values:
            substitute_values(case.path_parameters, stored_values)
            substitute_values(case.body, stored_values)
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    with serve_app(app) as base_url:
        check_case(base_url)


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_error"),
    [
        ("GET", "/unknown", "", (404, "not_found")),
        ("PUT", "/me", "", (405, "invalid_request")),
        ("PATCH", "/me", '{"units": ', (400, "invalid_request")),
        ("PATCH", "/me", "[]", (422, "invalid_request")),
        pytest.param("PATCH", "/me", " " * 100_000, (413, "invalid_request"), id="too large"),
    ],
)
def test_framework_errors_have_the_same_shape(client, method, path, body, expected_error):
    response = client.open(path, method=method, data=body, content_type="application/json")

    assert get_error(response) == expected_error
    assert response.json.keys() == {"errorCode", "message", "resetsAt", "retryAfterSec"}
