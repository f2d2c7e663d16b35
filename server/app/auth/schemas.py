import re
import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from app.schemas import ApiModel


def normalize_email(text: str) -> str:
    email = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    # The email package decodes `=?…?=` in a header, which would change the recipient.
    if "=?" in email.local_part:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return f"{email.local_part}@{email.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    """Remove spaces, and convert the full-width digits that CJK keyboards type."""
    code = "".join(unicodedata.normalize("NFKC", text).split())
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("code must be six digits")
    return code


EmailAddress = Annotated[
    str,
    Field(max_length=320, description="Letter case and surrounding spaces are ignored."),
    AfterValidator(normalize_email),
]


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInChallenge(ApiModel):
    request_id: UUID = Field(description="Send this to `POST /auth/verify` with the code.")
    expires_in_seconds: int
    resend_after_seconds: int


class SignInCodeVerification(ApiModel):
    request_id: UUID
    email: EmailAddress
    code: Annotated[
        str, Field(max_length=32, description="Six digits."), AfterValidator(normalize_code)
    ]


class Session(ApiModel):
    token: str = Field(description="The bearer token for authenticated routes.")
    account_id: UUID = Field(
        description="Random. The app passes it to the store as `appAccountToken` or "
        "`obfuscatedAccountId`."
    )
    email: str
