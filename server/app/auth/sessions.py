"""Accounts and their sessions."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from app.auth.schemas import Session
from app.auth.tokens import InvalidTokenError, decode_session_token, encode_session_token
from app.context import AppContext
from app.entitlement.account_changes import publish_account_change
from app.entitlement.schemas import Entitlement
from app.models import Account, AccountSession, Subscription

SESSION_LIFETIME = timedelta(days=365)

# One statement authenticates the session and reads its entitlement.
USER_QUERY = (
    select(
        AccountSession.account_id,
        func.max(Subscription.expires_at).filter(
            Subscription.grants_access, Subscription.expires_at > func.now()
        ),
        func.max(Subscription.expires_at),
    )
    .outerjoin(Subscription, Subscription.account_id == AccountSession.account_id)
    .where(AccountSession.id == bindparam("session_id"))
    .group_by(AccountSession.account_id)
)


@dataclass(frozen=True)
class User:
    account_id: UUID
    session_id: UUID
    entitlement: Entitlement


async def create_session(context: AppContext, email: str) -> Session:
    """Sign `email` in, creating its account on first use."""
    session_id = uuid4()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    async with context.database.begin() as connection:
        result = await connection.execute(
            insert(Account)
            .values(email=email)
            # DO NOTHING would return no row for an existing account.
            .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
            .returning(Account.id)
        )
        account_id = result.scalar_one()
        await connection.execute(
            insert(AccountSession).values(
                id=session_id, account_id=account_id, expires_at=expires_at
            )
        )
    token = encode_session_token(context.settings.secret_key, session_id, expires_at)
    return Session(token=token, account_id=account_id, email=email)


async def authenticate_token(context: AppContext, token: str) -> User:
    return await load_user(context, decode_session_token(context.settings.secret_key, token))


async def load_user(context: AppContext, session_id: UUID) -> User:
    """Return the session's user, or raise `InvalidTokenError` if the session was revoked."""
    async with context.database.connect() as connection:
        result = await connection.execute(USER_QUERY, {"session_id": session_id})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    account_id, vip_expires_at, last_expires_at = row
    entitlement = Entitlement(
        is_vip=vip_expires_at is not None, expires_at=vip_expires_at or last_expires_at
    )
    return User(account_id, session_id, entitlement)


async def revoke_session(context: AppContext, user: User) -> None:
    async with context.database.begin() as connection:
        await connection.execute(delete(AccountSession).where(AccountSession.id == user.session_id))
        await publish_account_change(connection, user.account_id)


async def delete_account(context: AppContext, account_id: UUID) -> None:
    async with context.database.begin() as connection:
        await connection.execute(delete(Account).where(Account.id == account_id))
        await publish_account_change(connection, account_id)
