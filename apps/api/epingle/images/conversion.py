"""Conversion of an uploaded file to upright sRGB WebP renditions without metadata."""

import re
import struct
import warnings
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from epingle.language import UserMessage

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_ASPECT_RATIO = 100
DISPLAY_SIZE = (1800, 1800)
THUMBNAIL_SIZE = (400, 400)
WEBP_QUALITY = 86
WEBP_EFFORT = 2
SIGNATURES_BY_UNSUPPORTED_FORMAT = {
    "HEIC": rb"....ftyp(hei|hev|mif1|msf1)",
    "AVIF": rb"....ftypavi",
    "GIF": rb"GIF8",
    "PDF": rb"%PDF",
    "TIFF": rb"II\*\x00|MM\x00\*",
}


class InvalidImageError(Exception):
    """Its `args` are those of `ApiError`, which cannot be pickled across processes."""


@dataclass(frozen=True)
class Renditions:
    display: bytes
    thumbnail: bytes


def create_pixel_limit_error() -> InvalidImageError:
    return InvalidImageError(
        "image_too_large",
        f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels",
        UserMessage(
            f"This image is too large. The limit is {MAX_MEGAPIXELS} megapixels.",
            f"Cette image est trop grande. La limite est de {MAX_MEGAPIXELS} mégapixels.",
        ),
    )


def create_decoding_error(content: bytes) -> InvalidImageError:
    for format_name, signature in SIGNATURES_BY_UNSUPPORTED_FORMAT.items():
        if re.match(signature, content, re.DOTALL):
            return InvalidImageError(
                "unsupported_image_format",
                f"The file's format is {format_name}; expected one of {ACCEPTED_FORMATS}",
                UserMessage(
                    f"This file is in {format_name} format. Choose a JPEG, PNG or WebP image.",
                    f"Ce fichier est au format {format_name}. "
                    "Choisissez une image JPEG, PNG ou WebP.",
                ),
            )
    return InvalidImageError(
        "invalid_image",
        f"The file cannot be decoded as one of {ACCEPTED_FORMATS}",
        UserMessage(
            "This file is damaged or in another format. Choose a JPEG, PNG or WebP image.",
            "Ce fichier est endommagé ou d’un autre format. "
            "Choisissez une image JPEG, PNG ou WebP.",
        ),
    )


def require_supported_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise create_pixel_limit_error()
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        raise InvalidImageError(
            "image_too_narrow",
            f"The image's size {image.size} exceeds an aspect ratio of {MAX_ASPECT_RATIO}",
            UserMessage(
                "This image is too narrow. Choose another.",
                "Cette image est trop étroite. Choisissez-en une autre.",
            ),
        )


def decode_image(content: bytes) -> Image.Image:
    """Decode `content` to an upright RGB or RGBA image that fits `DISPLAY_SIZE`."""
    with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    require_supported_size(image)
    output_mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode == "I;16":
        # `convert` would clip 16-bit gray levels instead of scaling them.
        image = image.point(lambda level: level / 256).convert("L")
    if image.mode in ("1", "P"):
        # Pillow resizes these modes without antialiasing.
        image = image.convert(output_mode)
    # Resizing first lets Pillow decode a JPEG at a reduced scale.
    image.thumbnail(DISPLAY_SIZE, Image.Resampling.LANCZOS)
    image.load()
    # Pillow raises these for malformed EXIF tags, which leave the pixels usable.
    with suppress(LookupError, TypeError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)
    if profile := image.info.get("icc_profile"):
        # Like browsers, ignore a profile that is damaged or does not match the pixels.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(profile), srgb, image.mode, output_mode)
            image = transform.apply(image)
    return image.convert(output_mode)


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_EFFORT)
    return output.getvalue()


def encode_renditions(image: Image.Image) -> Renditions:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
    return Renditions(display=encode_webp(image), thumbnail=encode_webp(thumbnail))


def convert_image(content: bytes) -> Renditions:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise create_pixel_limit_error() from None
    except (OSError, SyntaxError, ValueError):
        raise create_decoding_error(content) from None
    return encode_renditions(image)
