"""Company logos drawn from the Simple Icons set."""

from xml.etree import ElementTree

from simplepycons.registry import ICONS

# Above this luma a white glyph has too little contrast with the brand colour.
MAXIMUM_LUMA_FOR_WHITE_GLYPH = 170
# Below this luma a tile is invisible on the dark theme's background.
MINIMUM_TILE_LUMA = 24
DARK_TILE_COLOR = "#2b313b"


def render_logo(icon_name: str) -> bytes:
    """Return an SVG tile in the brand's colour, which is legible on light and dark surfaces."""
    icon = getattr(ICONS, f"get_{icon_name}_icon")()
    red, green, blue = bytes.fromhex(icon.primary_color.removeprefix("#"))
    luma = 0.299 * red + 0.587 * green + 0.114 * blue
    tile_color = icon.primary_color if luma >= MINIMUM_TILE_LUMA else DARK_TILE_COLOR
    glyph_color = "#ffffff" if luma <= MAXIMUM_LUMA_FOR_WHITE_GLYPH else "#0f1723"
    elements = ElementTree.fromstring(icon.raw_svg).iter()
    outline = next(element.attrib["d"] for element in elements if "d" in element.attrib)
    return (
        '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40" width="160" height="160">'
        f'<rect width="40" height="40" fill="{tile_color}"/>'
        f'<path transform="translate(8 8)" fill="{glyph_color}" d="{outline}"/></svg>'
    ).encode()
