import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Button, Column, StackScreen, Text } from '@/components/ui';
import type { Photo } from '@/services/imagePicker';
import { createStyles, RADII, SPACING } from '@/theme';

const PHOTO_HEIGHT = 240;
const MAX_ASPECT_RATIO = 1.3;
const LINE_HEIGHT = 4;
const SWEEP_DURATION_MS = 1400;

export function ReadingStep({ photo, onCancel }: { photo: Photo; onCancel(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frameWidth = PHOTO_HEIGHT * Math.min(photo.width / photo.height, MAX_ASPECT_RATIO);
  const lineOffset = useSharedValue(0);
  const lineStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: lineOffset.get() }] }),
    [lineOffset],
  );

  useEffect(() => {
    const sweep = withTiming(PHOTO_HEIGHT - LINE_HEIGHT, { duration: SWEEP_DURATION_MS });
    lineOffset.set(withRepeat(sweep, -1, true));
  }, [lineOffset]);

  return (
    <StackScreen
      title={t('scan.title')}
      footer={<Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Column gap="sm" style={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={t('scan.reading.title')}
          style={[styles.frame, { width: frameWidth }]}
        >
          <Image aria-hidden source={{ uri: photo.uri }} style={styles.photo} />
          <Animated.View style={[styles.line, lineStyle]} />
        </View>
        <Text role="heading" aria-live="polite" variant="heading" isCentered>
          {t('scan.reading.title')}
        </Text>
        <Text tone="neutral" isCentered>
          {t('scan.reading.message')}
        </Text>
      </Column>
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    height: PHOTO_HEIGHT,
    marginBottom: SPACING.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  photo: { flex: 1 },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE_HEIGHT,
    backgroundColor: colors.brand,
    boxShadow: `0 0 16px 4px ${colors.brandBorder}`,
  },
}));
