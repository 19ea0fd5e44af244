"""A small shop on loopback, for trying monitors and browse jobs."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from html import escape

from aiohttp import web
from fastapi import APIRouter

from deskmates.browsing.browser.chromium import is_running_as_root
from deskmates.core.settings import Settings
from dev.loopback import create_control_router, serve_on_loopback

SHOP_HOST = "127.0.0.1"

STYLE = """
body { font: 22px/1.5 sans-serif; margin: 0; color: #22302a; background: #fbf8f1 }
nav, main, footer { padding: 20px 80px }
nav { background: #1f5c45 } nav a { color: white; margin-right: 28px }
label { display: block; margin: 16px 0 } input, select, button { font: inherit; padding: 6px 14px }
footer { font-size: 16px }
"""
ORDER_FORM = """
<form method="post" action="/order">
<label>Name <input name="name" required></label>
<label>Colour <select name="colour"><option>Green</option><option>Red</option></select></label>
<button>Place order</button>
</form>
"""
PRICE_FORM = """
<form method="post">
<label>Price <input name="price" type="number" required></label><button>Save</button>
</form>
"""


def _render_page(title: str, content: str) -> web.Response:
    return web.Response(
        content_type="text/html",
        text=f"<!doctype html><title>{title}</title><style>{STYLE}</style>"
        '<nav><a href="/">Sample Shop</a> <a href="/price">Change the price</a></nav>'
        f"<main><h1>{title}</h1>{content}</main><footer>Shop time {datetime.now():%H:%M:%S}</footer>",
    )


class SampleShop:
    def __init__(self) -> None:
        self.url = ""
        self.price = "40"
        self.orders: list[dict[str, str]] = []

    def create_application(self) -> web.Application:
        application = web.Application()
        application.router.add_get("/", self._show_product)
        application.router.add_route("*", "/order", self._handle_order)
        application.router.add_route("*", "/price", self._handle_price)
        return application

    async def _show_product(self, _request: web.Request) -> web.Response:
        return _render_page(
            "Enamel kettle", f'<p>Price: ${escape(self.price)}</p><a href="/order">Order this kettle</a>'
        )

    async def _handle_order(self, request: web.Request) -> web.Response:
        if request.method != "POST":
            return _render_page("Your order", ORDER_FORM)
        self.orders.append({name: str(value) for name, value in (await request.post()).items()})
        details = escape(", ".join(self.orders[-1].values()))
        return _render_page(f"Order {len(self.orders)} confirmed", f"<p>Enamel kettle: {details}</p>")

    async def _handle_price(self, request: web.Request) -> web.Response:
        if request.method != "POST":
            return _render_page("Change the price", PRICE_FORM)
        self.price = str((await request.post())["price"])
        raise web.HTTPSeeOther("/")


# The scripted model reads the URL from here, so that a request can say "the sample shop".
DEVELOPMENT_SHOP = SampleShop()


@asynccontextmanager
async def start_shop_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    if is_running_as_root():
        settings.browser_sandbox_enabled = False
    if settings.browsing_allowlist:
        yield []
        return
    settings.browsing_allowlist = [SHOP_HOST]
    settings.private_host_allowlist = [*settings.private_host_allowlist, SHOP_HOST]
    shop = DEVELOPMENT_SHOP
    router = create_control_router()

    @router.get("/shop")
    async def get_shop() -> dict[str, object]:
        return {"url": shop.url, "orders": shop.orders}

    async with serve_on_loopback(shop.create_application()) as shop.url:
        print(f"Sample shop for monitors and browse jobs: {shop.url}", flush=True)
        yield [router]
