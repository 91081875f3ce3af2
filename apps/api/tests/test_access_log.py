import logging

import pytest


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("/stop/Zm9v-YmFy_", "/stop/[redacted]"),
        ("/api/stop/Zm9v/?source=mail", "/api/stop/[redacted]"),
        ("/events?q=lea@example.com", "/events?[redacted]"),
        ("/sign-in%23token=Zm9v", "/sign-in[redacted]"),
        ("/events/lea@example.com", "/events/[redacted]"),
        ("/optins/1/stop", "/optins/1/stop"),
    ],
)
def test_access_log_omits_tokens_and_email_addresses(app, caplog, url, expected):
    caplog.set_level(logging.INFO, "uvicorn.access")

    logging.getLogger("uvicorn.access").info("%s %s %d", "GET", url, 200)

    assert caplog.messages == [f"GET {expected} 200"]


def test_websocket_log_omits_query_strings(app, caplog):
    caplog.set_level(logging.INFO, "uvicorn.error")

    logging.getLogger("uvicorn.error").info("WebSocket %s", "/realtime?token=Zm9v")

    assert caplog.messages == ["WebSocket /realtime?[redacted]"]
