"""A real Socket.IO client, on a server that gets its events through Redis."""

from contextlib import ExitStack

import pytest
import socketio

from tests.factories import create_user
from tests.support.api import submit_analysis
from tests.support.clients import serve_app
from tests.support.sockets import wait_for_socket_subscription

DELIVERY_TIMEOUT_SEC = 10
NO_EVENT_TIMEOUT_SEC = 0.3


@pytest.fixture
def connect_socket(app, create_test_app, settings):
    with serve_app(create_test_app()) as base_url, ExitStack() as exit_stack:

        def connect(auth):
            socket = exit_stack.enter_context(socketio.SimpleClient(reconnection=False))
            socket.connect(base_url, auth=auth, transports=["websocket"])
            # Dropping the connection saves the 3 s that this client can wait for a close frame.
            exit_stack.callback(socket.client.eio.ws.abort)
            wait_for_socket_subscription(settings)
            return socket

        yield connect


def assert_no_event(socket):
    with pytest.raises(socketio.exceptions.TimeoutError):
        socket.receive(NO_EVENT_TIMEOUT_SEC)


def test_owner_receives_each_status(client, connect_socket, run_jobs):
    socket = connect_socket({"token": client.token})

    analysis_id = client.get(submit_analysis(client)).json["id"]
    run_jobs()

    assert [socket.receive(DELIVERY_TIMEOUT_SEC) for _ in range(3)] == [
        ["analysis_status", {"id": analysis_id, "status": status}]
        for status in ("queued", "analysing", "complete")
    ]


def test_another_user_receives_nothing(client, create_client, connect_socket):
    owner_socket = connect_socket({"token": client.token})
    other_socket = connect_socket({"token": create_client(create_user()).token})

    submit_analysis(client)

    assert owner_socket.receive(DELIVERY_TIMEOUT_SEC)
    assert_no_event(other_socket)


@pytest.mark.parametrize("auth", [None, {"token": "not-a-token"}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)


@pytest.mark.parametrize("path", ["/auth/sign-out", "/me/delete"])
def test_signed_out_or_deleted_user_cannot_connect(client, connect_socket, path):
    client.post(path)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket({"token": client.token})


def test_open_connection_receives_nothing_after_sign_out(
    client, create_client, connect_socket, user
):
    socket = connect_socket({"token": client.token})
    client.post("/auth/sign-out")

    submit_analysis(create_client(user))

    assert_no_event(socket)
