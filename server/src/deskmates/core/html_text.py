"""Conversion of web pages and HTML mail to the text that a reader sees."""

import re
from collections.abc import Iterator
from typing import TYPE_CHECKING
from urllib.parse import urljoin

if TYPE_CHECKING:
    from selectolax.lexbor import LexborNode

_INVISIBLE_TAGS = frozenset({"head", "iframe", "noscript", "script", "style", "svg", "template", "title"})
_BLOCK_TAG_PATTERN = re.compile(
    "address|article|aside|blockquote|br|caption|center|d[dlt]|details|div|fieldset|figcaption|figure|footer"
    "|form|h[1-6r]|header|legend|main|nav|[ou]l|option|p|pre|section|summary|table|tr"
)
_DELIMITERS_BY_TAG = {
    "button": (" ", " "),
    "del": (" ~~", "~~ "),
    "label": (" ", " "),
    "li": ("\n- ", "\n"),
    "s": (" ~~", "~~ "),
    "strike": (" ~~", "~~ "),
    "sup": ("^", ""),
    "td": ("", "\t"),
    "th": ("", "\t"),
}
_HIDDEN_STYLE_PATTERN = re.compile(r"display\s*:\s*none|visibility\s*:\s*hidden", re.IGNORECASE)
_LINK_SCHEME_PATTERN = re.compile(r"https?://|mailto:|tel:", re.IGNORECASE)
_WHITESPACE_PATTERN = re.compile(r"\s+")


def _is_visible(node: "LexborNode") -> bool:
    attributes = node.attributes
    return not (
        node.tag in _INVISIBLE_TAGS
        or "hidden" in attributes
        or _HIDDEN_STYLE_PATTERN.search(attributes.get("style") or "")
    )


def _format_link_target(node: "LexborNode", base_url: str) -> str:
    href = (node.attributes.get("href") or "#").strip()
    try:
        url = urljoin(base_url, href)
    except ValueError:
        return ""
    if href.startswith("#") or not _LINK_SCHEME_PATTERN.match(url) or node.text().strip() == url:
        return ""
    return f" ({url}) "


def _iterate_fragments(root: "LexborNode", base_url: str, include_links: bool) -> Iterator[str]:
    """Yield text in which a newline ends a line and a tab ends a table cell."""
    # An explicit stack, because markup can be nested beyond the recursion limit.
    stack: list[tuple[LexborNode | str, bool]] = [(root, False)]
    while stack:
        node, is_preformatted = stack.pop()
        if isinstance(node, str):
            yield node
        elif node.is_text_node:
            text = node.text_content or ""
            yield text.expandtabs(1) if is_preformatted else _WHITESPACE_PATTERN.sub(" ", text)
        elif node.is_element_node and _is_visible(node):
            tag = node.tag or ""
            is_block = _BLOCK_TAG_PATTERN.fullmatch(tag)
            prefix, suffix = ("\n", "\n") if is_block else _DELIMITERS_BY_TAG.get(tag, ("", ""))
            if tag == "a" and include_links:
                suffix = _format_link_target(node, base_url)
            yield f" {node.attributes.get('alt') or ''} " if tag == "img" else prefix
            children: list[LexborNode | str] = [*node.iter(include_text=True), suffix]
            stack.extend((child, is_preformatted or tag == "pre") for child in reversed(children))


def convert_html_to_text(html: str, *, base_url: str = "", include_links: bool = True) -> str:
    """Return one line for each block, with links as `text (url)`. CPU-bound: call it off the event loop."""
    from selectolax.lexbor import LexborHTMLParser

    root = LexborHTMLParser(html).root
    text = "".join(_iterate_fragments(root, base_url, include_links)) if root else ""
    rows = ([" ".join(cell.split()) for cell in line.split("\t")] for line in text.split("\n"))
    lines = (" | ".join(cells).strip(" |") for cells in rows)
    return "\n".join(line for line in lines if line not in ("", "-"))
