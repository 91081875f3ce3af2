"""Redaction of uvicorn's access log."""

import logging
import re

# A query string can hold search text, which can be an email address.
SENSITIVE_URL_SUFFIX = re.compile(r"(/stop/|\?).+", re.IGNORECASE)


def redact_request_url(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_SUFFIX.sub(r"\1[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def install_access_log_filter() -> None:
    """Keep stop tokens and query strings out of the access log."""
    logging.getLogger("uvicorn.access").addFilter(redact_request_url)
