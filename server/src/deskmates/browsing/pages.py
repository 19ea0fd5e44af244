"""The text of a page, however it was loaded."""

from contextlib import suppress
from dataclasses import dataclass
from urllib.parse import urljoin

from deskmates.core.html_text import convert_html_to_text

MAX_PAGE_BYTES = 5 * 2**20
PAGE_TIMEOUT_SECONDS = 30
EXCERPT_LENGTH = 12_000
# A page with scripts and less text than this is taken for the shell of a JavaScript application.
MIN_STATIC_TEXT_LENGTH = 200
MAX_TITLE_LENGTH = 200

_FOOTER_SELECTOR = "footer:not(article *, section *, main *), [role=contentinfo], #footer"
_SCRIPT_SELECTOR = "script:not([type*=json])"


@dataclass(frozen=True, kw_only=True)
class PageContent:
    url: str
    text: str
    title: str = ""
    # The part of `text` that is in the site's footer.
    footer_text: str = ""
    has_scripts: bool = False

    @property
    def needs_rendering(self) -> bool:
        return self.has_scripts and len(self.text) < MIN_STATIC_TEXT_LENGTH


def parse_page(url: str, html: str | bytes, *, include_links: bool) -> PageContent:
    """Bytes are decoded as the markup declares. CPU-bound: call it off the event loop."""
    from selectolax.lexbor import LexborHTMLParser

    document = LexborHTMLParser(html, encoding=True)
    title = document.css_first("head > title")
    base_url = url
    if base := document.css_first("base[href]"):
        with suppress(ValueError):
            base_url = urljoin(url, base.attributes["href"])
    footer = document.css_first(_FOOTER_SELECTOR)
    footer_html = (footer.html if footer else None) or ""
    return PageContent(
        url=url,
        text=convert_html_to_text(
            document.raw_html.decode(errors="replace"), base_url=base_url, include_links=include_links
        ),
        title=" ".join(title.text().split())[:MAX_TITLE_LENGTH] if title else "",
        footer_text=convert_html_to_text(footer_html, base_url=base_url, include_links=include_links),
        has_scripts=document.css_first(_SCRIPT_SELECTOR) is not None,
    )


def extract_excerpt(text: str, offset: int) -> str:
    end = offset + EXCERPT_LENGTH
    continuation = f"\n[Cut at {end} of {len(text)} characters; continue with offset={end}]"
    return text[offset:end] + (continuation if end < len(text) else "")
