import json
import os
from unittest.mock import patch

import pytest

from dev.settings import DevSettings
from porchlight.production_settings import load_production_settings

INVALID_ACCOUNT = {"client_email": "a@example.com", "private_key": "truncated", "token_uri": "http://127.0.0.1/token"}


def get_exit_message(environment):
    with patch.dict(os.environ, environment, clear=True), pytest.raises(SystemExit) as exit_info:
        load_production_settings()
    return exit_info.value.code


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "4f9c2a71be03d856"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", "please-change-me-before-you-deploy-this"),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("SMTP_HOST", ""),
        ("SMTP_USERNAME", ""),
        ("SMTP_PASSWORD", ""),
        ("SMTP_SENDER", "no address"),
        ("SMTP_SECURITY", "none"),
        ("DATABASE_URL", "sqlite:///porchlight.db"),
        ("MEDIA_DIRECTORY", "/nonexistent"),
        ("APPLE_ROOT_CERTIFICATE_FILE", __file__),
        ("GOOGLE_SERVICE_ACCOUNT", "key.json"),
        ("GOOGLE_SERVICE_ACCOUNT", json.dumps(INVALID_ACCOUNT)),
    ],
)
def test_invalid_setting_stops_the_start_and_is_named(required_environment, name, value):
    reasons = get_exit_message(required_environment | {name: value}).splitlines()[1:]

    assert [reason.strip()[: len(name)] for reason in reasons] == [name]


def test_exit_message_holds_no_value(required_environment):
    message = get_exit_message(required_environment | {"SMTP_HOST": "", "SECRET_KEY": "too-short"})

    assert [value for value in ("too-short", *required_environment.values()) if value in message] == []
