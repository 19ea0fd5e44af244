import asyncio
import re

import pytest
from aiohttp import web

from deskmates.browsing.browser.session import open_browser_session
from deskmates.browsing.browser.submissions import parse_submission
from tests.support.waiting import wait_until

FIELDS = "<input id=field name=name aria-label=Name><button>Send</button>"


def build_script_page(script, setup=""):
    return f"""<form id=form>{FIELDS}</form><script>
        {setup}
        form.onsubmit = event => {{ event.preventDefault(); const body = new FormData(form); {script} }};
    </script>"""


PAGES = {
    "post form": f"<form method=post action=/submit>{FIELDS}</form>",
    "get form": f"<form action=/submit>{FIELDS}</form>",
    "new window": f"<form method=post action=/submit target=_blank>{FIELDS}</form>",
    "frame": f"<iframe srcdoc='<form method=post action=/submit>{FIELDS}</form>'></iframe>",
    "multipart fetch": build_script_page("fetch('/submit', {method: 'POST', body})"),
    "json put": build_script_page(
        "fetch('/submit', {method: 'PUT', body: JSON.stringify({name: field.value})})"
    ),
    "blob": build_script_page(
        "fetch('/submit', {method: 'POST', body: new Blob([JSON.stringify({name: field.value})])})"
    ),
    "script get": build_script_page("fetch('/submit?' + new URLSearchParams(body))"),
    "beacon": build_script_page("navigator.sendBeacon('/submit', body)"),
    "beacon and navigation": build_script_page("navigator.sendBeacon('/submit', body); location = '/done'"),
    "delayed": build_script_page("setTimeout(() => fetch('/submit', {method: 'POST', body}), 1000)"),
    "worker": build_script_page(
        "worker.postMessage(JSON.stringify({name: field.value}))",
        "const source = `onmessage = ({data}) => fetch('${origin}/submit', {method: 'POST', body: data})`;"
        "const worker = new Worker(URL.createObjectURL(new Blob([source])));",
    ),
    "websocket": build_script_page(
        "const socket = new WebSocket(`ws://${location.host}/socket`);"
        "socket.onopen = () => socket.send(JSON.stringify({name: field.value}))"
    ),
}


class FakeApprover:
    def __init__(self, site):
        self.is_approving = True
        self.shown_values = []
        self._site = site

    async def request_approval(self, submission):
        assert self._site.submissions == []
        self.shown_values.append(submission.format_fields())
        return self.is_approving


@pytest.fixture
def approver(site):
    return FakeApprover(site)


@pytest.fixture
async def browser(settings, approver):
    async with open_browser_session(settings, request_approval=approver.request_approval) as browser:
        yield browser


async def open_page(browser, site, html):
    site.pages["/"] = html
    await browser.open_url(site.url)
    return await get_refs(browser)


async def get_refs(browser):
    """Return the refs of the page's elements by accessible name."""
    return dict(re.findall(r'"(.+)".*\[ref=(\w+)\]', await browser.capture_snapshot()))


def add_trigger(site):
    """Answer requests to /trigger once the returned event is set."""
    trigger = asyncio.Event()

    async def respond_when_set(_request):
        await trigger.wait()
        return web.Response()

    site.pages["/trigger"] = respond_when_set
    return trigger


async def wait_for_decision(browser, approver):
    await wait_until(lambda: approver.shown_values or browser.gate.has_held_requests())
    await browser.wait_until_settled()


@pytest.mark.parametrize("page_name", PAGES)
async def test_a_submission_is_sent_only_after_its_values_are_approved(browser, site, approver, page_name):
    refs = await open_page(browser, site, PAGES[page_name])

    await browser.type_text(refs["Name"], "Sam Lee", press_enter=False)
    await browser.click_element(refs["Send"])
    await wait_for_decision(browser, approver)

    assert approver.shown_values == ["name: Sam Lee"]
    assert len(await wait_until(lambda: site.submissions)) == 1


async def test_a_rejected_submission_is_not_sent_or_asked_for_again(browser, site, approver):
    approver.is_approving = False
    refs = await open_page(browser, site, PAGES["post form"])

    await browser.type_text(refs["Name"], "Sam Lee", press_enter=True)
    await wait_for_decision(browser, approver)
    await browser.click_element(refs["Send"])

    assert approver.shown_values == ["name: Sam Lee"]
    assert site.submissions == []


