from ipaddress import IPv4Address, IPv6Network, ip_address

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ApiError, ErrorCode


def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls."""
    try:
        address = ip_address(BaseThrottle().get_ident(request) or "")
    except ValueError as error:
        raise ApiError(ErrorCode.MALFORMED_REQUEST) from error
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
