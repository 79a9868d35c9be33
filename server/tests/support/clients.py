from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Thread

from flask import has_app_context
from flask.testing import FlaskClient
from werkzeug.serving import make_server

from sectorline.auth.tokens import create_session_token
from sectorline.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as a server does, so a lost commit shows."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, buffered=True, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response

    def set_token(self, token):
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


def create_client(app, user=None):
    """Return a client that is signed in as user, with a token of its own."""
    client = IsolatedClient(app, app.response_class)
    if user:
        client.set_token(create_session_token(user))
    return client


def run_concurrently(function, arguments):
    """Call function with each argument, all at the same moment, and return the results."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


@contextmanager
def serve_app(app):
    """Serve app on a free loopback port, for a client that needs a socket, and yield its URL."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
