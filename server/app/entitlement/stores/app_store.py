"""Reads subscription states from App Store signed transactions and server notifications."""

from dataclasses import replace
from enum import IntEnum
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, FilePath
from pydantic_settings import SettingsConfigDict

from app.entitlement.stores.apple_jws import SignedPayload, decode_apple_jws
from app.entitlement.stores.verifier import UNIX_EPOCH, InvalidPurchaseError, SubscriptionState
from app.schemas import ApiModel
from app.settings import EnvironmentSettings


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str
    app_apple_id: int
    product_id: str
    root_certificate_path: FilePath
    accept_sandbox: bool = False


class SubscriptionStatus(IntEnum):
    """The two values of Apple's `status` that grant access."""

    ACTIVE = 1
    BILLING_GRACE_PERIOD = 4


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(ApiModel):
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    app_apple_id: int | None = None
    status: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root_certificate = x509.load_der_x509_certificate(
            settings.root_certificate_path.read_bytes()
        )

    async def verify_purchase(self, purchase_token: str) -> SubscriptionState:
        transaction = self._decode_transaction(purchase_token)
        if transaction.product_id != self._settings.product_id:
            raise InvalidPurchaseError("The transaction's productId is not the VIP subscription.")
        return convert_transaction(transaction)

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        notification = decode_apple_jws(signed_payload, self._root_certificate, Notification)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None
        transaction = self._decode_transaction(data.signed_transaction_info)
        # Sandbox notifications have no appAppleId.
        is_production = transaction.environment == "Production"
        if is_production and data.app_apple_id != self._settings.app_apple_id:
            raise InvalidPurchaseError("The notification's appAppleId is not this app's.")
        if transaction.product_id != self._settings.product_id or data.status is None:
            return None

        state = replace(convert_transaction(transaction), observed_at=notification.signed_date)
        if data.status not in set(SubscriptionStatus):
            ended_at = state.expires_at and min(state.expires_at, notification.signed_date)
            return replace(state, grants_access=False, expires_at=ended_at)
        if data.status == SubscriptionStatus.BILLING_GRACE_PERIOD and data.signed_renewal_info:
            renewal = decode_apple_jws(
                data.signed_renewal_info, self._root_certificate, RenewalInfo
            )
            return replace(state, expires_at=renewal.grace_period_expires_date or state.expires_at)
        return state

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = decode_apple_jws(jws, self._root_certificate, Transaction)
        if transaction.bundle_id != self._settings.bundle_id:
            raise InvalidPurchaseError("The transaction's bundleId is not this app's.")
        is_accepted_sandbox = transaction.environment == "Sandbox" and self._settings.accept_sandbox
        if transaction.environment != "Production" and not is_accepted_sandbox:
            raise InvalidPurchaseError(f"The environment {transaction.environment} is refused.")
        return transaction


def convert_transaction(transaction: Transaction) -> SubscriptionState:
    is_revoked = transaction.revocation_date is not None
    return SubscriptionState(
        purchase_id=transaction.original_transaction_id,
        grants_access=not is_revoked,
        expires_at=transaction.revocation_date or transaction.expires_date,
        period_started_at=transaction.purchase_date,
        # An unrevoked transaction is silent about refunds and grace periods, so it ranks below
        # every notification about the same billing period.
        observed_at=transaction.signed_date if is_revoked else UNIX_EPOCH,
        buyer_account_id=transaction.app_account_token,
    )
