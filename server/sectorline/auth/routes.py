from apiflask import APIBlueprint
from flask import request
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from sectorline.auth.hashing import hash_email
from sectorline.auth.schemas import CodeRequest, CodeVerification, Session
from sectorline.auth.service import send_sign_in_code, verify_sign_in_code
from sectorline.auth.tokens import (
    allow_anonymous,
    create_session_token,
    get_current_user,
    revoke_current_token,
)
from sectorline.extensions import get_settings, limiter
from sectorline.sockets import close_user_room
from sectorline.users.service import build_profile

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _hash_requested_email() -> str:
    """Return the rate limit key of the address, or "" for a body that validation will refuse."""
    try:
        body = CodeRequest.model_validate(request.get_json(force=True, silent=True))
    except (ValidationError, HTTPException):
        return ""
    return hash_email(body.email)


@blueprint.post("/code")
@allow_anonymous
@limiter.limit(lambda: get_settings().code_client_rate_limit)
@limiter.limit(
    lambda: get_settings().code_address_rate_limit,
    key_func=_hash_requested_email,
    exempt_when=lambda: not _hash_requested_email(),
)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> str:
    send_sign_in_code(body.email)
    return ""


@blueprint.post("/verify")
@allow_anonymous
@limiter.limit(lambda: get_settings().verification_client_rate_limit)
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(Session)
def verify_code(body: CodeVerification) -> Session:
    user = verify_sign_in_code(body.email, body.code)
    return Session(token=create_session_token(user), profile=build_profile(user))


@blueprint.post("/sign-out")
@blueprint.output({}, status_code=204)
def end_session() -> str:
    revoke_current_token()
    close_user_room(get_current_user().id)
    return ""
