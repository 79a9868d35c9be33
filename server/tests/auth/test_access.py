"""These tests walk the route map, so a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest

from sectorline.app import create_api
from tests.factories import create_completed_analysis, create_user
from tests.support.api import build_video_body, get_error, post_analysis

ANONYMOUS_RULES = {"/auth/code", "/auth/verify", "/health"}
PROTECTED_ROUTES = [
    (method, rule.rule)
    for rule in create_api().url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
    if rule.rule not in ANONYMOUS_RULES
]
ROUTES_WITH_IDS = [(method, rule) for method, rule in PROTECTED_ROUTES if "<" in rule]
LIST_RULES = [rule for method, rule in PROTECTED_ROUTES if method == "GET" and "<" not in rule]


@pytest.fixture
def foreign_analysis(app):
    owner = create_user(display_name="Private name")
    return create_completed_analysis(owner, athlete_label="Private label", distance=40)


def build_path(rule, get_argument):
    return re.sub(r"<\w+:(\w+)>", lambda match: str(get_argument(match[1])), rule)


def collect_errors(client):
    return {
        (method, rule): get_error(client.open(build_path(rule, lambda _: uuid4()), method=method))
        for method, rule in PROTECTED_ROUTES
    }


def test_every_route_refuses_a_missing_token(anonymous_client):
    expected = dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorised"))

    assert collect_errors(anonymous_client) == expected


def test_every_route_refuses_a_truncated_token(client):
    client.set_token(client.token[:-4])

    assert collect_errors(client) == dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorised"))


def test_every_route_refuses_a_signed_out_token(client):
    client.post("/auth/sign-out")

    assert collect_errors(client) == dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorised"))


@pytest.mark.parametrize("is_purged", [False, True])
def test_every_route_refuses_a_deleted_account(client, run_jobs, is_purged):
    client.post("/me/delete")
    if is_purged:
        run_jobs()

    assert collect_errors(client) == dict.fromkeys(PROTECTED_ROUTES, (403, "account_deleted"))


@pytest.mark.parametrize(("method", "rule"), ROUTES_WITH_IDS)
def test_route_does_not_find_another_users_id(client, foreign_analysis, method, rule):
    ids = {
        "analysis_id": foreign_analysis.id,
        "other_analysis_id": create_completed_analysis(foreign_analysis.user).id,
        "video_id": foreign_analysis.video_id,
    }

    response = client.open(build_path(rule, lambda name: ids[name]), method=method, json={})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("rule", LIST_RULES)
def test_route_shows_data_to_its_owner_alone(client, create_client, foreign_analysis, rule):
    query = {"event": "discus", "label": "Private label"}
    private_data = re.compile(f"Private|{foreign_analysis.id}")
    owner_client = create_client(foreign_analysis.user)

    assert private_data.search(owner_client.get(rule, query_string=query).text)
    assert not private_data.search(client.get(rule, query_string=query).text)


def test_own_analysis_cannot_be_compared_with_another_users(client, user, foreign_analysis):
    path = f"/analyses/{create_completed_analysis(user).id}/comparisons/{foreign_analysis.id}"

    assert get_error(client.get(path)) == (404, "not_found")


def test_another_users_video_cannot_be_analysed(client, foreign_analysis):
    assert get_error(post_analysis(client, foreign_analysis.video_id)) == (409, "upload_missing")


def test_another_users_video_id_gets_no_upload_target(client, foreign_analysis):
    body = build_video_body(id=str(foreign_analysis.video_id))

    assert get_error(client.post("/videos", json=body)) == (409, "conflict")


def test_another_users_analysis_id_is_not_treated_as_a_repeat(client, foreign_analysis):
    assert get_error(post_analysis(client, id=str(foreign_analysis.id))) == (409, "conflict")
