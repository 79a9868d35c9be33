"""Every errorCode that a response or a failed analysis can carry."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    # Any request
    INVALID_REQUEST = auto()
    UNAUTHORISED = auto()
    ACCOUNT_DELETED = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    # Sign-in
    WRONG_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()

    # Submission
    QUOTA_EXCEEDED = auto()
    RETRY_LIMIT_REACHED = auto()
    UPLOAD_MISSING = auto()

    # The video file
    UNSUPPORTED_FORMAT = auto()
    VIDEO_CORRUPT = auto()
    VIDEO_TOO_LARGE = auto()
    VIDEO_TOO_SHORT = auto()
    VIDEO_TOO_LONG = auto()
    TRIM_OUT_OF_RANGE = auto()
    RESOLUTION_TOO_HIGH = auto()
    FRAME_RATE_TOO_HIGH = auto()

    # The analysis
    NO_THROW_DETECTED = auto()
    BAD_RESPONSE = auto()
    TIMEOUT = auto()
