import { useTranslation } from 'react-i18next';

import { Button, Column, Text, type IconName } from '@/components/ui';
import { useEntitlement, useOffer, usePurchase } from '@/hooks/queries/useEntitlement';
import type { Tone } from '@/theme';

import { getPurchaseNotice, type PurchaseNotice } from '../purchaseNotice';
import { LegalLinks, TextLink } from './LegalLinks';
import { Notice } from './Notice';

const NOTICE_APPEARANCES: Record<PurchaseNotice, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock-outline', tone: 'info' },
  cancelled: { icon: 'information-outline', tone: 'neutral' },
  nothingToRestore: { icon: 'information-outline', tone: 'neutral' },
  purchaseFailed: { icon: 'alert-circle-outline', tone: 'warning' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'warning' },
  storeUnavailable: { icon: 'cloud-off-outline', tone: 'warning' },
};

export function PurchaseControls() {
  const { t } = useTranslation();
  const { status } = useEntitlement();
  const offer = useOffer();
  const purchase = usePurchase();
  const lastAttempt =
    purchase.isSuccess || purchase.isError
      ? { action: purchase.variables, outcome: purchase.data ?? ('error' as const) }
      : null;
  const notice = getPurchaseNotice(status, lastAttempt, offer.isError);
  const activeAction = purchase.isPending ? purchase.variables : null;

  function retryOffer(): void {
    purchase.reset();
    void offer.refetch();
  }

  return (
    <Column>
      <Column gap="sm">
        {notice && (
          <Notice
            {...NOTICE_APPEARANCES[notice]}
            title={t(`account.paywall.notices.${notice}.title`)}
            message={t(`account.paywall.notices.${notice}.message`)}
          />
        )}
        {offer.isError && (
          <Button variant="tinted" label={t('common.retry')} onPress={retryOffer} />
        )}
        {!offer.isError && notice !== 'pending' && (
          <>
            <Button
              label={
                offer.data
                  ? t('account.paywall.subscribe', { price: offer.data.price })
                  : t('account.paywall.loadingPrice')
              }
              isBusy={offer.isPending || activeAction === 'purchase'}
              isDisabled={activeAction === 'restore'}
              onPress={() => purchase.mutate('purchase')}
            />
            <Text variant="caption" tone="neutral" isCentered>
              {t('account.paywall.renewalSummary')}
            </Text>
          </>
        )}
      </Column>
      <LegalLinks>
        <TextLink
          label={t(`account.paywall.${activeAction === 'restore' ? 'restoring' : 'restore'}`)}
          isDisabled={purchase.isPending}
          onPress={() => purchase.mutate('restore')}
        />
      </LegalLinks>
    </Column>
  );
}
