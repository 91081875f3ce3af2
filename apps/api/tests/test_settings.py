import pytest
from pydantic import ValidationError

from epingle.settings import Settings


@pytest.mark.parametrize("jwt_secret", ["", "short", "a" * 64, "change-me-" + "0123456789" * 3])
def test_weak_jwt_secret_is_rejected(settings, jwt_secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must have at least 32"):
        Settings(**(settings.model_dump() | {"jwt_secret": jwt_secret}))


def test_missing_jwt_secret_is_rejected(settings, monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(**settings.model_dump(exclude={"jwt_secret"}))
