import asyncio
import traceback

import psycopg
import pytest
from sqlalchemy.exc import IntegrityError

from epingle.job_lock import run_job_exclusively
from tests.factories import create_user


@pytest.fixture
def admin_connection(app, database_url):
    with psycopg.connect(database_url) as connection:
        yield connection


@pytest.fixture
def dropped_connections(admin_connection):
    admin_connection.execute(
        "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )


@pytest.fixture
def unresponsive_catalog(admin_connection, monkeypatch):
    """Block reads of the revision, with no server-side timeout that could end them."""
    monkeypatch.setattr("epingle.database.SESSION_OPTIONS", "")
    monkeypatch.setattr("epingle.database.RESPONSE_TIMEOUT_SECONDS", 0.2)
    admin_connection.execute("LOCK TABLE catalog_revision")


async def test_health_reports_dropped_connections_then_recovers(client, dropped_connections):
    responses = [await client.get("/health") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_job_runs_again_after_dropped_connections(context, dropped_connections):
    run_count = 0

    async def count_run(job_context):
        nonlocal run_count
        run_count += 1

    for _ in range(2):
        await run_job_exclusively(context, count_run)

    assert run_count == 1


async def test_unresponsive_database_returns_503(context, client, unresponsive_catalog):
    await context.engine.dispose()

    response = await asyncio.wait_for(client.get("/catalog"), 30)

    assert response.status_code == 503


async def test_requests_succeed_after_a_response_timeout(
    client, unresponsive_catalog, admin_connection, monkeypatch
):
    await client.get("/catalog")
    admin_connection.rollback()
    monkeypatch.undo()

    response = await client.get("/catalog")

    assert response.status_code == 200


async def test_request_queued_behind_a_blocked_catalog_query_returns_503(
    client, admin_connection, monkeypatch
):
    monkeypatch.setattr("epingle.catalog.cache.LOCK_TIMEOUT_SECONDS", 0.01)
    admin_connection.execute("LOCK TABLE events")
    responses = asyncio.as_completed([client.get("/catalog"), client.get("/catalog")])

    queued_response = await next(responses)
    admin_connection.rollback()
    blocked_response = await next(responses)

    assert (queued_response.status_code, blocked_response.status_code) == (503, 200)


async def test_traceback_of_a_constraint_violation_has_no_email_address(context, member):
    with pytest.raises(IntegrityError, match="uq_users_email") as error:
        await create_user(context, email=member.email)

    assert member.email not in "".join(traceback.format_exception(error.value))
