"""Geometric poster compositions."""

import math
import random
from itertools import product

from dev.sample_data.posters.canvas import (
    CENTER_X,
    HEIGHT,
    WIDTH,
    Canvas,
    Point,
    get_polar_point,
    trace_arc,
    transform_points,
)
from dev.sample_data.posters.palettes import Palette, mix_colors

UNIT_SQUARE = [(0, 0), (1, 0), (1, 1), (0, 1)]
HOUNDSTOOTH_POLYGONS: list[list[Point]] = [
    [(0, 0), (2, 0), (2, 2), (0, 2)],
    [(2, 0), (3, 0), (2, 1)],
    [(4, 0), (4, 1), (3, 2), (2, 2)],
    [(0, 2), (1, 2), (0, 3)],
    [(2, 2), (2, 3), (1, 4), (0, 4)],
]


def draw_arch(canvas: Canvas, palette: Palette) -> None:
    for index, weight in enumerate((0.14, 0.36, 1)):
        color = mix_colors(palette.background, palette.text, weight)
        canvas.fill_arch((390 + index * 55, 450 - index * 10), 334 - index * 45, 700, color)
    canvas.fill_circle((490, 390), 118, palette.primary)
    canvas.fill_circle((540, 355), 102, palette.text)
    for index in range(4):
        top_left = (380 + index * 85, 664 - index * 36)
        canvas.fill_rectangle(top_left, (WIDTH, 701), palette.background)


def draw_sunset(canvas: Canvas, palette: Palette) -> None:
    radius, center_y, horizon_y = 290, 420, 560
    for y in range(center_y - radius, horizon_y):
        if y < 340 or y % 40 > (y - 320) / 14:
            edge = [(math.sqrt(radius**2 - (row - center_y) ** 2), row) for row in (y, y + 1)]
            weight = (y - center_y + radius) / (horizon_y - center_y + radius)
            color = mix_colors(palette.secondary, palette.primary, weight)
            canvas.fill_symmetric_polygon(edge, color)
    for index, half_width in enumerate((400, 250, 190, 120, 50)):
        y = horizon_y + 18 + index * 26
        canvas.fill_symmetric_polygon([(half_width, y), (half_width, y + 7 - index)], palette.text)


def draw_pleats(canvas: Canvas, palette: Palette) -> None:
    pivot = (90, 980)
    for radius, color in ((660, palette.primary), (440, palette.secondary), (230, palette.text)):
        shadow = mix_colors(color, palette.background if radius < 300 else palette.text, 0.3)
        for angle in range(-128, 12, 8):
            crease = get_polar_point(pivot, radius * 0.95, angle + 4)
            for edge_angle, face_color in ((angle, color), (angle + 8, shadow)):
                edge = get_polar_point(pivot, radius, edge_angle)
                canvas.fill_polygon([pivot, edge, crease], face_color)


def draw_waves(canvas: Canvas, palette: Palette) -> None:
    colors = (palette.primary, palette.background, palette.text, palette.background)
    for index in range(30):
        crest = [
            (x, 400 + index * 25 + (46 + index * 2) * math.sin(x / 115 + index * 0.21))
            for x in range(0, WIDTH + 1, 5)
        ]
        color = palette.secondary if index in (10, 12) else colors[index % len(colors)]
        canvas.fill_polygon([*crest, *((x, y + 60) for x, y in reversed(crest))], color)


def draw_tiles(canvas: Canvas, palette: Palette) -> None:
    generator = random.Random(palette.background)
    size = 172
    for column, row in product(range(4), range(3)):
        corners = transform_points(UNIT_SQUARE, (56 + column * size, 160 + row * size), size)
        tile_color, outer_color, inner_color = generator.sample(palette, 3)
        corner_index = generator.randrange(4)
        corner = corners[corner_index]
        canvas.fill_polygon(corners, tile_color)
        for radius, color in ((size, outer_color), (size / 2, inner_color)):
            arc = trace_arc(corner, radius, corner_index * 90, corner_index * 90 + 90)
            canvas.fill_polygon([corner, *arc], color)


