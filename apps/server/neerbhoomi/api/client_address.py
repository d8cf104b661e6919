"""The network address that rate limits count."""

from ipaddress import IPv6Address, ip_address, ip_network

from flask import request

# One subscriber controls a whole /64.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address() -> str:
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
