"""Sends the sign-in code over SMTP."""

import smtplib
import ssl

import structlog
from flask import current_app
from flask_mail import Connection, Message

from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.extensions import get_settings
from sectorline.limits import INPUT_LIMITS

logger = structlog.get_logger(__name__)

# RFC 3463: unknown mailbox, unknown domain and bad syntax.
BAD_ADDRESS_STATUS_CODES = (b"5.1.1", b"5.1.2", b"5.1.3")


class SmtpConnection(Connection):
    """Flask-Mail's connection, with the timeout and certificate check that it leaves out."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        timeout_sec = settings.mail_timeout_sec
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout_sec, context=ssl.create_default_context())
            if settings.mail_security == "tls"
            else smtplib.SMTP(*address, timeout=timeout_sec)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def send_code_mail(email: str, code: str) -> None:
    message = Message(
        subject=f"{code} is your Sectorline code",
        recipients=[email],
        body=(
            f"Enter {code} in Sectorline to sign in.\n\n"
            f"It works once, for the next {INPUT_LIMITS.sign_in_code_lifetime_min} minutes.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        if _is_bad_address_error(error):
            raise ApiError(ErrorCode.INVALID_REQUEST, f"{email=} does not exist") from error
        logger.warning("mail_failed", error=repr(error).replace(email, "<address>"))
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the mail server is unavailable") from error


def _is_bad_address_error(error: OSError) -> bool:
    """A mail server also refuses a recipient when it is busy or will not relay for this sender."""
    return isinstance(error, smtplib.SMTPRecipientsRefused) and any(
        reply.startswith(BAD_ADDRESS_STATUS_CODES) for _, reply in error.recipients.values()
    )
