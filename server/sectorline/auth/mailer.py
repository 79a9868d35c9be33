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
    except smtplib.SMTPRecipientsRefused as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"the mail server refused {email=}") from error
    except OSError as error:
        logger.warning("mail_failed", error=repr(error))
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the mail server is unavailable") from error
