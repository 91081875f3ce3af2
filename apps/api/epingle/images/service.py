"""Storage of images in the media directory, under the hash of their content."""

import asyncio
import hashlib
import logging
import multiprocessing
import re
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from epingle.errors import InvalidInputError, ServiceUnavailableError
from epingle.images.conversion import InvalidImageError, Renditions, convert_image
from epingle.images.urls import IMAGE_URL_PATTERN, MEDIA_PATH, get_thumbnail_url
from epingle.language import UserMessage

logger = logging.getLogger(__name__)

# One conversion at a time per worker bounds the memory that concurrent uploads take.
conversion_executor = ThreadPoolExecutor(max_workers=1)


def get_media_path(media_directory: Path, url: str) -> Path:
    return media_directory / url.removeprefix(f"{MEDIA_PATH}/")


def create_media_unavailable_error(cause: Exception) -> ServiceUnavailableError:
    logger.error("Cannot store an image: %s", cause)
    return ServiceUnavailableError(
        "media_unavailable",
        f"The image cannot be stored: {type(cause).__name__}",
        UserMessage(
            "We can’t store images right now. Please try again in a moment.",
            "Impossible d’enregistrer une image pour le moment. Réessayez dans un instant.",
        ),
    )


def convert_in_subprocess(content: bytes) -> Renditions:
    """Run `convert_image` outside the worker: 50 megapixels decode to hundreds of megabytes."""
    with ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as executor:
        return executor.submit(convert_image, content).result()


async def convert_upload(content: bytes) -> Renditions:
    try:
        return await asyncio.wrap_future(conversion_executor.submit(convert_in_subprocess, content))
    except InvalidImageError as error:
        raise InvalidInputError(*error.args) from None
    except BrokenProcessPool as error:
        raise create_media_unavailable_error(error) from None


async def write_file_atomically(path: Path, content: bytes) -> None:
    """Write through a temporary file, since clients would cache a partial image forever."""
    temporary_path = path.with_name(f".{uuid4().hex}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)
    except OSError:
        with suppress(OSError):
            await aiofiles.os.remove(temporary_path)
        raise


async def store_image(media_directory: Path, renditions: Renditions) -> str:
    """Write both renditions and return the URL of the display size."""
    url = f"{MEDIA_PATH}/{hashlib.sha256(renditions.display).hexdigest()[:32]}.webp"
    thumbnail_path = get_media_path(media_directory, get_thumbnail_url(url))
    try:
        await aiofiles.os.makedirs(media_directory, exist_ok=True)
        # The display size comes last, so its presence implies the thumbnail's.
        await write_file_atomically(thumbnail_path, renditions.thumbnail)
        await write_file_atomically(get_media_path(media_directory, url), renditions.display)
    except OSError as error:
        raise create_media_unavailable_error(error) from None
    return url


async def require_stored_image(media_directory: Path, url: str, field_name: str) -> None:
    if re.fullmatch(IMAGE_URL_PATTERN, url) and await aiofiles.os.path.isfile(
        get_media_path(media_directory, url)
    ):
        return
    user_message = UserMessage(
        "We can’t find this image. Please add it again.",
        "Cette image est introuvable. Veuillez l’ajouter à nouveau.",
    )
    raise InvalidInputError(
        "unknown_image",
        f"{field_name} must be a url that POST /editor/images returned",
        user_message,
        field_errors={field_name: user_message},
    )
