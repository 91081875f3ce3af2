import asyncio
import gzip
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from epingle.catalog.cache import CatalogCache, CompressedCatalog
from epingle.catalog.schemas import CatalogResponse
from epingle.catalog.service import load_delta_json
from epingle.context import get_context
from epingle.json_responses import JSON_MEDIA_TYPE, create_json_response, is_gzip_accepted

router = APIRouter(tags=["catalog"])


async def create_full_response(request: Request, catalog: CompressedCatalog) -> Response:
    headers = {"ETag": catalog.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if catalog.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if is_gzip_accepted(request):
        body = catalog.gzipped_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = await asyncio.to_thread(gzip.decompress, catalog.gzipped_body)
    return Response(body, headers=headers, media_type=JSON_MEDIA_TYPE)


@router.get(
    "/catalog",
    response_model=CatalogResponse,
    responses={304: {"description": "The full catalog matches If-None-Match"}},
)
async def get_catalog(
    request: Request,
    since_revision: Annotated[int | None, Query(alias="sinceRevision", ge=0)] = None,
) -> Response:
    """Return the events published, edited, cancelled or ended after `sinceRevision`.

    Without `sinceRevision`, or with one ahead of the database's, return every published event.
    """
    cache: CatalogCache = request.app.state.catalog_cache
    if since_revision is None:
        return await create_full_response(request, await cache.get_catalog())
    context = await get_context(request)
    delta_json = await load_delta_json(context.engine, since_revision)
    if delta_json is None:
        return await create_full_response(request, await cache.refresh_catalog())
    return await create_json_response(request, delta_json)
