"""URLs of stored images, as paths relative to the API's origin."""

MEDIA_PATH = "/media"
IMAGE_URL_PATTERN = rf"^{MEDIA_PATH}/[0-9a-f]{{32}}\.webp$"


def get_thumbnail_url(image_url: str) -> str:
    return f"{image_url.removesuffix('.webp')}-thumbnail.webp"
