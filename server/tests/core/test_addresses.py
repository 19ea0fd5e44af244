import pytest

from deskmates.core.addresses import PrivateHostError, check_addresses, is_public_address
from deskmates.core.host_names import is_host_listed, normalize_host_pattern


@pytest.mark.parametrize(
    "address", ["93.184.216.34", "2606:2800:220:1::1", "::ffff:93.184.216.34", "64:ff9b::5db8:d822"]
)
def test_public_addresses_are_accepted(address):
    assert is_public_address(address)


@pytest.mark.parametrize(
    "address",
    [
        *["0.0.0.0", "10.1.2.3", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1", "192.0.0.192"],
        *["192.168.1.1", "198.18.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "::127.0.0.1"],
        *["::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::", "fc00::1", "fe80::1", "fec0::1", "ff0e::1"],
    ],
)
def test_non_public_addresses_are_refused(address):
    assert not is_public_address(address)


def test_one_private_address_refuses_a_host_that_is_not_listed():
    addresses = ["93.184.216.34", "10.0.0.1"]

    check_addresses("wiki.test", addresses, ["wiki.test"])
    with pytest.raises(PrivateHostError):
        check_addresses("shop.test", addresses, ["wiki.test"])


@pytest.mark.parametrize(
    ("host", "pattern", "expected"),
    [
        ("EXAMPLE.com.", "example.com", True),
        ("example.com", "Example.COM.", True),
        ("a.b.example.com", "*.example.com", True),
        ("bücher.test", "xn--bcher-kva.test", True),
        ("[0:0::1]", "::1", True),
        ("example.com", "*.example.com", False),
        ("www.example.com", "example.com", False),
        ("notexample.com", "*.example.com", False),
        ("example.com.other.test", "example.com", False),
        ("other.test/.example.com", "*.example.com", False),
        ("", "example.com", False),
    ],
)
def test_host_patterns_match_whole_labels(host, pattern, expected):
    assert is_host_listed(host, [normalize_host_pattern(pattern)]) is expected


@pytest.mark.parametrize("pattern", ["*", "https://example.com", "example.com:443", "a.*.com", "a b.com"])
def test_invalid_host_patterns_are_rejected(pattern):
    with pytest.raises(ValueError, match="expected a host name"):
        normalize_host_pattern(pattern)
