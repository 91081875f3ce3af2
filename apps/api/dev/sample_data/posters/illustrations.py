"""Figurative poster compositions."""

from itertools import pairwise

from dev.sample_data.posters.canvas import (
    CENTER_X,
    HEIGHT,
    Canvas,
    Point,
    get_polar_point,
    mirror_outline,
    trace_arc,
    trace_curve,
    transform_points,
)
from dev.sample_data.posters.palettes import Palette, mix_colors


def draw_gown(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_circle((490, 575), 265, palette.primary)
    seams = [
        trace_curve((462 + index * 2.6, 560), (380 + index * 17, 720), (-60 + index * 52, HEIGHT))
        for index in range(16)
    ]
    for index, (left, right) in enumerate(pairwise(seams)):
        color = mix_colors(palette.text, palette.background, 0.2 * (index % 2))
        canvas.fill_polygon([*left, *reversed(right)], color)
    bodice = [
        *trace_curve((7, -165), (4, -128), (50, -122)),
        *trace_curve((50, -122), (34, -60), (19, 2)),
    ]
    canvas.fill_polygon(transform_points(mirror_outline(bodice), (481.5, 560)), palette.text)
    arm: list[Point] = [(530, 437), (600, 505), (506, 572), (503, 562), (580, 504), (520, 460)]
    canvas.fill_polygon(arm, palette.text)
    canvas.fill_polygon([(432, 438), (404, 530), (350, 596), (416, 536), (448, 460)], palette.text)
    canvas.fill_circle((482, 380), 27, palette.text)
    brim = [*trace_curve((-115, 0), (0, -50), (115, 0)), *trace_curve((115, 0), (0, 16), (-115, 0))]
    canvas.fill_polygon(transform_points(brim, (482, 366), 1, -14), palette.text)


def draw_flower(canvas: Canvas, palette: Palette) -> None:
    center = (480, 710)
    half_petal = trace_curve((0, 0), (0.36, 0.66), (0, 1))
    for index, length in enumerate((450, 360, 275, 195, 120)):
        color = mix_colors(palette.primary, palette.secondary, index / 4.5)
        shadow = mix_colors(color, "black", 0.14)
        for angle in range(index * 15, index * 15 + 360, 30):
            petal = mirror_outline(half_petal)
            canvas.fill_polygon(transform_points(petal, center, length, angle), color)
            canvas.fill_polygon(transform_points(half_petal, center, length, angle), shadow)
    canvas.fill_circle(center, 34, palette.text)


def draw_pearls(canvas: Canvas, palette: Palette) -> None:
    def draw_pearl(center: Point, radius: float, color: str) -> None:
        shadow = mix_colors(color, palette.background, 0.5)
        for index in range(12):
            weight = index / 12
            highlight_center = get_polar_point(center, radius * weight * 0.5, 235)
            ring_color = mix_colors(shadow, "white", weight**0.7)
            canvas.fill_circle(highlight_center, radius * (1 - weight), ring_color)

    center = (CENTER_X, 200)
    canvas.fill_polygon(trace_arc(center, 130, 0, 180), palette.primary)
    for strand_radius in (180, 245, 325):
        for angle in range(0, 181, 10):
            pearl_center = get_polar_point(center, strand_radius, angle)
            draw_pearl(pearl_center, strand_radius * 0.086, palette.text)
    draw_pearl((CENTER_X, 612), 58, palette.secondary)


def draw_portrait(canvas: Canvas, palette: Palette) -> None:
    canvas.fill_arch((CENTER_X, 380), 240, 630, palette.text)
    canvas.fill_symmetric_polygon(
        [(58, 600), (58, 700)], mix_colors(palette.secondary, palette.text, 0.35)
    )
    shoulders = [(70, 675), *trace_curve((74, 715), (250, 725), (280, 780))]
    canvas.fill_symmetric_polygon(shoulders, palette.primary)
    face = [(160, 320), *trace_curve((160, 450), (150, 630), (0, 655))]
    canvas.fill_symmetric_polygon(face, palette.secondary)
    lens = [
        (0, 388),
        *trace_curve((20, 385), (90, 350), (196, 352)),
        *trace_curve((196, 352), (165, 478), (85, 474)),
        *trace_curve((85, 474), (26, 470), (16, 406)),
    ]
    canvas.fill_symmetric_polygon(lens, palette.primary)
    for side in (-1, 1):
        glass = [(side * (92 + (x - 92) * 0.72), 414 + (y - 414) * 0.72) for x, y in lens[1:]]
        canvas.fill_polygon(transform_points(glass, (CENTER_X, 0)), palette.text)
    upper_lip = [*trace_curve((0, 545), (20, 522), (58, 562)), (0, 563)]
    canvas.fill_symmetric_polygon(upper_lip, palette.primary)
    lower_lip = [(0, 567), *trace_curve((58, 563), (34, 598), (0, 597))]
    canvas.fill_symmetric_polygon(lower_lip, palette.primary)


def draw_boots(canvas: Canvas, palette: Palette) -> None:
    boot = [
        *trace_curve((0, 20), (-8, 130), (28, 290)),
        *trace_curve((28, 290), (34, 330), (14, 370)),
        *trace_curve((14, 370), (0, 400), (16, 440)),
        *[(30, 540), (62, 540)],
        *trace_curve((68, 452), (100, 462), (128, 515)),
        *trace_curve((128, 515), (140, 540), (180, 540)),
        *trace_curve((290, 540), (290, 520), (225, 492)),
        *trace_curve((225, 492), (130, 420), (126, 310)),
        *trace_curve((126, 310), (130, 180), (160, 0)),
    ]
    for index, color in enumerate((palette.secondary, palette.primary, palette.text)):
        canvas.fill_polygon(transform_points(boot, (62 + index * 196, 140)), color)


def draw_hanger(canvas: Canvas, palette: Palette) -> None:
    hook = [*trace_arc((CENTER_X, 372), 28, 180, 450), (CENTER_X, 430)]
    canvas.stroke_line(hook, 8, palette.text)
    canvas.fill_symmetric_polygon([(0, 422), (200, 500), (0, 500)], palette.text)
    jacket = [(66, 456), *trace_curve((235, 515), (290, 560), (320, HEIGHT))]
    canvas.fill_symmetric_polygon(jacket, palette.primary)
    lapels: list[Point] = [(66, 452), (122, 550), (92, 574), (160, 584), (0, 850)]
    canvas.fill_symmetric_polygon(lapels, palette.secondary)
    canvas.fill_symmetric_polygon([(56, 476), (0, 790)], palette.background)
    for side in (-1, 1):
        seam = trace_curve((side * 215, 640), (side * 180, 820), (side * 215, HEIGHT + 5))
        canvas.stroke_line(transform_points(seam, (CENTER_X, 0)), 5, palette.background)
    for y in (885, 950):
        canvas.fill_circle((CENTER_X, y), 14, palette.background)


def draw_gem(canvas: Canvas, palette: Palette) -> None:
    colors = (palette.text, palette.primary, palette.secondary)
    girdle = [(70 + index * 165, 350) for index in range(5)]
    table = [(205 + index * 130, 180) for index in range(4)]
    for index, edge in enumerate(pairwise(girdle)):
        canvas.fill_polygon([*edge, table[index]], colors[index % 3])
        color = mix_colors(colors[(index + 1) % 3], palette.background, index * 0.14)
        canvas.fill_polygon([*edge, (CENTER_X, 740)], color)
    for index, edge in enumerate(pairwise(table)):
        color = mix_colors(colors[(index + 2) % 3], palette.background, 0.25)
        canvas.fill_polygon([*edge, girdle[index + 1]], color)


def draw_bottle(canvas: Canvas, palette: Palette) -> None:
    for angle in range(0, 360, 5):
        ray = [get_polar_point((CENTER_X, 410), radius, angle) for radius in (120, 290)]
        canvas.stroke_line(ray, 4, palette.secondary)
    canvas.fill_symmetric_polygon([(56, 175), (78, 197), (78, 240), (56, 262)], palette.text)
    glass: list[Point] = [(34, 260), (34, 305), (135, 305), (175, 345), (175, 630), (145, 660)]
    canvas.fill_symmetric_polygon(glass, palette.text)
    canvas.fill_symmetric_polygon([(38, 274), (38, 290)], palette.primary)
    canvas.fill_symmetric_polygon([(152, 385), (152, 612), (132, 632)], palette.primary)
    canvas.fill_circle((CENTER_X, 505), 62, palette.background)
    canvas.fill_circle((CENTER_X, 505), 18, palette.text)


def draw_tags(canvas: Canvas, palette: Palette) -> None:
    pivot = (470, 90)
    tag = mirror_outline([(45, 170), (115, 250), (115, 580)])
    for angle, color in ((32, palette.secondary), (-20, palette.text), (6, palette.primary)):
        points = [(0, 215), (-42, 365), (42, 475), (58, 345), (-58, 495)]
        hole, upper_dot, lower_dot, *slash = transform_points(points, pivot, 1, angle)
        canvas.fill_polygon(transform_points(tag, pivot, 1, angle), color)
        canvas.fill_circle(hole, 15, palette.background)
        canvas.stroke_line([(470, -5), pivot, hole], 3, palette.text)
        canvas.stroke_line(slash, 16, palette.background)
        for dot in (upper_dot, lower_dot):
            canvas.fill_circle(dot, 32, palette.background)
            canvas.fill_circle(dot, 16, color)
