import re
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from sectorline.limits import INPUT_LIMITS
from sectorline.schema import CamelCaseModel
from sectorline.text import clean_line
from sectorline.users.schemas import Profile


def _normalise_email(email: str) -> str:
    """Flask-Mail cannot send to a local part outside ASCII, so such an address is invalid."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return address.normalized.lower()


def _remove_separators(value: object) -> object:
    code = clean_line(value)
    return re.sub("[ -]", "", code) if isinstance(code, str) else code


class CodeRequest(CamelCaseModel):
    email: Annotated[EmailStr, BeforeValidator(clean_line), AfterValidator(_normalise_email)]


class CodeVerification(CodeRequest):
    code: Annotated[
        str,
        Field(pattern=f"^[0-9]{{{INPUT_LIMITS.sign_in_code_length}}}$"),
        BeforeValidator(_remove_separators),
    ]


class Session(CamelCaseModel):
    token: str
    profile: Profile
