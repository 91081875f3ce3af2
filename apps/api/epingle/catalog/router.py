import gzip
import io
from collections.abc import Callable, Coroutine, Iterator
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import StreamingResponse
from fastapi.routing import APIRoute
from pydantic import NonNegativeInt, TypeAdapter, ValidationError

from epingle.catalog.cache import CatalogCache
from epingle.catalog.schemas import CatalogResponse
from epingle.json_responses import GZIP_CHUNK_BYTES, JSON_MEDIA_TYPE, is_gzip_accepted

REVISION_ADAPTER = TypeAdapter[int | None](NonNegativeInt | None)


class RequestOnlyRoute(APIRoute):
    """Skips FastAPI's parameter parsing, which costs more than serving a cached body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


router = APIRouter(tags=["catalog"], route_class=RequestOnlyRoute)


def parse_since_revision(request: Request) -> int | None:
    try:
        return REVISION_ADAPTER.validate_python(request.query_params.get("sinceRevision"))
    except ValidationError as error:
        details = [{**detail, "loc": ("query", "sinceRevision")} for detail in error.errors()]
        raise RequestValidationError(details) from None


def decompress_in_chunks(gzipped_bytes: bytes) -> Iterator[bytes]:
    with gzip.open(io.BytesIO(gzipped_bytes)) as file:
        while chunk := file.read(GZIP_CHUNK_BYTES):
            yield chunk


@router.get(
    "/catalog",
    response_model=CatalogResponse,
    responses={304: {"description": "The body's ETag is in If-None-Match"}},
    openapi_extra={
        "parameters": [
            {"name": "sinceRevision", "in": "query", "schema": REVISION_ADAPTER.json_schema()}
        ]
    },
)
async def get_catalog(request: Request) -> Response:
    """Return the events published, edited, cancelled or ended after `sinceRevision`.

    Without `sinceRevision`, or with one ahead of the database's, return every published event.
    """
    cache: CatalogCache = request.app.state.catalog_cache
    body = await cache.get_body(parse_since_revision(request))
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if not is_gzip_accepted(request):
        chunks = decompress_in_chunks(body.gzipped_json)
        return StreamingResponse(chunks, headers=headers, media_type=JSON_MEDIA_TYPE)
    headers["Content-Encoding"] = "gzip"
    return Response(body.gzipped_json, headers=headers, media_type=JSON_MEDIA_TYPE)
