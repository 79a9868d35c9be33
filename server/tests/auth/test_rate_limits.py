import pytest

from tests.factories import create_user
from tests.support.api import build_video_body, get_error
from tests.support.clients import create_client


def request_code(client, email, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def test_sixth_code_for_an_address_is_refused_in_any_spelling(anonymous_client, inbox):
    for _ in range(5):
        request_code(anonymous_client, "sam@example.com")

    response = request_code(anonymous_client, " SAM@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert response.json["retryAfterSec"] == pytest.approx(15 * 60, abs=30)
    assert len(inbox.messages) == 5


def test_team_of_forty_on_one_network_gets_its_codes(anonymous_client, inbox):
    for index in range(40):
        request_code(anonymous_client, f"athlete{index}@example.com")

    assert len(inbox.messages) == 40


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_client_limit_reads_the_forwarded_address_only_behind_a_proxy(
    create_test_app, trusted_proxy_count, expected_status
):
    client = create_client(
        create_test_app(code_client_rate_limit="1/hour", trusted_proxy_count=trusted_proxy_count)
    )
    request_code(client, "sam@example.com", headers={"X-Forwarded-For": "127.0.0.2"})

    response = request_code(client, "kim@example.com", headers={"X-Forwarded-For": "127.0.0.3"})

    assert response.status_code == expected_status


@pytest.mark.usefixtures("app")
def test_verification_is_limited_per_client(create_test_app):
    client = create_client(create_test_app(verification_client_rate_limit="1 per hour"))
    client.post("/auth/verify", json={"email": "sam@example.com", "code": "000000"})

    response = client.post("/auth/verify", json={"email": "kim@example.com", "code": "000000"})

    assert get_error(response) == (429, "rate_limited")


def test_uploads_are_capped_per_user(create_test_app, user):
    app = create_test_app(upload_rate_limit="1 per day")
    client, other_client = create_client(app, user), create_client(app, create_user())
    client.post("/videos", json=build_video_body())

    assert get_error(client.post("/videos", json=build_video_body())) == (429, "rate_limited")
    assert other_client.post("/videos", json=build_video_body()).status_code == 200
