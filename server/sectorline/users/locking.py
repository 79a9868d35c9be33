from uuid import UUID

from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.users.models import User


def try_lock_user(user_id: UUID) -> bool:
    """Lock the user's row until the transaction ends. Return False if the account is deleted.

    Every change to a user's videos, analyses and quota takes this lock before any other, which
    makes a check and the write that depends on it atomic and rules out deadlocks.
    """
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return user is not None and user.deletion_requested_at is None


def lock_user(user_id: UUID) -> None:
    """Call try_lock_user, and refuse the request if the account is deleted."""
    if not try_lock_user(user_id):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"user id={user_id} was deleted")
