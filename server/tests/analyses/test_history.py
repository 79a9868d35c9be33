from datetime import timedelta

import pytest

from sectorline.clock import get_utc_now
from tests.factories import create_analysis
from tests.support.api import get_error


def get_page(client, **query):
    return client.get("/analyses", query_string=query).json


def list_titles(page):
    return [item["title"] for item in page["items"]]


def test_new_account_has_an_empty_history(client):
    assert get_page(client) == {"items": [], "nextCursor": None}


def test_history_is_ordered_by_the_date_of_the_throw(client, user):
    for title, age_days in [("middle", 2), ("newest", 1), ("oldest", 3)]:
        create_analysis(user, title=title, thrown_at=get_utc_now() - timedelta(days=age_days))

    assert list_titles(get_page(client)) == ["newest", "middle", "oldest"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"event": "javelin"}, ["Zoë's javelin"]),
        ({"label": " ZOE\u0308 o\u2019neil "}, ["Zoë's javelin", "Zoë's discus"]),
        ({"label": "Zoë O'Neil", "event": "discus"}, ["Zoë's discus"]),
        ({"label": ""}, ["own discus"]),
        ({"event": "", "label": ""}, ["own discus"]),
        ({"label": "%"}, []),
        ({"status": "failed"}, ["own discus"]),
    ],
)
def test_history_is_filtered(client, user, query, expected_titles):
    create_analysis(user, title="own discus", status="failed")
    create_analysis(user, title="Zoë's discus", athlete_label="Zoë O'Neil")
    create_analysis(user, title="Zoë's javelin", athlete_label="zoë o'neil", event="javelin")

    assert list_titles(get_page(client, **query)) == expected_titles


def test_pages_list_throws_of_the_same_moment_once(client, user):
    thrown_at = get_utc_now()
    for title in "abcd":
        create_analysis(user, title=title, thrown_at=thrown_at)

    first_page = get_page(client, limit=2)
    last_page = get_page(client, limit=2, cursor=first_page["nextCursor"])

    assert list_titles(first_page) + list_titles(last_page) == list("dcba")
    assert last_page["nextCursor"] is None


def test_cursor_survives_a_deletion_and_a_new_throw(client, user):
    for title in "abc":
        create_analysis(user, title=title)
    first_page = get_page(client, limit=1)
    client.delete(f"/analyses/{first_page['items'][0]['id']}")
    create_analysis(user, title="new")

    assert list_titles(get_page(client, cursor=first_page["nextCursor"])) == ["b", "a"]


@pytest.mark.parametrize("query", [{"cursor": "é"}, {"cursor": "abcd"}, {"limit": 101}])
def test_invalid_query_is_refused(client, query):
    assert get_error(client.get("/analyses", query_string=query)) == (422, "invalid_request")
