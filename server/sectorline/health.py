import socket
from collections.abc import Callable
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

import structlog
from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select

from sectorline.auth.tokens import allow_anonymous
from sectorline.config import CONNECT_TIMEOUT_SEC, REDIS_SOCKET_OPTIONS
from sectorline.database import db
from sectorline.error_handlers import OUTAGE_ERRORS
from sectorline.extensions import get_object_store, get_settings
from sectorline.schema import CamelCaseModel

logger = structlog.get_logger(__name__)
blueprint = APIBlueprint("health", __name__)

UNHEALTHY_RESPONSES: dict[int | str, Any] = {
    503: {
        "description": "A dependency is unavailable",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Health"}}},
    }
}


class DependencyStatus(StrEnum):
    OK = auto()
    UNAVAILABLE = auto()


class Health(CamelCaseModel):
    database: DependencyStatus
    redis: DependencyStatus
    object_store: DependencyStatus
    mail: DependencyStatus


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(Health)
@blueprint.doc(responses=UNHEALTHY_RESPONSES)
def get_health() -> tuple[Health, int]:
    health = Health(
        database=_check_dependency(lambda: db.session.execute(select(1))),
        redis=_check_dependency(lambda: ping_redis(get_settings().redis_url)),
        object_store=_check_dependency(get_object_store().check_connection),
        mail=_check_dependency(_connect_to_mail_server),
    )
    is_healthy = all(status == DependencyStatus.OK for _, status in health)
    return health, HTTPStatus.OK if is_healthy else HTTPStatus.SERVICE_UNAVAILABLE


def ping_redis(redis_url: str) -> None:
    with Redis.from_url(redis_url, **REDIS_SOCKET_OPTIONS) as redis:
        redis.ping()


def _connect_to_mail_server() -> None:
    address = (get_settings().mail_server, get_settings().mail_port)
    socket.create_connection(address, CONNECT_TIMEOUT_SEC).close()


def _check_dependency(check: Callable[[], object]) -> DependencyStatus:
    try:
        check()
    except (*OUTAGE_ERRORS, RedisError, OSError) as error:
        logger.warning("dependency_unavailable", error=str(error))
        return DependencyStatus.UNAVAILABLE
    return DependencyStatus.OK
