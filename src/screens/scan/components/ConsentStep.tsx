import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ListCard, ListRow, SheetHeading, StackScreen } from '@/components/ui';

const POINTS = [
  { name: 'sent', icon: 'cloud-lock-outline' },
  { name: 'name', icon: 'card-account-details-outline' },
  { name: 'revoke', icon: 'toggle-switch-off-outline' },
] as const;

interface ConsentStepProps {
  onAgree(): void;
  onEnterByHand(): void;
}

export function ConsentStep({ onAgree, onEnterByHand }: ConsentStepProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('scan.title')}
      footer={
        <>
          <Button label={t('scan.consent.agree')} onPress={onAgree} />
          <Button variant="text" label={t('scan.enterByHand')} onPress={onEnterByHand} />
        </>
      }
    >
      <Column gap="xl" style={styles.content}>
        <SheetHeading
          icon="shield-check-outline"
          title={t('scan.consent.title')}
          message={t('scan.consent.message')}
        />
        <ListCard>
          {POINTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`scan.consent.points.${name}.title`)}
              subtitle={t(`scan.consent.points.${name}.detail`)}
            />
          ))}
        </ListCard>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
