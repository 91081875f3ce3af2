from typing import NamedTuple

from PIL import ImageColor


class Palette(NamedTuple):
    background: str
    text: str
    primary: str
    secondary: str


PALETTES = {
    "acid": Palette("#D7F75B", "#14140F", "#5A31F4", "#FBFBF2"),
    "blush": Palette("#F5C6CF", "#4A0A1C", "#C8183C", "#FFF3EA"),
    "bordeaux": Palette("#560C22", "#FCE9E2", "#F2455A", "#F7A9B4"),
    "cobalt": Palette("#1E38B8", "#F5EAD3", "#FF8A5C", "#8FA8FF"),
    "forest": Palette("#0F3A2D", "#F3F0DC", "#D3F06B", "#3FA079"),
    "ice": Palette("#D5E6F2", "#0F2247", "#2757E6", "#FFFFFF"),
    "ivory": Palette("#EFE5D2", "#17130F", "#D2331F", "#E5A93C"),
    "lilac": Palette("#C8B6F4", "#22124D", "#F4502C", "#FFF4D9"),
    "mint": Palette("#A9E2CC", "#0C3229", "#F1573F", "#FFF8E8"),
    "navy": Palette("#0C1B3D", "#F2EDE1", "#4C86F0", "#E9B95B"),
    "noir": Palette("#1C1917", "#F4EDE0", "#D9A949", "#B3362A"),
    "saffron": Palette("#F7B928", "#20163F", "#DD3D1B", "#FFF2D2"),
    "terracotta": Palette("#B04A28", "#FDEFD9", "#F4B45F", "#45190F"),
    "tomato": Palette("#E93F22", "#FFF4E3", "#1D1412", "#FFB9A6"),
    "violet": Palette("#2D1169", "#FCEEFF", "#FF5CA8", "#FFB84D"),
}


def mix_colors(first: str, second: str, second_weight: float) -> str:
    channel_pairs = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + bytes(round(a + (b - a) * second_weight) for a, b in channel_pairs).hex()
