from pathlib import Path
from typing import Annotated

from cryptography import x509
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, BaseModel, FilePath, SecretStr, field_validator
from pydantic_settings import BaseSettings

APPLE_ROOT_CA_G3_FILE = Path(__file__).resolve().parents[2] / "data" / "apple_root_ca_g3.pem"


class ServiceAccount(BaseModel):
    """The fields in use of a Google service account's JSON key."""

    client_email: str
    private_key: SecretStr
    token_uri: str

    @field_validator("private_key")
    @classmethod
    def require_private_key(cls, value: SecretStr) -> SecretStr:
        load_pem_private_key(value.get_secret_value().encode(), password=None)
        return value


def require_certificate(path: Path) -> Path:
    x509.load_pem_x509_certificate(path.read_bytes())
    return path


class StoreSettings(BaseSettings):
    # Both defaults equal the values in the app's configuration.
    store_app_id: str = "app.porchlight.family"
    store_product_id: str = "family_setup_unlock"
    apple_root_certificate_file: Annotated[FilePath, AfterValidator(require_certificate)] = APPLE_ROOT_CA_G3_FILE
    # Without it, an Android purchase gets a retryable error.
    google_service_account: ServiceAccount | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com"
