"""Every table. None holds health data."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    registry = registry(type_annotation_map={datetime: DateTime(timezone=True), str: Text})


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccountSession(Base):
    """One sign-in. A session token is valid only while its row exists."""

    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    email_digest: Mapped[bytes]
    code_digest: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Subscription(Base):
    """The latest known `SubscriptionState` of one store purchase.

    The row outlives its account, so that a refunded purchase cannot be replayed on a new one.
    """

    __tablename__ = "subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    grants_access: Mapped[bool]
    expires_at: Mapped[datetime | None]
    period_started_at: Mapped[datetime]
    observed_at: Mapped[datetime]
    recheck_at: Mapped[datetime | None] = mapped_column(index=True)
