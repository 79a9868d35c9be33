"""Account deletion: access stops at once, and a job purges the data."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from sectorline.auth.hashing import hash_email
from sectorline.auth.models import SignInCode
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.extensions import get_object_store
from sectorline.job_queue import TaskName, enqueue_task
from sectorline.sockets import close_user_room
from sectorline.users.locking import lock_user
from sectorline.users.models import DeletedAccount, User
from sectorline.videos.keys import build_user_prefix
from sectorline.videos.models import Video

logger = structlog.get_logger(__name__)

SIGN_IN_REFUSAL_PERIOD = timedelta(days=28)


def request_account_deletion(user: User) -> None:
    lock_user(user.id)
    user.deletion_requested_at = get_utc_now()
    email_hash = hash_email(user.email)
    expires_at = user.deletion_requested_at + SIGN_IN_REFUSAL_PERIOD
    db.session.add(DeletedAccount(email_hash=email_hash, user_id=user.id, expires_at=expires_at))
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    db.session.commit()
    close_user_room(user.id)
    enqueue_task(TaskName.PURGE_USERS)


def purge_marked_users() -> None:
    statement = select(User.id).where(User.deletion_requested_at.is_not(None))
    for user_id in db.session.scalars(statement).all():
        _purge_user(user_id)


def _purge_user(user_id: UUID) -> None:
    """The user's row goes last, so that the scheduler repeats a purge that was interrupted."""
    db.session.execute(delete(Video).where(Video.user_id == user_id))
    db.session.commit()
    object_store = get_object_store()
    object_store.delete_objects(list(object_store.list_keys(build_user_prefix(user_id))))
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
    logger.info("user_purged", user_id=str(user_id))
