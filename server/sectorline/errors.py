"""The one shape of every error response, and the exception that produces it."""

from datetime import datetime
from http import HTTPStatus

from sectorline.error_codes import ErrorCode
from sectorline.schema import CamelCaseModel

_STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORISED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WRONG_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CODE_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.RETRY_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.UPLOAD_MISSING: HTTPStatus.CONFLICT,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(CamelCaseModel):
    error_code: ErrorCode
    message: str
    """For developers. The app words each error_code itself."""
    resets_at: datetime | None
    retry_after_sec: int | None


class ApiError(Exception):
    """A refusal of a request. error_code gives the HTTP status, which is 422 for invalid input."""

    def __init__(
        self,
        error_code: ErrorCode,
        message: str,
        *,
        resets_at: datetime | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = _STATUS_BY_ERROR_CODE.get(error_code, HTTPStatus.UNPROCESSABLE_ENTITY)
        self.body = ErrorResponse(
            error_code=error_code,
            message=message,
            resets_at=resets_at,
            retry_after_sec=retry_after_sec,
        )
