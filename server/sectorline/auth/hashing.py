"""Keyed hashes. Six digits or an address could be recovered from an unkeyed hash by guessing."""

import hmac

from sectorline.extensions import get_settings


def hash_email(email: str) -> str:
    return _compute_hmac(f"email:{email}")


def hash_code(email: str, code: str) -> str:
    return _compute_hmac(f"code:{email}:{code}")


def _compute_hmac(message: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()
