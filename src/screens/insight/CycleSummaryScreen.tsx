import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ImagePreview } from '@/components/sharing/ImagePreview';
import {
  Banner,
  Button,
  ConfirmationSheet,
  EmptyState,
  QueryScreen,
  SegmentedControl,
  StackScreen,
} from '@/components/ui';
import { listFlowColumns } from '@/domain/insight/flowSheet';
import type { CycleReport } from '@/domain/insight/report';
import { useCycleReport } from '@/hooks/queries/useCycleReports';
import { useToday } from '@/hooks/useClock';
import { useImageSharing } from '@/hooks/useImageSharing';
import type { ScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

import { PAGE_WIDTH } from './summary/pageStyles';
import { SummaryPage } from './summary/SummaryPage';

const IMAGE_WIDTH_PX = 2050;
const IMAGE_FILE_NAME = 'tendril-cycle-summary.png';
const ZOOM_LEVELS = ['page', 'close'] as const;

function SummaryPreview({ report }: { report: CycleReport }) {
  const { t } = useTranslation();
  const today = useToday();
  const { imageRef, shareImage, isSharing } = useImageSharing(IMAGE_FILE_NAME);
  const [isConfirming, setIsConfirming] = useState(false);
  const [zoom, setZoom] = useState<(typeof ZOOM_LEVELS)[number]>('page');
  const columns = useMemo(() => listFlowColumns(report, today), [report, today]);
  const title = t('insight.summary.title');
  if (columns.length === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="file-table-outline"
          title={t('insight.summary.emptyTitle')}
          message={t('insight.summary.emptyMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('insight.summary.share')}
          isBusy={isSharing}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner
        icon="shield-check-outline"
        tone="brand"
        title={t('insight.summary.introTitle')}
        message={t('insight.summary.introMessage')}
      />
      <SegmentedControl
        options={ZOOM_LEVELS.map((value) => ({ value, label: t(`insight.summary.zoom.${value}`) }))}
        value={zoom}
        onChange={(value) => setZoom(value)}
      />
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.viewport}
        contentContainerStyle={[styles.content, styles[zoom]]}
      >
        <ImagePreview imageRef={imageRef} designWidth={PAGE_WIDTH} imageWidthPx={IMAGE_WIDTH_PX}>
          {(scale) => <SummaryPage report={report} columns={columns} scale={scale} />}
        </ImagePreview>
      </ScrollView>
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="shield-alert-outline"
        tone="warning"
        title={t('insight.summary.confirmTitle')}
        message={t('insight.summary.confirmMessage')}
        confirmLabel={t('insight.summary.confirm')}
        onConfirm={shareImage}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}

export function CycleSummaryScreen({ route }: ScreenProps<'CycleSummary'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useCycleReport(route.params.cycleId)} title={t('insight.summary.title')}>
      {(report) => <SummaryPreview report={report} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexDirection: 'column', paddingHorizontal: SPACING.lg, paddingVertical: 1 },
  page: { width: '100%' },
  close: { width: PAGE_WIDTH * 1.1 },
});
