from datetime import timedelta

import pytest
from sqlalchemy import select

from sectorline.auth.models import SignInCode
from sectorline.database import db
from sectorline.job_queue import TaskName
from tests.factories import create_user
from tests.support.api import get_error
from tests.support.clients import run_concurrently
from tests.support.database import list_populated_tables
from tests.support.jobs import run_task

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(anonymous_client, inbox):
    def post_code_request(email=EMAIL):
        assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 204
        return inbox.get_latest_code()

    return post_code_request


@pytest.fixture
def verify_code(create_client):
    def post_verification(code, email=EMAIL):
        return create_client().post("/auth/verify", json={"email": email, "code": code})

    return post_verification


def change_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_account_that_awaits_onboarding(
    anonymous_client, request_code, verify_code
):
    session = verify_code(request_code()).json

    anonymous_client.set_token(session["token"])
    assert (session["profile"]["email"], session["profile"]["displayName"]) == (EMAIL, None)
    assert anonymous_client.get("/me").json == session["profile"]


def test_code_is_mailed_to_the_address_alone(inbox, request_code):
    request_code()

    assert [message["X-RcptTo"] for message in inbox.messages] == [EMAIL]


@pytest.mark.parametrize("typed_email", [EMAIL, " Sam@Example.COM ", "\u200bsam@example.com\u00a0"])
def test_address_as_typed_opens_the_existing_account(request_code, verify_code, typed_email):
    user = create_user(email=EMAIL)

    response = verify_code(request_code(typed_email), typed_email)

    assert response.json["profile"]["id"] == str(user.id)


def test_address_at_an_international_domain_gets_its_code(inbox, request_code):
    request_code("sam@bücher.example")

    assert inbox.messages[0]["X-RcptTo"] == "sam@xn--bcher-kva.example"


@pytest.mark.parametrize(
    "email", ["", "sam", "sam@", "sám@example.com", "sam@example.com\r\nBcc: kim@example.com"]
)
def test_invalid_address_gets_no_mail(anonymous_client, inbox, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert inbox.messages == []


def test_code_can_be_pasted_with_spaces(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_refused(request_code, verify_code):
    assert get_error(verify_code(change_code(request_code()))) == (401, "wrong_code")


def test_code_does_not_work_for_another_address(request_code, verify_code):
    assert verify_code(request_code(), "kim@example.com").status_code == 401


@pytest.mark.parametrize(("age_sec", "expected_status"), [(590, 200), (600, 401)])
def test_code_expires_after_ten_minutes(clock, request_code, verify_code, age_sec, expected_status):
    code = request_code()

    clock.shift(age_sec)

    assert verify_code(code).status_code == expected_status


def test_code_works_once_even_concurrently(request_code, verify_code):
    responses = run_concurrently(verify_code, [request_code()] * 5)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_fifth_attempt_can_succeed(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code(change_code(code))

    assert verify_code(code).status_code == 200


def test_five_concurrent_wrong_attempts_disable_the_code(request_code, verify_code):
    code = request_code()

    run_concurrently(verify_code, [change_code(code)] * 5)

    assert get_error(verify_code(code)) == (401, "too_many_attempts")


def test_no_more_than_five_concurrent_attempts_are_compared(request_code, verify_code):
    run_concurrently(verify_code, [change_code(request_code())] * 12)

    assert db.session.scalar(select(SignInCode.attempt_count)) == 5


def test_new_code_restores_the_attempts(request_code, verify_code):
    run_concurrently(verify_code, [change_code(request_code())] * 5)

    assert verify_code(request_code()).status_code == 200


def test_database_holds_neither_the_code_nor_the_address(request_code):
    code = request_code()

    stored_text = " ".join(
        db.session.execute(select(SignInCode.email_hash, SignInCode.code_hash)).one()
    )

    assert code not in stored_text
    assert EMAIL not in stored_text


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_ninety_days(create_client, clock, user, age_days, expected_status):
    client = create_client(user)

    clock.shift(timedelta(days=age_days))

    assert client.get("/me").status_code == expected_status


def test_sign_out_revokes_only_its_own_token(client, create_client, user):
    other_client = create_client(user)

    client.post("/auth/sign-out")

    assert get_error(client.get("/me")) == (401, "unauthorised")
    assert other_client.get("/me").status_code == 200


def test_retention_deletes_expired_codes_and_revocations(app, client, clock, request_code):
    request_code()
    client.post("/auth/sign-out")
    clock.shift(timedelta(days=90))

    run_task(app, TaskName.APPLY_RETENTION)

    assert list_populated_tables() == {"users"}
