from alembic import command

from dev.database import create_alembic_config


def test_migrations_match_models(database_url, tmp_path):
    config = create_alembic_config(database_url)
    output_path = tmp_path / "output.txt"

    with output_path.open("w") as config.stdout:
        command.check(config)

    assert "No new upgrade operations detected" in output_path.read_text()
