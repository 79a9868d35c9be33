import socket

import pytest

from tests.support.api import get_error
from tests.support.clients import create_client


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 User unknown", (422, "invalid_request")),
        ("451 4.3.0 Try again later", (503, "service_unavailable")),
        ("550 5.7.1 Relaying denied", (503, "service_unavailable")),
    ],
)
def test_address_is_invalid_only_if_the_mail_server_says_so(
    anonymous_client, inbox, monkeypatch, reply, expected_error
):
    monkeypatch.setattr(inbox, "recipient_reply", reply)

    response = anonymous_client.post("/auth/code", json={"email": "sam@example.com"})

    assert get_error(response) == expected_error


def test_earlier_code_survives_a_mail_outage(anonymous_client, closed_port, create_test_app, inbox):
    body = {"email": "sam@example.com"}
    anonymous_client.post("/auth/code", json=body)
    client = create_client(create_test_app(mail_port=closed_port))

    response = client.post("/auth/code", json=body)

    assert get_error(response) == (503, "service_unavailable")
    verification = body | {"code": inbox.get_latest_code()}
    assert client.post("/auth/verify", json=verification).status_code == 200


def test_unresponsive_mail_server_times_out(create_test_app):
    with socket.create_server(("127.0.0.1", 0)) as server:
        app = create_test_app(mail_port=server.getsockname()[1], mail_timeout_sec=0.1)

        response = create_client(app).post("/auth/code", json={"email": "sam@example.com"})

    assert get_error(response) == (503, "service_unavailable")


def test_code_is_not_sent_in_clear_text_when_starttls_is_unavailable(create_test_app, inbox):
    client = create_client(create_test_app(mail_security="starttls"))

    response = client.post("/auth/code", json={"email": "sam@example.com"})

    assert get_error(response) == (503, "service_unavailable")
    assert inbox.messages == []
