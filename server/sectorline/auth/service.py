"""Sign-in with a one-time code."""

import secrets
import string
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sectorline.auth.hashing import hash_code, hash_email
from sectorline.auth.mailer import send_code_mail
from sectorline.auth.models import RevokedToken, SignInCode
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.limits import INPUT_LIMITS
from sectorline.users.models import DeletedAccount, User

MAX_ATTEMPT_COUNT = 5
CODE_LIFETIME = timedelta(minutes=INPUT_LIMITS.sign_in_code_lifetime_min)


def send_sign_in_code(email: str) -> None:
    """Mail a new code. It replaces the earlier one only once the mail server has accepted it."""
    _check_account_not_deleted(email)
    db.session.close()  # A slow mail server must not hold a pooled connection.
    code = "".join(secrets.choice(string.digits) for _ in range(INPUT_LIMITS.sign_in_code_length))
    send_code_mail(email, code)

    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=hash_email(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    db.session.commit()


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume the code and return the address's user, which is created on first use."""
    _check_account_not_deleted(email)
    _consume_code(email, code)
    user = db.session.scalar(select(User).where(User.email == email)) or User(email=email)
    db.session.add(user)
    db.session.commit()
    return user


def delete_expired_auth_records() -> None:
    for model in (SignInCode, RevokedToken, DeletedAccount):
        db.session.execute(delete(model).where(model.expires_at <= get_utc_now()))
    db.session.commit()


def _check_account_not_deleted(email: str) -> None:
    if db.session.get(DeletedAccount, hash_email(email)):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"the account of {email=} was deleted")


def _consume_code(email: str, code: str) -> None:
    # The row lock serialises concurrent attempts, so each of them is counted.
    stored_code = db.session.get(SignInCode, hash_email(email), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        raise ApiError(ErrorCode.CODE_EXPIRED, f"{email=} has no unexpired, unused code")

    if stored_code.attempt_count < MAX_ATTEMPT_COUNT:
        if secrets.compare_digest(stored_code.code_hash, hash_code(email, code)):
            db.session.delete(stored_code)
            return
        stored_code.attempt_count += 1
        db.session.commit()

    if stored_code.attempt_count < MAX_ATTEMPT_COUNT:
        raise ApiError(ErrorCode.WRONG_CODE, "the code does not match")
    raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"attempt_count reached {MAX_ATTEMPT_COUNT}")
