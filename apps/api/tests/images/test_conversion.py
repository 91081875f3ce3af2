from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from epingle.images.conversion import InvalidImageError, convert_image
from tests.images.helpers import encode_image

NOISE_IMAGE = Image.effect_noise((80, 100), 50).convert("RGB")


def convert_to_display_image(image, image_format, **options):
    return Image.open(BytesIO(convert_image(encode_image(image, image_format, **options)).display))


def test_large_image_is_reduced_to_both_sizes():
    renditions = convert_image(encode_image(Image.new("RGB", (2400, 3000)), "JPEG"))

    assert Image.open(BytesIO(renditions.display)).size == (1440, 1800)
    assert Image.open(BytesIO(renditions.thumbnail)).size == (320, 400)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = convert_to_display_image(NOISE_IMAGE, "JPEG", exif=exif)

    assert image.size == (100, 80)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"damaged"],
    ids=["valid_profile", "damaged_profile"],
)
def test_metadata_is_removed(image_format, profile):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Lea"

    image = convert_to_display_image(
        NOISE_IMAGE, image_format, exif=exif, xmp=b"<xmp/>", icc_profile=profile
    )

    assert not image.info.keys() & {"exif", "xmp", "icc_profile"}


@pytest.mark.parametrize(
    ("source_image", "image_format"),
    [
        (Image.new("L", (8, 8), 128), "JPEG"),
        (Image.new("CMYK", (8, 8), (127, 127, 127, 0)), "JPEG"),
        (Image.new("I;16", (8, 8), 128 * 256), "PNG"),
        (Image.new("RGB", (8, 8), "gray").quantize(), "PNG"),
    ],
)
def test_gray_level_is_preserved_in_every_color_mode(source_image, image_format):
    image = convert_to_display_image(source_image, image_format)

    assert image.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=3)


def test_orientation_is_applied_despite_a_malformed_exif_tag():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Lea"})
    # Changes the Artist tag's id to that of XResolution, which must hold a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    image = convert_to_display_image(NOISE_IMAGE, "JPEG", exif=malformed_exif)

    assert image.size == (100, 80)


def test_image_that_would_resize_to_zero_rows_is_refused():
    with pytest.raises(InvalidImageError, match="image_too_narrow"):
        convert_image(encode_image(Image.new("RGB", (40_000, 1)), "PNG"))


def test_transparency_is_preserved():
    image = convert_to_display_image(Image.new("RGBA", (8, 8), (255, 0, 0, 100)), "PNG")

    assert image.getpixel((4, 4))[3] == 100


@pytest.mark.parametrize("side_pixels", [7100, 10_000, 14_000])
def test_image_over_50_megapixels_is_refused(side_pixels):
    content = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")

    with pytest.raises(InvalidImageError, match="50 megapixels"):
        convert_image(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("byte_count", [0, 20, 1000])
def test_truncated_file_is_refused(image_format, byte_count):
    content = encode_image(NOISE_IMAGE, image_format)[:byte_count]

    with pytest.raises(InvalidImageError, match="invalid_image"):
        convert_image(content)


@pytest.mark.parametrize("image_format", ["GIF", "PDF", "TIFF"])
def test_error_names_the_unsupported_format(image_format):
    with pytest.raises(InvalidImageError, match=f"format is {image_format}"):
        convert_image(encode_image(NOISE_IMAGE, image_format))
