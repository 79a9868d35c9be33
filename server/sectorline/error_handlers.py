"""Turns every exception of a request into an ErrorResponse."""

import math
import time

import sqlalchemy.exc
import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from flask_limiter import RateLimitExceeded
from werkzeug.exceptions import HTTPException, NotFound

from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.extensions import limiter
from sectorline.storage.interface import ObjectStoreUnavailableError

logger = structlog.get_logger(__name__)

OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    ObjectStoreUnavailableError,
)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _build_response)
    app.register_error_handler(HTTPError, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(Exception, _handle_unexpected_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_outage)


def _build_response(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump(mode="json"))
    response.status_code = error.status
    if error.body.retry_after_sec is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_sec)
    return response


def _handle_validation_error(error: HTTPError) -> Response:
    message = "; ".join(
        f"{field}: {', '.join(field_errors)}"
        for errors_by_field in error.detail.values()
        for field, field_errors in errors_by_field.items()
    )
    return _build_response(ApiError(ErrorCode.INVALID_REQUEST, message))


def _handle_http_exception(error: HTTPException) -> Response:
    error_code = ErrorCode.NOT_FOUND if isinstance(error, NotFound) else ErrorCode.INVALID_REQUEST
    response = _build_response(ApiError(error_code, str(error)))
    response.status_code = error.code or response.status_code
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    reset_time_sec = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    return _build_response(
        ApiError(
            ErrorCode.RATE_LIMITED,
            f"the rate limit of {error.description} was exceeded",
            retry_after_sec=max(1, math.ceil(reset_time_sec - time.time())),
        )
    )


def _handle_outage(error: Exception) -> Response:
    logger.warning("dependency_unavailable", error=str(error))
    return _build_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a dependency is unavailable"))


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error("request_crashed", exc_info=error)
    return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "the request failed unexpectedly"))
