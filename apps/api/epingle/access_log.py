"""Redaction of uvicorn's access log."""

import logging
import re

# A query string can hold search text, which can be an email address. A mail client that
# percent-encodes the "#" of a sign-in link moves the token into the path.
SENSITIVE_URL_SUFFIX = re.compile(r"(/stop/|/sign-in|\?|/(?=[^/?]*(?:@|%40))).+", re.IGNORECASE)


def redact_request_url(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_SUFFIX.sub(r"\1[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_access_log_filter() -> None:
    """Keep tokens and email addresses out of logged URLs."""
    # uvicorn logs WebSocket handshakes to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_request_url)
