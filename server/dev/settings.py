"""Defaults for a developer's machine. The environment overrides each of them."""

from pathlib import Path
from typing import Literal

from pydantic import PositiveInt, SecretStr

from sectorline.config import DatabaseUrl, RedisUrl, Settings

REPOSITORY_ROOT = Path(__file__).parents[2]


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("a-public-key-for-development-and-nothing-else")
    # With no host or user, libpq connects over the local socket as the operating system's user.
    database_url: DatabaseUrl = "postgresql:///sectorline"
    redis_url: RedisUrl = "redis://127.0.0.1:6379/0"
    pose_model_directory: Path = REPOSITORY_ROOT / "node_modules" / "@mediapipe" / "pose"
    log_format: Literal["json", "console"] = "console"
    mail_server: str = "127.0.0.1"
    mail_port: int = 1025
    mail_security: Literal["starttls", "tls", "none"] = "none"
    mail_sender: str = "Sectorline <sign-in@sectorline.example>"

    api_host: str = "0.0.0.0"
    """Every interface, so that a phone on the same network can connect."""
    api_port: int = 5100
    worker_concurrency: PositiveInt = 4
    data_directory: Path = REPOSITORY_ROOT / ".data"
    s3_endpoint_url: str | None = None
    """If set, objects go to S3 instead of data_directory."""
