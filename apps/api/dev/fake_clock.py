from datetime import UTC, datetime, timedelta


class FakeClock:
    """A `Clock` that runs at normal speed, at an adjustable offset from the system time."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
