"""Settings, read from environment variables of the same names. .env.example describes each."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MIN_SECRET_KEY_LENGTH = 32


def _select_psycopg2_driver(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return url.render_as_string(hide_password=False)


DatabaseUrl = Annotated[str, AfterValidator(_select_psycopg2_driver)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    database_url: DatabaseUrl
    redis_url: str
    redis_key_prefix: str = "sectorline"
    pose_model_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_format: Literal["json", "console"] = "json"

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str
    mail_timeout_sec: float = 10

    analysis_timeout_sec: PositiveInt = 120
    daily_analysis_limit: PositiveInt = 10
    daily_refund_limit: PositiveInt = 50
    upload_rate_limit: str = "300 per day"
    code_address_rate_limit: str = "5 per 15 minutes; 20 per day"
    code_client_rate_limit: str = "200 per hour"
    verification_client_rate_limit: str = "600 per hour"


class S3Settings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: str
    public_endpoint_url: str | None = None
    region: str = "us-east-1"
    bucket: str = "sectorline"
    access_key_id: str
    secret_access_key: SecretStr
