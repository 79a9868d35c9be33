import ssl

from sectorline.config import DATABASE_POOL_SIZE
from sectorline.database import db
from tests.factories import create_analysis
from tests.support.clients import run_concurrently
from tests.support.database import listen_to_event


def test_bursts_of_polls_reuse_their_database_connections(client, user):
    paths = [f"/analyses/{create_analysis(user).id}"] * (2 * DATABASE_POOL_SIZE)
    connections = []

    with listen_to_event(db.engine, "connect", lambda _, record: connections.append(record)):
        responses = [response for _ in range(3) for response in run_concurrently(client.get, paths)]

    assert {response.status_code for response in responses} == {200}
    assert len(connections) <= DATABASE_POOL_SIZE


def test_broker_checks_the_certificate_of_redis(create_test_app, closed_port):
    celery = create_test_app(redis_url=f"rediss://127.0.0.1:{closed_port}").extensions["celery"]

    assert celery.connection_for_write().ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED
