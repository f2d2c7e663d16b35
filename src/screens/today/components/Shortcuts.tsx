import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, Card, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useCallClinic } from '@/hooks/useCallClinic';
import { SPACING } from '@/theme';

import { useResultActions } from './AddButton';

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <Card gap="xs" style={styles.card}>
        <Icon name={icon} size={24} tone="brand" />
        <Text variant="captionStrong" isCentered>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

export function Shortcuts({ cycleId }: { cycleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callClinic } = useCallClinic();
  const resultActions = useResultActions(cycleId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row gap="sm" style={styles.row}>
        <Shortcut
          icon="emoticon-outline"
          label={t('today.shortcuts.mood')}
          onPress={() => navigation.navigate('Mood')}
        />
        <Shortcut
          icon="test-tube"
          label={t('today.shortcuts.addResult')}
          onPress={() => setIsSheetVisible(true)}
        />
        <Shortcut icon="phone-outline" label={t('cycle.call.button')} onPress={callClinic} />
      </Row>
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('today.shortcuts.addResult')}
        actions={resultActions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  target: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
