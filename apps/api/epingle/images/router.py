import re

import aiofiles.os
from fastapi import APIRouter, Depends, HTTPException, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from epingle.auth.dependencies import require_editor
from epingle.context import Context, DbSession
from epingle.errors import InvalidInputError
from epingle.images.service import convert_upload, store_image
from epingle.images.urls import MEDIA_PATH, get_thumbnail_url
from epingle.language import UserMessage
from epingle.schemas import ApiModel

router = APIRouter(tags=["editor"])

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(-thumbnail)?\.webp")
MEDIA_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}
UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


class ImageResponse(ApiModel):
    url: str
    thumbnail_url: str


async def read_uploaded_file(request: Request) -> bytes:
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError(
                "missing_file",
                "The body must be multipart/form-data with a file part named 'file'",
                UserMessage("Choose an image.", "Choisissez une image."),
            )
        return await file.read()


# FastAPI reads a declared body before it runs dependencies, so the route parses its own form,
# after `require_editor`.
@router.post(
    "/editor/images",
    status_code=201,
    dependencies=[Depends(require_editor)],
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_image(request: Request, context: Context, db_session: DbSession) -> ImageResponse:
    # A slow upload must not hold the connection that authenticated it.
    await db_session.close()
    renditions = await convert_upload(await read_uploaded_file(request))
    url = await store_image(context.settings.media_directory, renditions)
    return ImageResponse(url=url, thumbnail_url=get_thumbnail_url(url))


@router.api_route(MEDIA_PATH + "/{file_name}", methods=["GET", "HEAD"], include_in_schema=False)
async def get_image(file_name: str, context: Context) -> FileResponse:
    path = context.settings.media_directory / file_name
    if not (FILE_NAME_PATTERN.fullmatch(file_name) and await aiofiles.os.path.isfile(path)):
        raise HTTPException(404, "No stored image has this file name")
    return FileResponse(path, media_type="image/webp", headers=MEDIA_HEADERS)
