from tests.support.clients import create_client
from tests.support.outages import simulate_database_outage, simulate_object_store_outage

HEALTHY = {"database": "ok", "redis": "ok", "objectStore": "ok", "mail": "ok"}


def assert_only_unavailable(client, dependency):
    response = client.get("/health")
    assert (response.status_code, response.json) == (503, HEALTHY | {dependency: "unavailable"})


def test_health_lists_each_dependency(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json) == (200, HEALTHY)


def test_health_reports_the_database(anonymous_client, closed_port):
    with simulate_database_outage(closed_port):
        assert_only_unavailable(anonymous_client, "database")


def test_health_reports_the_object_store(anonymous_client, unreachable_s3_settings):
    with simulate_object_store_outage(unreachable_s3_settings):
        assert_only_unavailable(anonymous_client, "objectStore")


def test_health_reports_redis(create_test_app, closed_port):
    app = create_test_app(redis_url=f"redis://127.0.0.1:{closed_port}")

    assert_only_unavailable(create_client(app), "redis")


def test_health_reports_the_mail_server(create_test_app, closed_port):
    assert_only_unavailable(create_client(create_test_app(mail_port=closed_port)), "mail")
