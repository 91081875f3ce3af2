"""Responses assembled from JSON that is already serialized."""

import asyncio
import gzip
import io
import re
from collections.abc import Iterable

from fastapi import Request, Response
from pydantic import BaseModel

JSON_MEDIA_TYPE = "application/json"
MIN_GZIP_BYTES = 500
GZIP_LEVEL = 6
GZIP_CHUNK_BYTES = 256 * 1024
# A `gzip` entry of Accept-Encoding, unless its weight is zero.
GZIP_CODING = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


def join_json_array(items: Iterable[bytes]) -> bytes:
    return b"[%b]" % b",".join(items)


def append_json_field(model: BaseModel, key: str, value_json: bytes) -> bytes:
    """Serialize `model` with one more field, whose value is the serialized `value_json`."""
    unclosed_json = model.model_dump_json().removesuffix("}")
    return b'%b,"%b":%b}' % (unclosed_json.encode(), key.encode(), value_json)


def is_gzip_accepted(request: Request) -> bool:
    return GZIP_CODING.search(request.headers.get("Accept-Encoding", "")) is not None


def compress_parts(parts: Iterable[bytes]) -> bytes:
    """Gzip the concatenation of `parts` without building it in memory."""
    output = io.BytesIO()
    gzip_file = gzip.GzipFile(fileobj=output, mode="wb", compresslevel=GZIP_LEVEL, mtime=0)
    # Each call to zlib waits for the GIL, so small parts are buffered.
    with io.BufferedWriter(gzip_file, GZIP_CHUNK_BYTES) as writer:
        writer.writelines(parts)
    return output.getvalue()


async def create_json_response(request: Request, body: bytes) -> Response:
    """Respond with the JSON `body`, gzipped if it is large and the client accepts that."""
    headers = {"Cache-Control": "no-store", "Vary": "Accept-Encoding"}
    if len(body) >= MIN_GZIP_BYTES and is_gzip_accepted(request):
        body = await asyncio.to_thread(compress_parts, [body])
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type=JSON_MEDIA_TYPE)
