from sectorline.analyses.queries import count_pending_analyses
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.quota.service import get_quota
from sectorline.users.locking import lock_user
from sectorline.users.models import User
from sectorline.users.schemas import Profile, ProfileUpdate


def build_profile(user: User) -> Profile:
    return Profile(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        default_event=user.default_event,
        handedness=user.handedness,
        units=user.units,
        time_zone=user.time_zone,
        created_at=user.created_at,
        quota=get_quota(user),
        pending_analysis_count=count_pending_analyses(user),
    )


def update_profile(user: User, update: ProfileUpdate) -> None:
    lock_user(user.id)
    if update.handedness not in (None, user.handedness):
        user.handedness_changed_at = get_utc_now()
    for name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, name, value)
    db.session.commit()
