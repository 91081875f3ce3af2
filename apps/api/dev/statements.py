"""Recording of SQL statements, for tests and benchmarks that count queries."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from epingle.context import AppContext


@contextmanager
def record_statements(context: AppContext) -> Iterator[list[str]]:
    statements: list[str] = []

    def append_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    listener = (context.engine.sync_engine, "before_cursor_execute", append_statement)
    event.listen(*listener, named=True)
    yield statements
    event.remove(*listener)
