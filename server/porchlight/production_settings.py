"""Everything that the production entry reads from the environment, validated before it serves a request."""

import os
import sys
from pathlib import Path

from pydantic import SecretStr, ValidationError, field_validator
from pydantic_settings import SettingsConfigDict, SettingsError

from porchlight.gateways.mailer import SmtpSettings
from porchlight.gateways.stores.settings import StoreSettings
from porchlight.settings import Settings

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("secret", "change", "example", "password")


class ProductionSettings(Settings, SmtpSettings, StoreSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    @field_validator("secret_key")
    @classmethod
    def reject_weak_key(cls, value: SecretStr) -> SecretStr:
        key = value.get_secret_value()
        if (
            len(key) < MIN_SECRET_KEY_LENGTH
            or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(word in key.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(f"must be at least {MIN_SECRET_KEY_LENGTH} random characters (openssl rand -hex 32)")
        return value

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return value

    @field_validator("media_directory")
    @classmethod
    def require_writable_directory(cls, value: Path) -> Path:
        """Creating it here would hide a missing volume, and uploads would vanish with the container."""
        if not (value.is_dir() and os.access(value, os.W_OK)):
            raise ValueError("must be an existing, writable directory")
        return value


def load_production_settings() -> ProductionSettings:
    """Exit with the name of each invalid setting. Pydantic's own message would also print the values."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        reasons = [f"{'.'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n  ".join(["Invalid settings:", *reasons]))
    except SettingsError:
        sys.exit("Invalid settings:\n  GOOGLE_SERVICE_ACCOUNT: must be JSON")
