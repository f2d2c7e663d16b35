import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Divider, Sheet, Text, useActionAfterHide } from '@/components/ui';
import { getGuidanceKey, listRedFlags } from '@/domain/cycle/guidance';
import type { Protocol, StageType } from '@/domain/cycle/types';
import { useCallClinic } from '@/hooks/useCallClinic';

import { BulletList } from './BulletList';

/** Opens the stage's reasons to call, with the call button pinned below them. */
export function RedFlagBanner({ protocol, type }: { protocol: Protocol; type: StageType }) {
  const { t } = useTranslation();
  const { hasPhone, callClinic } = useCallClinic();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { closeThenRun, runPendingAction } = useActionAfterHide(closeSheet);
  const title = t('guidance.headings.call');
  return (
    <>
      <Banner icon="phone-alert-outline" title={title} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={title}
        onClose={closeSheet}
        onHidden={runPendingAction}
        footer={
          <>
            <Button
              icon={hasPhone ? 'phone' : 'phone-plus'}
              label={t(hasPhone ? 'cycle.call.button' : 'cycle.call.addPhone')}
              onPress={() => closeThenRun(callClinic)}
            />
            <Button variant="text" label={t('common.close')} onPress={closeSheet} />
          </>
        }
      >
        <Text tone="neutral">{t('guidance.redFlags.advice')}</Text>
        <BulletList
          title={t('guidance.redFlags.callHeading')}
          items={t(`guidance.stages.${getGuidanceKey(protocol, type)}.call`, {
            returnObjects: true,
          })}
        />
        {listRedFlags(protocol, type).map((flag) => (
          <Column key={flag} gap="sm">
            <Divider />
            <Text role="heading" variant="bodyStrong">
              {t(`guidance.redFlags.${flag}.title`)}
            </Text>
            <Banner
              icon="phone-outline"
              title={t('guidance.redFlags.call')}
              message={t(`guidance.redFlags.${flag}.call`)}
              onPress={() => closeThenRun(callClinic)}
            />
            <Banner
              icon="ambulance"
              tone="danger"
              title={t('guidance.redFlags.emergency')}
              message={t(`guidance.redFlags.${flag}.emergency`)}
            />
          </Column>
        ))}
      </Sheet>
    </>
  );
}
