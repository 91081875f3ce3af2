"""Settings for the development server, tests and benchmarks."""

from pathlib import Path

from pydantic import SecretStr

from epingle.settings import Settings

# Constant, so that a session survives a restart of the development server.
DEV_JWT_SECRET = "development-only-0123456789-abcdefghijklmnop"


def create_dev_settings(
    database_url: str, media_directory: Path, public_url: str, app_link_url: str = "epingle://"
) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr(DEV_JWT_SECRET),
        public_url=public_url,
        media_directory=media_directory,
        mail_from="Épingle <hello@example.com>",
        smtp_host="127.0.0.1",
        smtp_security="none",
        app_link_url=app_link_url,
    )
