import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Column,
  FormTextField,
  Icon,
  ListCard,
  Row,
  StackScreen,
  Text,
} from '@/components/ui';
import { useDeleteAllData } from '@/hooks/queries/useDeleteAllData';
import { createStyles, RADII, SPACING } from '@/theme';

import { ExportRow } from './components/ExportRow';

const DELETED_ITEMS = [
  { key: 'treatment', icon: 'pill' },
  { key: 'results', icon: 'chart-line' },
  { key: 'journal', icon: 'emoticon-outline' },
  { key: 'profile', icon: 'account-outline' },
  { key: 'reminders', icon: 'bell-off-outline' },
] as const;

export function DeleteAllScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const deleteAllData = useDeleteAllData();
  const keyword = t('me.deleteAll.keyword');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        confirmation: z
          .string()
          .trim()
          .toUpperCase()
          .refine((text) => text === keyword, t('me.deleteAll.fieldError', { keyword })),
      }),
    ),
    defaultValues: { confirmation: '' },
  });

  return (
    <StackScreen
      title={t('me.deleteAll.title')}
      footer={
        <Button
          variant="danger"
          label={t('me.deleteAll.confirm')}
          isBusy={deleteAllData.isPending}
          onPress={handleSubmit(() => deleteAllData.mutate())}
        />
      }
    >
      <Column gap="sm" style={styles.warning}>
        <Text role="heading" variant="subheading" tone="danger">
          {t('me.deleteAll.warningTitle')}
        </Text>
        <Text variant="caption">{t('me.deleteAll.warningMessage')}</Text>
        {DELETED_ITEMS.map(({ key, icon }) => (
          <Row key={key}>
            <Icon name={icon} size={20} tone="danger" />
            <Text variant="caption" style={styles.itemText}>
              {t(`me.deleteAll.items.${key}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <ListCard>
        <ExportRow title={t('me.deleteAll.exportFirst')} />
      </ListCard>
      <FormTextField
        control={control}
        name="confirmation"
        label={t('me.deleteAll.fieldLabel', { keyword })}
        hint={t('me.deleteAll.keptNote')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </StackScreen>
  );
}

const useStyles = createStyles(({ tones }) => ({
  warning: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: tones.danger.background,
  },
  itemText: { flex: 1 },
}));
