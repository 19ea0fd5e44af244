from deskmates.feature import Feature
from deskmates.map_links.tools import MAP_TOOLS


def create_map_links_feature() -> Feature:
    return Feature(tools=MAP_TOOLS)
