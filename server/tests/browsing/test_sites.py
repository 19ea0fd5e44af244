import pytest

from deskmates.browsing.errors import InvalidUrlError, SiteNotAllowedError
from deskmates.browsing.sites import parse_allowed_url
from deskmates.core.settings import Settings

SETTINGS = Settings(secret_key="k" * 32, browsing_allowlist="Example.com, *.shop.test")


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("HTTPS://EXAMPLE.COM./Path?a=1", "https://example.com/Path?a=1"),
        ("http://eu.shop.test:8080/", "http://eu.shop.test:8080/"),
        (" example.com/kettle ", "https://example.com/kettle"),
        ("example.com:8443/kettle", "https://example.com:8443/kettle"),
    ],
)
def test_allowed_urls_are_normalized(url, expected):
    assert str(parse_allowed_url(SETTINGS, url)) == expected


@pytest.mark.parametrize(
    "url",
    [
        "https://example.com.other.test/",
        "https://example.com@other.test/",
        "example.com@other.test",
        "https://other.test@example.com/",
        "https://other.test/example.com",
        "https://other.test#@example.com",
        "https://notexample.com/",
        "https://еxample.com/",
        "ftp://example.com/",
        "file:///example.com",
        "javascript:example.com",
        "view-source:https://example.com/",
    ],
)
def test_other_hosts_and_schemes_are_refused(url):
    with pytest.raises(SiteNotAllowedError, match=r"^Site not allowed by operator$"):
        parse_allowed_url(SETTINGS, url)


@pytest.mark.parametrize("url", ["https://example.com:port/", "https://[example.com/"])
def test_malformed_urls_are_refused(url):
    with pytest.raises(InvalidUrlError):
        parse_allowed_url(SETTINGS, url)
