"""Settings, read from environment variables."""

from pathlib import Path

from pydantic import ByteSize, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str


class Settings(DatabaseSettings):
    media_directory: Path
    secret_key: SecretStr
    family_storage_limit: ByteSize = ByteSize(20 * 1000**3)
