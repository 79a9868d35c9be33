"""Session tokens. Every route needs one unless it is marked with allow_anonymous."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID

from flask import current_app, g, request
from flask_jwt_extended import create_access_token, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from sectorline.auth.models import RevokedToken
from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.users.models import DeletedAccount, User

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ERRORS = (JWTExtendedException, PyJWTError)

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["allows_anonymous"] = True
    return view


def is_anonymous_allowed(view: Callable[..., Any]) -> bool:
    return hasattr(view, "allows_anonymous")


def create_session_token(user: User) -> str:
    token: str = create_access_token(identity=str(user.id), expires_delta=TOKEN_LIFETIME)
    return token


def is_token_required() -> bool:
    view = current_app.view_functions.get(request.endpoint or "")
    return view is not None and not is_anonymous_allowed(view) and request.method != "OPTIONS"


def authenticate_request() -> User:
    """Return the user of the request's bearer token, and make it the current user."""
    try:
        verify_jwt_in_request()
    except TOKEN_ERRORS as error:
        message = "the bearer token is missing, invalid or expired"
        raise ApiError(ErrorCode.UNAUTHORISED, message) from error
    g.current_user = load_token_user(get_jwt())
    return get_current_user()


def load_token_user(claims: dict[str, Any]) -> User:
    """Return the user of a verified token, unless it is revoked or its account is deleted."""
    user_id = UUID(claims["sub"])
    user = db.session.get(User, user_id)
    if user and not user.deletion_requested_at and not db.session.get(RevokedToken, claims["jti"]):
        return user
    if db.session.scalar(select(exists().where(DeletedAccount.user_id == user_id))):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"user id={user_id} was deleted")
    raise ApiError(ErrorCode.UNAUTHORISED, "the bearer token was revoked")


def get_current_user() -> User:
    user: User = g.current_user
    return user


def revoke_current_token() -> None:
    claims = get_jwt()
    statement = insert(RevokedToken).values(
        token_id=claims["jti"],
        user_id=get_current_user().id,
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()
