import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles, RADII, SPACING, useTheme, type Tone } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Card, Column, Row } from './Layout';
import { TendrilMark } from './TendrilMark';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the app's mark is drawn. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, tone = 'brand', title, message, action }: EmptyStateProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.centered}>
      <View style={[styles.disc, { backgroundColor: tones[tone].background }]}>
        {icon ? (
          <Icon name={icon} size={44} tone={tone} />
        ) : (
          <TendrilMark size={68} color={tones[tone].foreground} />
        )}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text tone="neutral" isCentered style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Fades in after a delay, so that a fast local read shows no placeholder at all. */
export function LoadingState() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      entering={FadeIn.delay(150)}
      style={styles.placeholders}
    >
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row>
            <View style={styles.placeholderTile} />
            <Column gap="sm" isFlexible>
              <View style={styles.placeholderTitle} />
              <View style={styles.placeholderLine} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  // Deferred, so that the content mounts in slices also when its data or its parent arrives later.
  const canMountContent = useDeferredValue(!query.isPending, false);
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.isPending || !canMountContent ? <LoadingState /> : children(query.data);
}

const useStyles = createStyles(({ colors }) => ({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: SPACING.md },
  placeholders: { gap: SPACING.md },
  placeholderTile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  placeholderTitle: { width: '50%', height: 14, borderRadius: 6, backgroundColor: colors.inset },
  placeholderLine: { width: '80%', height: 12, borderRadius: 6, backgroundColor: colors.inset },
}));
