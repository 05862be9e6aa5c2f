import pytest

from porchlight.logs import describe_exception


def raise_chained_error(email):
    try:
        raise KeyError(email)
    except KeyError as error:
        raise ValueError(f"Key (email)=({email}) already exists.") from error


def test_exception_is_described_without_its_message():
    with pytest.raises(ValueError, match="already exists") as error_info:
        raise_chained_error("alex@example.com")

    descriptions = describe_exception((error_info.type, error_info.value, error_info.tb))

    assert [description["type"] for description in descriptions] == ["ValueError", "KeyError"]
    assert "alex" not in str(descriptions)
