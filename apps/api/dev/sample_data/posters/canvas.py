"""Antialiased drawing. Pillow draws hard edges, so shapes are supersampled and then reduced."""

import math
from collections.abc import Iterable, Sequence

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 800, 1000
CENTER_X = WIDTH / 2
SUPERSAMPLING = 3
CURVE_SEGMENT_COUNT = 40

Point = tuple[float, float]


def get_polar_point(center: Point, radius: float, angle_degrees: float) -> Point:
    angle = math.radians(angle_degrees)
    return center[0] + radius * math.cos(angle), center[1] + radius * math.sin(angle)


def trace_arc(center: Point, radius: float, start_degrees: int, end_degrees: int) -> list[Point]:
    angles = range(start_degrees, end_degrees + 1)
    return [get_polar_point(center, radius, angle) for angle in angles]


def trace_curve(start: Point, control: Point, end: Point) -> list[Point]:
    """Return the points of a quadratic Bézier curve."""

    def interpolate_axis(axis: int, t: float) -> float:
        return (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t**2 * end[axis]

    steps = (index / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1))
    return [(interpolate_axis(0, t), interpolate_axis(1, t)) for t in steps]


def transform_points(
    points: Iterable[Point], origin: Point, scale: float = 1, angle_degrees: float = 0
) -> list[Point]:
    """Scale and rotate `points` around (0, 0), then translate them to `origin`."""
    cosine, sine = get_polar_point((0, 0), scale, angle_degrees)
    return [
        (origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine) for x, y in points
    ]


def mirror_outline(right_half: Sequence[Point]) -> list[Point]:
    return [*right_half, *((-x, y) for x, y in reversed(right_half))]


def scale_to_pixels(points: Iterable[Point]) -> list[Point]:
    return transform_points(points, (0, 0), SUPERSAMPLING)


class Canvas:
    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING), background)
        self.draw = ImageDraw.Draw(self.image)

    def fill_polygon(self, points: Iterable[Point], color: str) -> None:
        self.draw.polygon(scale_to_pixels(points), color)

    def fill_symmetric_polygon(self, right_half: Sequence[Point], color: str) -> None:
        """`right_half` has x coordinates relative to the poster's vertical axis."""
        self.fill_polygon(transform_points(mirror_outline(right_half), (CENTER_X, 0)), color)

    def fill_rectangle(self, top_left: Point, bottom_right: Point, color: str) -> None:
        self.draw.rectangle(scale_to_pixels([top_left, bottom_right]), color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw.circle(scale_to_pixels([center])[0], radius * SUPERSAMPLING, color)

    def fill_arch(self, center: Point, radius: float, bottom: float, color: str) -> None:
        base = [(center[0] + radius, bottom), (center[0] - radius, bottom)]
        self.fill_polygon([*trace_arc(center, radius, 180, 360), *base], color)

    def stroke_line(self, points: Iterable[Point], width: float, color: str) -> None:
        self.draw.line(scale_to_pixels(points), color, round(width * SUPERSAMPLING), "curve")

    def render_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING)