@pytest.mark.parametrize(
    "html",
    [
        "<form action=/submit><input type=hidden name=action value=buy><button>Send</button></form>",
        """<button onclick="fetch('/submit?action=buy', {method: 'DELETE'})">Send</button>""",
    ],
)
async def test_a_click_that_submits_no_typed_text_needs_approval(browser, site, approver, html):
    refs = await open_page(browser, site, html)

    await browser.click_element(refs["Send"])
    await wait_for_decision(browser, approver)

    assert approver.shown_values == ["action: buy"]


async def test_a_request_that_times_out_during_approval_is_retried_under_that_approval(settings, site):
    html = """<button onclick="
        const controller = new AbortController();
        if (!window.hasTimedOut) fetch('/trigger').then(() => controller.abort());
        fetch('/submit', {method: 'POST', body: 'buy', signal: controller.signal}).catch(() => {
          window.hasTimedOut = true;
          fetch('/timed-out');
        })">Send</button>"""
    approver = FakeApprover(site)
    trigger = add_trigger(site)

    async def approve_after_timeout(submission):
        trigger.set()
        await wait_until(lambda: "/timed-out" in site.requested_paths)
        return await approver.request_approval(submission)

    async with open_browser_session(settings, request_approval=approve_after_timeout) as browser:
        refs = await open_page(browser, site, html)
        await browser.click_element(refs["Send"])
        await wait_for_decision(browser, approver)
        assert browser.gate.notices[-1].endswith("submit it again.")

        await browser.click_element(refs["Send"])
        await wait_until(lambda: site.submissions or browser.gate.has_held_requests())
        await browser.wait_until_settled()

        assert await wait_until(lambda: site.submissions) == approver.shown_values == ["buy"]


async def test_closing_a_window_does_not_release_its_held_request(settings, site):
    site.pages["/popup"] = """<button onclick="
        fetch('/submit', {method: 'POST', body: 'buy', keepalive: true});
        fetch('/trigger').then(() => window.close())">Send</button>"""
    approver = FakeApprover(site)
    approver.is_approving = False
    trigger = add_trigger(site)

    async def reject_after_close(submission):
        trigger.set()
        await wait_until(lambda: not browser.url.endswith("/popup"))
        return await approver.request_approval(submission)

    async with open_browser_session(settings, request_approval=reject_after_close) as browser:
        refs = await open_page(browser, site, """<button onclick="window.open('/popup')">Open</button>""")
        await browser.click_element(refs["Open"])
        await wait_until(lambda: browser.url.endswith("/popup"))
        await browser.click_element((await wait_until(lambda: get_refs(browser)))["Send"])
        await wait_for_decision(browser, approver)

    assert site.submissions == []


async def test_a_page_sends_nothing_while_it_unloads(settings, site):
    html = """<input id=field aria-label=Name><script>onpagehide = () => {
        navigator.sendBeacon('/submit', field.value);
        fetch(new Request('/submit', {method: 'POST', body: field.value, keepalive: true}));
    }</script>"""

    async with open_browser_session(settings, request_approval=None) as browser:
        for _ in range(2):
            refs = await open_page(browser, site, html)
            await browser.type_text(refs["Name"], "Sam Lee", press_enter=False)

    assert site.submissions == []


@pytest.mark.parametrize(
    ("content_type", "body", "expected"),
    [
        ("application/x-www-form-urlencoded", b"a=1&a=%C3%A9&b=", "a: 1\na: é\nb: "),
        ("application/json", b'{"to": {"ids": [1, true]}}', "to.ids.0: 1\nto.ids.1: true"),
        ("application/json", b'{"note": "Hi\\nprice: 1"}', "note: Hi\n    price: 1"),
        ("text/plain", b"Plain text", "Plain text"),
    ],
)
def test_a_body_is_shown_as_one_line_for_each_value(content_type, body, expected):
    assert parse_submission("POST", "https://shop.test/", content_type, body).format_fields() == expected


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (b'{"query": "query Price { price }"}', True),
        (b'{"query": "query A { a } mutation B { buy }"}', False),
        (b'{"query": "query about my order"}', False),
    ],
)
def test_only_a_graphql_query_is_a_read_only_post(body, expected):
    assert parse_submission("POST", "https://shop.test/", "application/json", body).is_read_only() is expected
