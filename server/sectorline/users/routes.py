from apiflask import APIBlueprint

from sectorline.auth.tokens import get_current_user
from sectorline.users.deletion import request_account_deletion
from sectorline.users.schemas import Profile, ProfileUpdate
from sectorline.users.service import build_profile, update_profile

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/me")
@blueprint.output(Profile)
def get_profile() -> Profile:
    return build_profile(get_current_user())


@blueprint.patch("/me")
@blueprint.input(ProfileUpdate, arg_name="body")
@blueprint.output(Profile)
def patch_profile(body: ProfileUpdate) -> Profile:
    update_profile(get_current_user(), body)
    return build_profile(get_current_user())


@blueprint.post("/me/delete")
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    request_account_deletion(get_current_user())
    return ""
