import { useTranslation } from 'react-i18next';

import { Button, EmptyState, StackScreen } from '@/components/ui';

interface RequirementStepProps {
  requirement: 'vip' | 'signIn';
  onContinue(): void;
  onEnterByHand(): void;
}

export function RequirementStep({ requirement, onContinue, onEnterByHand }: RequirementStepProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('scan.title')}
      footer={
        <>
          <Button label={t(`scan.${requirement}.action`)} onPress={onContinue} />
          <Button variant="text" label={t('scan.enterByHand')} onPress={onEnterByHand} />
        </>
      }
    >
      <EmptyState
        icon={requirement === 'vip' ? 'crown-outline' : 'account-check-outline'}
        tone={requirement === 'vip' ? 'gold' : 'brand'}
        title={t(`scan.${requirement}.title`)}
        message={t(`scan.${requirement}.message`)}
      />
    </StackScreen>
  );
}
