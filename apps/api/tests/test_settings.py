import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from epingle.main import create_app
from epingle.settings import Settings


@pytest.mark.parametrize("jwt_secret", ["", "short", "a" * 64, "change-me-" + "0123456789" * 3])
def test_weak_jwt_secret_is_rejected(settings, jwt_secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must have at least 32"):
        Settings(**(settings.model_dump() | {"jwt_secret": jwt_secret}))


def test_missing_jwt_secret_is_rejected(settings, monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(**settings.model_dump(exclude={"jwt_secret"}))


def test_weak_jwt_secret_exits_with_the_code_that_stops_uvicorn(monkeypatch, capsys):
    monkeypatch.setenv("JWT_SECRET", "short")

    with pytest.raises(SystemExit) as exit_info:
        create_app()

    assert exit_info.value.code == STARTUP_FAILURE
    assert "JWT_SECRET must have at least 32" in capsys.readouterr().err
