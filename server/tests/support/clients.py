from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import has_app_context
from flask.testing import FlaskClient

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
