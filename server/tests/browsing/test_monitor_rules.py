import pytest

from deskmates.browsing.monitors.changes import extract_meaningful_text
from deskmates.browsing.monitors.evaluation import parse_verdict
from deskmates.browsing.pages import parse_page


def extract_text(html):
    return extract_meaningful_text(parse_page("https://shop.test/", html, include_links=False))


@pytest.mark.parametrize(
    ("before", "after"),
    [
        ("<footer>It is 9:59 am</footer>", "<footer>It is 12:14 PM</footer>"),
        ("Updated at 9:59:01", "Updated at 10:14:07"),
        ("Generated 2027-01-08T09:59:01", "Generated 2027-01-08T10:14:07"),
        ("Posted 5 minutes ago", "Posted an hour ago"),
        ("<a class='a' href='/?session=1'>Cart</a>", "<a class='b' href='/?session=2'> Cart </a>"),
        ("Kettle<script>nonce = 1</script>", "Kettle<script>nonce = 2</script>"),
    ],
)
def test_volatile_text_is_not_a_change(before, after):
    assert extract_text(before) == extract_text(after)


@pytest.mark.parametrize(
    ("before", "after"),
    [
        ("Updated departure: 14:35", "Updated departure: 15:10"),
        ("<article><footer>Starts 18:00</footer>", "<article><footer>Starts 19:00</footer>"),
        ("<footer>Version 1.2</footer>", "<footer>Version 1.3</footer>"),
    ],
)
def test_content_that_resembles_volatile_text_is_a_change(before, after):
    assert extract_text(before) != extract_text(after)


@pytest.mark.parametrize(
    "reply",
    [
        'Sure!\n```json\n{"value": "35", "condition_met": true}\n```',
        '{"value": 35, "condition_met": "yes", "has_changed": null, "extra": {"a": 1}}',
        '<think>{maybe} {"condition_met": false}</think>{"value": "35", "condition_met": true}',
    ],
)
def test_an_imperfect_verdict_is_understood(reply):
    verdict = parse_verdict(reply)

    assert (verdict.value, verdict.condition_met) == ("35", True)


@pytest.mark.parametrize("reply", ["", "It dropped.", '{"value": "35"}', '{"condition_met": tr'])
def test_a_reply_without_a_decision_is_no_verdict(reply):
    assert parse_verdict(reply) is None
