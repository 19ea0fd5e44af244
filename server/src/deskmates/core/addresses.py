"""The check that keeps hosts named by users, models and pages off the server's own network."""

import asyncio
import socket
from collections.abc import Sequence
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from deskmates.core.errors import InvalidInputError
from deskmates.core.host_names import is_host_listed, normalize_host
from deskmates.core.settings import Settings

_GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
_NAT64_NETWORK = ip_network("64:ff9b::/96")
# `is_global` accepts parts of these networks in some supported Python versions.
_RESERVED_NETWORKS = [ip_network("192.0.0.0/24"), ip_network("2001::/23"), ip_network("2002::/16")]


class HostNotFoundError(InvalidInputError):
    code = "host_not_found"


class PrivateHostError(InvalidInputError):
    code = "private_host"


def is_public_address(address_text: str) -> bool:
    address = ip_address(address_text)
    if isinstance(address, IPv6Address):
        if address.ipv4_mapped or address in _NAT64_NETWORK:
            address = IPv4Address(address.packed[-4:])
        elif address not in _GLOBAL_UNICAST_NETWORK:
            return False
    is_reserved = any(address in network for network in _RESERVED_NETWORKS)
    return address.is_global and not address.is_multicast and not is_reserved


def check_addresses(host: str, addresses: Sequence[str], private_host_allowlist: Sequence[str]) -> None:
    """Raise `PrivateHostError` unless all `addresses` are public or `host` is in the allowlist."""
    if not all(map(is_public_address, addresses)) and not is_host_listed(host, private_host_allowlist):
        raise PrivateHostError(
            f"host={host} has a non-public address and is not in DESKMATES_PRIVATE_HOST_ALLOWLIST"
        )


async def resolve_allowed_addresses(settings: Settings, host: str) -> list[str]:
    """Resolve and check `host`. Connect to the result, since a second lookup can give other addresses."""
    try:
        records = await asyncio.get_running_loop().getaddrinfo(
            normalize_host(host), 0, type=socket.SOCK_STREAM
        )
    except (OSError, ValueError) as error:
        raise HostNotFoundError(f"host={host!r} cannot be resolved: {error}") from None
    addresses = list(dict.fromkeys(str(socket_address[0]) for *_, socket_address in records))
    check_addresses(host, addresses, settings.private_host_allowlist)
    return addresses
