from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from porchlight.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore", env_ignore_empty=True)

    database_url: str = "postgresql://localhost/porchlight"
    media_directory: Path = SERVER_DIRECTORY / "media"
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-porchlight")
