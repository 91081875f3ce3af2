"""Posters and logos: a composition, a palette, and text set in the app's typefaces."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal

from PIL import Image, ImageDraw, ImageFont

from dev.sample_data.posters import illustrations, patterns
from dev.sample_data.posters.canvas import CENTER_X, HEIGHT, WIDTH, Canvas
from dev.sample_data.posters.palettes import PALETTES, Palette
from epingle.images.conversion import Renditions, encode_renditions

FONT_DIRECTORY = Path(__file__).parents[5] / "node_modules" / "@expo-google-fonts"
HEADLINE_FONT_PATH = FONT_DIRECTORY / "syne/700Bold/Syne_700Bold.ttf"
LABEL_FONT_PATH = FONT_DIRECTORY / "ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf"
MARGIN = 56
LABEL_FONT_SIZE = 24
LABEL_LETTER_SPACING = 5
MAX_FONT_SIZE_BY_LINE_COUNT = {1: 160, 2: 112}
LOGO_SIZE = 256

Layout = Literal["top", "bottom", "centered"]

COMPOSITIONS: dict[str, tuple[Callable[[Canvas, Palette], None], Layout]] = {
    "arch": (patterns.draw_arch, "bottom"),
    "awning": (patterns.draw_awning, "bottom"),
    "boots": (illustrations.draw_boots, "bottom"),
    "bottle": (illustrations.draw_bottle, "centered"),
    "flower": (illustrations.draw_flower, "top"),
    "gem": (illustrations.draw_gem, "centered"),
    "gown": (illustrations.draw_gown, "top"),
    "halftone": (patterns.draw_halftone, "bottom"),
    "hanger": (illustrations.draw_hanger, "top"),
    "houndstooth": (patterns.draw_houndstooth, "top"),
    "mirror_ball": (patterns.draw_mirror_ball, "bottom"),
    "pearls": (illustrations.draw_pearls, "centered"),
    "pleats": (patterns.draw_pleats, "top"),
    "portrait": (illustrations.draw_portrait, "centered"),
    "runway": (patterns.draw_runway, "top"),
    "sunset": (patterns.draw_sunset, "centered"),
    "tags": (illustrations.draw_tags, "bottom"),
    "thread": (patterns.draw_thread, "centered"),
    "tiles": (patterns.draw_tiles, "bottom"),
    "waves": (patterns.draw_waves, "top"),
}


@dataclass(frozen=True)
class PosterDesign:
    headline: str
    composition: str
    palette: str


def draw_label(draw: ImageDraw.ImageDraw, text: str, layout: Layout, color: str) -> None:
    font = ImageFont.truetype(LABEL_FONT_PATH, LABEL_FONT_SIZE)
    advances = [font.getlength(character) + LABEL_LETTER_SPACING for character in text]
    x = CENTER_X - sum(advances) / 2 if layout == "centered" else MARGIN
    for character, advance in zip(text, advances, strict=True):
        draw.text((x, MARGIN + LABEL_FONT_SIZE), character, color, font, anchor="ls")
        x += advance


def draw_headline(draw: ImageDraw.ImageDraw, text: str, layout: Layout, color: str) -> None:
    lines = text.splitlines()
    font = ImageFont.truetype(HEADLINE_FONT_PATH, MAX_FONT_SIZE_BY_LINE_COUNT[len(lines)])
    scale = min(1, (WIDTH - 2 * MARGIN) / max(map(font.getlength, lines)))
    font = font.font_variant(size=font.size * scale)
    line_height = font.size * 0.86
    if layout == "top":
        first_baseline = 100 + line_height
    else:
        first_baseline = HEIGHT - MARGIN - 12 - line_height * (len(lines) - 1)
    x, anchor = (CENTER_X, "ms") if layout == "centered" else (MARGIN - 4, "ls")
    for index, line in enumerate(lines):
        draw.text((x, first_baseline + index * line_height), line, color, font, anchor=anchor)


@cache
def render_poster(design: PosterDesign, brand_name: str) -> Renditions:
    palette = PALETTES[design.palette]
    draw_composition, layout = COMPOSITIONS[design.composition]
    canvas = Canvas(palette.background)
    draw_composition(canvas, palette)
    image = canvas.render_image()
    draw = ImageDraw.Draw(image)
    draw_label(draw, brand_name.upper(), layout, palette.text)
    draw_headline(draw, design.headline, layout, palette.text)
    return encode_renditions(image)


@cache
def render_logo(brand_name: str, palette_name: str) -> Renditions:
    palette = PALETTES[palette_name]
    initials = "".join(word[0] for word in brand_name.split() if word.isalpha())
    image = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), palette.background)
    font = ImageFont.truetype(HEADLINE_FONT_PATH, LOGO_SIZE * 0.36)
    center = (LOGO_SIZE / 2, LOGO_SIZE / 2)
    ImageDraw.Draw(image).text(center, initials, palette.text, font, anchor="mm")
    return encode_renditions(image)
