from sectorline.error_codes import ErrorCode


class UnusableVideoError(Exception):
    """The file or its trim range cannot be analysed, however often it is tried."""

    def __init__(self, error_code: ErrorCode, message: str) -> None:
        super().__init__(error_code, message)
        self.error_code = error_code
        self.message = message

    def __str__(self) -> str:
        return self.message
