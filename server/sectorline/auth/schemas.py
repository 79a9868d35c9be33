from pydantic import EmailStr

from sectorline.schema import CamelCaseModel
from sectorline.users.schemas import Profile


class CodeRequest(CamelCaseModel):
    email: EmailStr


class CodeVerification(CodeRequest):
    code: str


class Session(CamelCaseModel):
    token: str
    profile: Profile
