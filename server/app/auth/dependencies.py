from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import User, authenticate_token
from app.auth.tokens import InvalidTokenError
from app.context import get_context
from app.errors import ApiError

bearer_scheme = HTTPBearer(auto_error=False)


class VipRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "vip_required"
    description = "The account has no active VIP subscription."


async def get_current_user(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> User:
    if credentials is None:
        raise InvalidTokenError
    # A direct call: resolving one more dependency is a measurable part of `GET /entitlement`.
    context = await get_context(request)
    return await authenticate_token(context, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_vip_user(user: CurrentUser) -> User:
    if not user.entitlement.is_vip:
        raise VipRequiredError
    return user


VipUser = Annotated[User, Depends(get_vip_user)]


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64, since one IPv6 client controls a whole /64.

    uvicorn has already applied `X-Forwarded-For` if the peer is in `FORWARDED_ALLOW_IPS`.
    """
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


ClientNetwork = Annotated[str, Depends(get_client_network)]
