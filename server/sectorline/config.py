"""Settings, read from environment variables of the same names. .env.example describes each."""

from typing import Annotated, Literal, TypeVar

from limits import parse_many
from pydantic import AfterValidator, DirectoryPath, Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MAX_ANALYSIS_TIMEOUT_SEC = 120
CONNECT_TIMEOUT_SEC = 3
DATABASE_POOL_SIZE = 15
REDIS_SOCKET_OPTIONS = {"socket_connect_timeout": CONNECT_TIMEOUT_SEC, "socket_timeout": 5}


def _select_psycopg2_driver(database_url: str) -> str:
    return "postgresql+psycopg2://" + database_url.partition("://")[2]


def _validate_rate_limit(rate_limit: str) -> str:
    """Flask-Limiter would only log a limit that it cannot parse, and then apply none."""
    parse_many(rate_limit)
    return rate_limit


DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?(\+psycopg2)?://"), AfterValidator(_select_psycopg2_driver)
]
RedisUrl = Annotated[str, Field(pattern="^rediss?://")]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    database_url: DatabaseUrl
    redis_url: RedisUrl
    redis_key_prefix: str = "sectorline"
    pose_model_directory: DirectoryPath
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_format: Literal["json", "console"] = "json"

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str
    mail_timeout_sec: float = 10

    analysis_timeout_sec: PositiveInt = Field(
        default=MAX_ANALYSIS_TIMEOUT_SEC, le=MAX_ANALYSIS_TIMEOUT_SEC
    )
    daily_analysis_limit: PositiveInt = 10
    daily_refund_limit: PositiveInt = 50
    upload_rate_limit: RateLimit = "300 per day"
    code_address_rate_limit: RateLimit = "5 per 15 minutes; 20 per day"
    code_client_rate_limit: RateLimit = "200 per hour"
    verification_client_rate_limit: RateLimit = "600 per hour"


class S3Settings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: str
    public_endpoint_url: str | None = None
    region: str = "us-east-1"
    bucket: str = "sectorline"
    access_key_id: str
    secret_access_key: SecretStr


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [
            f"{prefix}{item['loc'][0]}".upper() + f": {item['msg']}" for item in error.errors()
        ]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
