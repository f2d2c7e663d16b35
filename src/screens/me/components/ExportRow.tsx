import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListRow } from '@/components/ui';
import { useExportBackup, useLastExportDate } from '@/hooks/queries/useBackup';
import { useFormatter } from '@/hooks/useFormatter';

export function ExportRow({ title }: { title: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const lastExportDate = useLastExportDate();
  const exportBackup = useExportBackup();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lastExport = lastExportDate
    ? t('me.export.lastExport', { date: formatDate(lastExportDate, 'withYear') })
    : t('me.export.never');
  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        tone="accent"
        title={title}
        subtitle={exportBackup.isPending ? t('me.export.preparing') : lastExport}
        onPress={exportBackup.isPending ? undefined : () => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="tray-arrow-up"
        title={t('me.export.title')}
        message={t('me.export.message')}
        confirmLabel={t('me.export.confirm')}
        onConfirm={() => exportBackup.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
