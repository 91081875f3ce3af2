"""The source of the current time."""

from datetime import UTC, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

PARIS_TIME_ZONE = ZoneInfo("Europe/Paris")


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
