import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Column,
  Footnote,
  StackScreen,
  Text,
  useIsLargeText,
} from '@/components/ui';
import type { PickProblem } from '@/hooks/queries/useReportReading';
import { useServices } from '@/services/appServices';
import type { PhotoSource } from '@/services/imagePicker';
import { SPACING } from '@/theme';

import { ReportIllustration } from './ReportIllustration';

type SourceProblem = PickProblem | 'signedOut' | 'notVip' | 'badPhoto' | 'nothingFound';

interface SourceStepProps {
  /** What went wrong with the previous attempt. */
  problem: SourceProblem | undefined;
  onPick(source: PhotoSource): void;
  onRetry(): void;
  onEnterByHand(): void;
}

function ProblemBanner({ problem, onRetry }: { problem: SourceProblem; onRetry(): void }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const isInterrupted = problem === 'signedOut' || problem === 'notVip';
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const settingsAction = { label: t('scan.openSettings'), onPress: imagePicker.openSettings };
  const textKey = isInterrupted ? 'interrupted' : problem;
  const needsSettings = problem === 'denied' || problem === 'cameraClosed';
  const action = isInterrupted ? retryAction : needsSettings && settingsAction;
  return (
    <Column role="alert">
      <Banner
        icon="alert-circle-outline"
        tone={problem === 'cameraClosed' ? 'info' : 'warning'}
        title={t(`scan.problem.${textKey}.title`)}
        message={t(`scan.problem.${textKey}.message`)}
        actions={action ? [action] : undefined}
      />
    </Column>
  );
}

export function SourceStep({ problem, onPick, onRetry, onEnterByHand }: SourceStepProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <StackScreen
      title={t('scan.title')}
      footer={
        <Column gap="sm">
          <Button
            icon="camera-outline"
            label={t('scan.source.camera')}
            onPress={() => onPick('camera')}
          />
          <Button
            variant="tinted"
            icon="image-outline"
            label={t('scan.source.library')}
            onPress={() => onPick('library')}
          />
          <Button variant="text" label={t('scan.enterByHand')} onPress={onEnterByHand} />
        </Column>
      }
    >
      {problem && <ProblemBanner problem={problem} onRetry={onRetry} />}
      <Column gap="sm" style={styles.content}>
        {!isLargeText && <ReportIllustration />}
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {t('scan.source.title')}
        </Text>
        <Text tone="neutral" isCentered>
          {t('scan.source.message')}
        </Text>
      </Column>
      <Footnote icon="information-outline" text={t('scan.source.note')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  title: { marginTop: SPACING.md },
});