def draw_runway(canvas: Canvas, palette: Palette) -> None:
    def project_point(column: int, row: int) -> Point:
        depth = 1 + row * 0.22
        return CENTER_X + column * 170 / depth, 560 + (HEIGHT - 560) / depth

    row_count = 9
    horizon_y = project_point(0, row_count)[1]
    for index in range(6):
        color = mix_colors(palette.primary, palette.secondary, index / 5)
        canvas.fill_arch((CENTER_X, 650 - index * 8), 320 - index * 54, horizon_y, color)
    for column, row in product(range(-8, 8), range(row_count)):
        if (column + row) % 2:
            corners = [project_point(column + x, row + y) for x, y in UNIT_SQUARE]
            canvas.fill_polygon(corners, palette.text)


def draw_halftone(canvas: Canvas, palette: Palette) -> None:
    center, shadow_center = (440, 400), (340, 320)
    canvas.fill_circle(shadow_center, 170, palette.secondary)
    for ring_index in range(1, 13):
        dot_count = ring_index * 6
        for index in range(dot_count):
            point = get_polar_point(center, ring_index * 24, index * 360 / dot_count)
            radius = min(11.5, (math.dist(point, shadow_center) - 150) / 17)
            if radius > 1.4:
                canvas.fill_circle(point, radius, palette.primary)


def draw_houndstooth(canvas: Canvas, palette: Palette) -> None:
    for column, row, polygon in product(range(5), range(5), HOUNDSTOOTH_POLYGONS):
        origin = (column * 160, 360 + row * 160)
        canvas.fill_polygon(transform_points(polygon, origin, 40), palette.text)
    button_center = (580, 440)
    groove_color = mix_colors(palette.primary, palette.text, 0.3)
    for radius, color in ((140, palette.primary), (112, groove_color), (106, palette.primary)):
        canvas.fill_circle(button_center, radius, color)
    for angle in range(30, 390, 90):
        canvas.fill_circle(get_polar_point(button_center, 42, angle), 14, palette.background)


def draw_thread(canvas: Canvas, palette: Palette) -> None:
    center, radius = (CENTER_X, 405), 275
    for chord_degrees, color in ((148, palette.secondary), (104, palette.primary)):
        for angle in range(0, 360, 3):
            ends = [get_polar_point(center, radius, angle + step) for step in (0, chord_degrees)]
            canvas.stroke_line(ends, 2, color)
    for angle in range(0, 360, 6):
        canvas.fill_circle(get_polar_point(center, radius, angle), 6, palette.text)


def draw_awning(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_circle((560, 530), 170, palette.secondary)
    for index in range(-1, 8):
        color = palette.primary if index % 2 else palette.text
        left, top_left = index * 114.3, 106 + index * 84
        scallop = trace_arc((left + 57, 440), 57.2, 0, 180)
        canvas.fill_polygon([(top_left, 130), (top_left + 84, 130), *scallop], color)
        canvas.fill_polygon(scallop, mix_colors(color, palette.background, 0.18))


def draw_mirror_ball(canvas: Canvas, palette: Palette) -> None:
    def project_point(longitude: float, latitude: float) -> Point:
        ring_radius, y = get_polar_point((0, 440), 270, latitude)
        return 470 + ring_radius * math.sin(math.radians(longitude)), y

    generator = random.Random(palette.background)
    canvas.stroke_line([(470, 0), (470, 172)], 4, palette.text)
    for longitude, latitude in product(range(-90, 90, 12), repeat=2):
        corners = [project_point(longitude + x * 11, latitude + y * 11) for x, y in UNIT_SQUARE]
        color = generator.choice((palette.text, *[palette.primary] * 2, palette.secondary))
        shade = min(0.75, (math.hypot(longitude + 25, latitude + 25) / 125) ** 2)
        canvas.fill_polygon(corners, mix_colors(color, palette.background, shade))
    sparkle = [(x**5, y**5) for x, y in trace_arc((0, 0), 1, 0, 360)]
    for center, size in (((130, 250), 80), ((105, 560), 44), ((720, 170), 52)):
        canvas.fill_polygon(transform_points(sparkle, center, size), palette.text)
