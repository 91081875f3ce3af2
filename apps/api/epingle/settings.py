"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_SECRET_WORDS = ("secret", "change", "example", "password")


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and command-line tools need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    public_url: Annotated[str, Field(pattern=r"^https?://\S+$")]
    media_directory: Path
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    app_link_url: str = "epingle://"
    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_cert_sha256: str | None = None

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        value = jwt_secret.get_secret_value()
        if (
            len(value) < MIN_JWT_SECRET_LENGTH
            or len(set(value)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_SECRET_WORDS)
        ):
            raise ValueError(
                f"JWT_SECRET must have at least {MIN_JWT_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return jwt_secret

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("app_link_url")
    @classmethod
    def add_trailing_slash(cls, url: str) -> str:
        return url if url.endswith("/") else f"{url}/"
